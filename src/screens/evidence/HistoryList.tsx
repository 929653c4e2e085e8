import { useMemo, useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { SkeletonList } from '../../components/states/SkeletonList';
import { QueryNotice } from '../../containers/QueryNotice';
import { spacing } from '../../themes/tokens';
import type { EvidenceFilter } from '../../utils/evidence-filter';
import { FilterRow } from './FilterRow';
import { HistoryItem } from './HistoryItem';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { useEvidenceHistory } from './useEvidenceHistory';

export interface HistoryListProps {
  header?: ReactNode;
  /** Limits the list to this member, in place of the Person filter. */
  memberId?: string;
}

export function HistoryList({
  header,
  memberId,
}: HistoryListProps): JSX.Element {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<EvidenceFilter>({});
  const filter = useMemo(
    () => (memberId ? { ...chosenFilter, memberId } : chosenFilter),
    [chosenFilter, memberId],
  );
  const history = useEvidenceHistory(filter);
  const { entries = [], isOffline, errorMessage } = history;
  const isMemberHidden = memberId !== undefined;

  // It is repeated at the end, where a page that failed to load would have been.
  const failureNotice = entries.length > 0 && (isOffline || errorMessage) && (
    <QueryNotice query={history} offlineMessage={t('review.history.offline')} />
  );

  return (
    <List
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <HistoryItem
          entry={item}
          previousEntry={entries[index - 1]}
          isMemberHidden={isMemberHidden}
        />
      )}
      onEndReached={history.loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={history.refetch}
      isRefreshing={history.isRefreshing}
      ListHeaderComponent={
        <Stack gap="sm">
          {header}
          <FilterRow
            filter={chosenFilter}
            onChange={setChosenFilter}
            isMemberHidden={isMemberHidden}
          />
          {failureNotice}
        </Stack>
      }
      ListEmptyComponent={
        <HistoryPlaceholder
          history={history}
          isFiltered={Object.values(chosenFilter).some(Boolean)}
          onClearFilters={() => setChosenFilter({})}
        />
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        history.hasNextPage
          ? failureNotice || <SkeletonList rowCount={1} />
          : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
});
