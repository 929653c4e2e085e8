import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionFilter } from '../../components/inputs/OptionFilter';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { PageTitle } from '../../components/layout/PageTitle';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { MonthSwitcher } from '../../containers/MonthSwitcher';
import { QueryGate } from '../../containers/QueryGate';
import { QueryNotice } from '../../containers/QueryNotice';
import { TabScreen } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { selectCompany } from '../../redux/selectors/identity';
import { selectIsOffline } from '../../redux/selectors/sync';
import {
  formatCalendarPeriod,
  getCalendarPeriod,
} from '../../utils/calendar-period';
import { useSiteOptions } from '../evidence/useSiteOptions';
import { ClientProofCard } from './ClientProofCard';
import { CompletenessCard } from './CompletenessCard';
import { ExportButtons } from './ExportButtons';
import { hasActivity } from './report-figures';
import { ReportOverview } from './ReportOverview';
import { ReportRowCard } from './ReportRowCard';

type Breakdown = 'sites' | 'members';

export function ReportsScreen(): JSX.Element {
  const { t } = useTranslation();
  const { timeZone } = useStoreSelector(selectCompany);
  const siteOptions = useSiteOptions();
  const [monthOffset, setMonthOffset] = useState(0);
  const [chosenSiteId, setChosenSiteId] = useState<string>();
  const [breakdown, setBreakdown] = useState<Breakdown>('sites');
  // The filter falls back to all sites if the member loses the chosen one.
  const site = useRow('sites', chosenSiteId);
  const month = formatCalendarPeriod(
    getCalendarPeriod('month', useNow(), timeZone, monthOffset),
    'YYYY-MM',
  );
  const filters = { month, siteId: site?.id };
  const response = useServerQuery('/reports/summary', { query: filters });
  const isOffline = useStoreSelector(selectIsOffline) || response.isOffline;
  const query = { ...response, isOffline };
  const summary =
    query.data && hasActivity(query.data) ? query.data : undefined;

  const placeholder = (
    <QueryGate query={query} offlineMessage={t('reports.offline')}>
      <Stack gap="md">
        <EmptyState
          illustration="reports"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
        {query.data && query.data.unsyncedMembers.length > 0 && (
          <CompletenessCard summary={query.data} />
        )}
        <ClientProofCard {...filters} />
      </Stack>
    </QueryGate>
  );

  const header = (
    <Stack gap="md">
      <Stack gap="xs">
        <PageTitle
          title={t('navigation.tabs.reports')}
          action={
            <OptionFilter
              title={t('reports.chooseSite')}
              anyLabel={t('reports.allSites')}
              placeholder={t('reports.allSites')}
              options={siteOptions}
              value={site?.id}
              onChange={setChosenSiteId}
            />
          }
        />
        <MonthSwitcher monthOffset={monthOffset} onChange={setMonthOffset} />
      </Stack>
      {query.data && (
        <QueryNotice query={query} offlineMessage={t('reports.offlineStale')} />
      )}
      {summary && (
        <>
          <ReportOverview summary={summary} />
          <ExportButtons {...filters} disabled={isOffline} />
          <CompletenessCard summary={summary} />
          <ClientProofCard {...filters} />
          <SegmentedControl<Breakdown>
            label={t('reports.rows.groupLabel')}
            options={[
              { value: 'sites', label: t('reports.rows.bySite') },
              { value: 'members', label: t('reports.rows.byPerson') },
            ]}
            value={breakdown}
            onChange={setBreakdown}
          />
        </>
      )}
    </Stack>
  );
  const inactiveLabel = t(
    breakdown === 'sites' ? 'reports.archived' : 'reports.deactivated',
  );

  return (
    <TabScreen>
      <List
        data={summary?.[breakdown] ?? []}
        keyExtractor={row => row.id}
        renderItem={({ item }) => (
          <ReportRowCard row={item} inactiveLabel={inactiveLabel} />
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
      />
    </TabScreen>
  );
}
