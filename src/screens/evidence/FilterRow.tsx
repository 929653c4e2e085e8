import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OptionFilter } from '../../components/inputs/OptionFilter';
import { useStoreSelector } from '../../hooks/store';
import { selectMembers } from '../../redux/selectors/members';
import { spacing } from '../../themes/tokens';
import { sortBy } from '../../utils/collections';
import type { EvidenceFilter } from '../../utils/evidence-filter';
import { DateFilter } from './DateFilter';
import { useSiteOptions } from './useSiteOptions';

const STATUSES = ['pending', 'approved', 'rejected'] as const;

export interface FilterRowProps {
  filter: EvidenceFilter;
  onChange: (filter: EvidenceFilter) => void;
  isMemberHidden: boolean;
}

export function FilterRow({
  filter,
  onChange,
  isMemberHidden,
}: FilterRowProps): JSX.Element {
  const { t } = useTranslation();
  const siteOptions = useSiteOptions();
  const members = useStoreSelector(selectMembers);
  const { startDate, endDate } = filter;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <OptionFilter
        title={t('review.filter.site')}
        anyLabel={t('review.filter.allSites')}
        options={siteOptions}
        value={filter.siteId}
        onChange={siteId => onChange({ ...filter, siteId })}
      />
      {!isMemberHidden && (
        <OptionFilter
          title={t('review.filter.member')}
          anyLabel={t('review.filter.allMembers')}
          options={sortBy(members, row => Number(!row.active)).map(member => ({
            value: member.id,
            label: member.name,
            description: member.active
              ? undefined
              : t('review.filter.deactivated'),
          }))}
          value={filter.memberId}
          onChange={memberId => onChange({ ...filter, memberId })}
        />
      )}
      <OptionFilter
        title={t('review.filter.status')}
        anyLabel={t('review.filter.allStatuses')}
        options={STATUSES.map(status => ({
          value: status,
          label: t(`review.status.${status}`),
        }))}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <DateFilter
        value={startDate && endDate ? { startDate, endDate } : undefined}
        onChange={range =>
          onChange({
            ...filter,
            startDate: range?.startDate,
            endDate: range?.endDate,
          })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
