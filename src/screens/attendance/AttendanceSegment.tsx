import { useNavigation } from '@react-navigation/native';
import { useMemo, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { DaySwitcher } from '../../containers/DaySwitcher';
import { QueryGate } from '../../containers/QueryGate';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import {
  selectExpectedShifts,
  selectUnconfirmedCheckIns,
} from '../../redux/selectors/attendance';
import { selectCompany } from '../../redux/selectors/identity';
import { selectRows } from '../../redux/selectors/tables';
import {
  getCalendarPeriod,
  getQueryRange,
  type CalendarPeriod,
} from '../../utils/calendar-period';
import { listAbsences, type Absence } from '../../utils/site-status';
import { AbsenceCard } from './AbsenceCard';
import { CheckInCard } from './CheckInCard';
import { HoursSummary } from './HoursSummary';
import { usePeriodCheckIns, useSitePeriodFilter } from './usePeriodCheckIns';

export interface AttendanceSegmentProps {
  header: ReactNode;
  dayOffset: number;
  onDayOffsetChange: (dayOffset: number) => void;
}

function useDayAbsences(day: CalendarPeriod): Absence[] {
  useServerQuery('/shifts', { query: getQueryRange(day) });
  const nowMs = useNow();
  const isInDay = useSitePeriodFilter(day);
  const allShifts = useStoreSelector(selectExpectedShifts);
  const checkIns = useStoreSelector(state => selectRows(state, 'checkIns'));
  const alerts = useStoreSelector(state => selectRows(state, 'shiftAlerts'));
  return useMemo(() => {
    const shifts = allShifts.filter(shift =>
      isInDay(shift.siteId, shift.startsAt),
    );
    return listAbsences({ shifts, checkIns, alerts }, nowMs);
  }, [allShifts, checkIns, alerts, isInDay, nowMs]);
}

export function AttendanceSegment({
  header,
  dayOffset,
  onDayOffsetChange,
}: AttendanceSegmentProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { timeZone } = useStoreSelector(selectCompany);
  const unconfirmedCount = useStoreSelector(selectUnconfirmedCheckIns).length;
  const day = getCalendarPeriod('day', nowMs, timeZone, dayOffset);
  const { checkIns, query } = usePeriodCheckIns(day);
  const absences = useDayAbsences(day);
  // Without all of the day's check-ins, an attended shift would look missed.
  const hasAllCheckIns = dayOffset >= -1 || !!query.data;
  const memberCount = new Set(checkIns.map(checkIn => checkIn.memberId)).size;

  const listHeader = (
    <Stack gap="sm">
      {header}
      {unconfirmedCount > 0 && (
        <Notice
          tone="warning"
          message={t('attendance.day.unconfirmedNotice', {
            count: unconfirmedCount,
          })}
          onPress={() => navigation.navigate('UnconfirmedHours')}
        />
      )}
      <DaySwitcher
        dayOffset={dayOffset}
        maxDayOffset={0}
        onChange={onDayOffsetChange}
      />
      <HoursSummary
        checkIns={checkIns}
        query={query}
        countFigure={{
          label: t('attendance.figures.people'),
          value: memberCount,
        }}
      />
    </Stack>
  );

  return (
    <List
      data={hasAllCheckIns ? [...absences, ...checkIns] : checkIns}
      keyExtractor={row => ('shift' in row ? row.shift.id : row.id)}
      getItemType={row => ('shift' in row ? 'absence' : 'checkIn')}
      renderItem={({ item }) =>
        'shift' in item ? (
          <AbsenceCard absence={item} isSiteShown />
        ) : (
          <CheckInCard checkIn={item} knownContext="day" />
        )
      }
      {...useSyncRefresh()}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <QueryGate
          query={query}
          offlineMessage={t('attendance.hours.offlineEmpty')}
        >
          <EmptyState
            illustration="schedule"
            title={t('attendance.day.emptyTitle')}
            message={t('attendance.day.emptyMessage')}
          />
        </QueryGate>
      }
    />
  );
}
