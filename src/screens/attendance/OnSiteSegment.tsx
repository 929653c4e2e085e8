import { useMemo, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectSiteStatuses } from '../../redux/selectors/attendance';
import type { CheckIn } from '../../utils/attendance';
import type { Absence, SiteStatus } from '../../utils/site-status';
import { AbsenceCard } from './AbsenceCard';
import { CheckInCard } from './CheckInCard';

type OnSiteRow =
  | { type: 'site'; key: string; status: SiteStatus }
  | { type: 'absence'; key: string; absence: Absence }
  | { type: 'checkIn'; key: string; checkIn: CheckIn };

function buildSiteRows(status: SiteStatus): OnSiteRow[] {
  const rows: OnSiteRow[] = [
    ...status.absences.map(
      absence => ({ type: 'absence', key: absence.shift.id, absence }) as const,
    ),
    ...status.recentCheckIns
      .filter(checkIn => !checkIn.outAt)
      .map(checkIn => ({ type: 'checkIn', key: checkIn.id, checkIn }) as const),
  ];
  return rows.length > 0
    ? [{ type: 'site', key: status.site.id, status }, ...rows]
    : [];
}

export interface OnSiteSegmentProps {
  header: ReactNode;
}

export function OnSiteSegment({ header }: OnSiteSegmentProps): JSX.Element {
  const { t } = useTranslation();
  const nowMs = useNow();
  const statuses = useStoreSelector(state => selectSiteStatuses(state, nowMs));
  const rows = useMemo(() => statuses.flatMap(buildSiteRows), [statuses]);

  function renderRow({ item }: { item: OnSiteRow }): JSX.Element {
    switch (item.type) {
      case 'site':
        return (
          <SectionHeader
            title={item.status.site.name}
            detail={t('attendance.onSite.count', {
              count: item.status.onSiteCount,
            })}
          />
        );
      case 'absence':
        return <AbsenceCard absence={item.absence} />;
      case 'checkIn':
        return <CheckInCard checkIn={item.checkIn} knownContext="site" />;
    }
  }

  return (
    <List
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      {...useSyncRefresh()}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        <CacheGate>
          <EmptyState
            illustration="people"
            title={t('attendance.onSite.emptyTitle')}
            message={t('attendance.onSite.emptyMessage')}
          />
        </CacheGate>
      }
    />
  );
}
