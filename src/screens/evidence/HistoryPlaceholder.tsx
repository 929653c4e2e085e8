import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryGate } from '../../containers/QueryGate';
import type { EvidenceHistory } from './useEvidenceHistory';

export interface HistoryPlaceholderProps {
  history: EvidenceHistory;
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** Says why the history has no rows. */
export function HistoryPlaceholder({
  history,
  isFiltered,
  onClearFilters,
}: HistoryPlaceholderProps): JSX.Element {
  const { t } = useTranslation();
  if (!history.entries || history.isOffline || history.errorMessage) {
    return (
      <QueryGate
        query={{ ...history, data: undefined }}
        offlineMessage={t('review.history.offlineEmpty')}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('review.history.noMatchesTitle')}
      message={t('review.history.noMatchesMessage')}
      actionLabel={t('review.filter.clear')}
      onAction={onClearFilters}
    />
  ) : (
    <EmptyState
      illustration="camera"
      title={t('review.history.emptyTitle')}
      message={t('review.history.emptyMessage')}
    />
  );
}
