import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from '../../components/inputs/PeriodSwitcher';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { Typography } from '../../components/text/Typography';
import { CacheGate } from '../../containers/CacheGate';
import { QueryNotice } from '../../containers/QueryNotice';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectCompany } from '../../redux/selectors/identity';
import { selectHasShifts } from '../../redux/selectors/schedules';
import { selectActiveSites } from '../../redux/selectors/sites';
import { HORIZON_DAY_COUNT } from '../../utils/schedules';
import {
  addDays,
  formatLocalDate,
  getLocalDate,
  getWeekStart,
  resolveInstant,
} from '../../utils/wall-clock';
import { ShiftSheet } from './ShiftSheet';
import { SiteWeekCard } from './SiteWeekCard';

export interface ShiftsSegmentProps {
  header: ReactNode;
}

export function ShiftsSegment({ header }: ShiftsSegmentProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const sites = useStoreSelector(selectActiveSites);
  const hasShifts = useStoreSelector(selectHasShifts);
  const { timeZone } = useStoreSelector(selectCompany);
  const [weekOffset, setWeekOffset] = useState(0);
  const [openShiftId, setOpenShiftId] = useState<string | null>(null);
  const today = getLocalDate(useNow(), timeZone);
  const weekStart = addDays(getWeekStart(today), 7 * weekOffset);
  const formatWeekDay = (dayOffset: number) =>
    formatLocalDate(addDays(weekStart, dayOffset), 'D MMM');
  // One more day each way covers sites in other time zones.
  const query = useServerQuery('/shifts', {
    query: {
      start: resolveInstant(addDays(weekStart, -1), '00:00', timeZone),
      end: resolveInstant(addDays(weekStart, 8), '00:00', timeZone),
    },
  });
  const isLoading = !query.data && !query.errorMessage;
  const hasPlannedDays =
    addDays(weekStart, 6) > addDays(today, HORIZON_DAY_COUNT);
  const visibleSites = hasShifts && !isLoading ? sites : [];

  const listHeader = (
    <Stack gap="sm">
      {header}
      <PeriodSwitcher
        label={
          weekOffset === 0
            ? t('shifts.week.thisWeek')
            : t('shifts.period', {
                start: formatWeekDay(0),
                end: formatWeekDay(6),
              })
        }
        previousLabel={formatWeekDay(-7)}
        nextLabel={formatWeekDay(7)}
        onPrevious={() => setWeekOffset(weekOffset - 1)}
        onNext={() => setWeekOffset(weekOffset + 1)}
      />
      <QueryNotice query={query} offlineMessage={t('shifts.week.offline')} />
      {hasPlannedDays && visibleSites.length > 0 && (
        <Typography variant="caption" color="textSecondary">
          {t('shifts.week.plannedHint')}
        </Typography>
      )}
    </Stack>
  );

  const emptyState = (
    <CacheGate>
      <EmptyState
        illustration="schedule"
        title={t('shifts.week.emptyTitle')}
        message={t('shifts.week.emptyMessage')}
        actionLabel={isReadOnly ? undefined : t('shifts.editor.create')}
        actionIcon={Plus}
        onAction={() =>
          navigation.navigate('ShiftEditor', {
            date: weekOffset > 0 ? weekStart : today,
          })
        }
      />
    </CacheGate>
  );

  return (
    <>
      <List
        data={visibleSites}
        extraData={weekStart}
        keyExtractor={site => site.id}
        renderItem={({ item }) => (
          <SiteWeekCard
            site={item}
            weekStart={weekStart}
            onOpenShift={setOpenShiftId}
          />
        )}
        {...useSyncRefresh()}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={isLoading ? <SkeletonList /> : emptyState}
      />
      {openShiftId && (
        <ShiftSheet
          key={openShiftId}
          shiftId={openShiftId}
          onClose={() => setOpenShiftId(null)}
        />
      )}
    </>
  );
}
