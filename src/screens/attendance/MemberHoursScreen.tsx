import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { MonthSwitcher } from '../../containers/MonthSwitcher';
import { QueryGate } from '../../containers/QueryGate';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectCompany, selectMemberId } from '../../redux/selectors/identity';
import type { RouteProps } from '../../types/routes/routes';
import {
  formatCalendarPeriod,
  getCalendarPeriod,
} from '../../utils/calendar-period';
import { CheckInCard } from './CheckInCard';
import { HoursSummary } from './HoursSummary';
import { usePeriodCheckIns } from './usePeriodCheckIns';

export function MemberHoursScreen({
  route,
}: RouteProps<'MyHours'> | RouteProps<'MemberHours'>): JSX.Element {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const nowMs = useNow();
  const canManage = useCanManage();
  const ownId = useStoreSelector(selectMemberId);
  const { timeZone } = useStoreSelector(selectCompany);
  const memberId = route.params?.memberId ?? ownId;
  const member = useRow('members', memberId);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getCalendarPeriod('month', nowMs, timeZone, monthOffset);
  const { checkIns, query } = usePeriodCheckIns(month, memberId);

  const header = (
    <Stack gap="sm">
      <MonthSwitcher monthOffset={monthOffset} onChange={setMonthOffset} />
      <HoursSummary
        checkIns={checkIns}
        query={query}
        countFigure={{
          label: t('attendance.figures.checkIns'),
          value: checkIns.length,
        }}
      />
    </Stack>
  );
  const addButton = canManage && (
    <IconButton
      icon={Plus}
      label={t('attendance.editor.addTitle')}
      onPress={() => navigation.navigate('HoursEditor', { memberId })}
    />
  );

  return (
    <StackScreen
      title={
        memberId === ownId ? t('attendance.hours.title') : (member?.name ?? '')
      }
      headerAction={addButton}
    >
      <List
        data={checkIns}
        keyExtractor={checkIn => checkIn.id}
        renderItem={({ item }) => (
          <CheckInCard checkIn={item} knownContext="member" />
        )}
        {...useSyncRefresh()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryGate
            query={query}
            offlineMessage={t('attendance.hours.offlineEmpty')}
          >
            <EmptyState
              illustration="schedule"
              title={t('attendance.hours.emptyTitle', {
                month: formatCalendarPeriod(month, 'MMMM'),
              })}
              message={t('attendance.hours.emptyMessage')}
            />
          </QueryGate>
        }
      />
    </StackScreen>
  );
}
