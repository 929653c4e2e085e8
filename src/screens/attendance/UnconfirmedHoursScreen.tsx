import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectUnconfirmedCheckIns } from '../../redux/selectors/attendance';
import { CheckInCard } from './CheckInCard';

export function UnconfirmedHoursScreen(): JSX.Element {
  const { t } = useTranslation();
  const checkIns = useStoreSelector(selectUnconfirmedCheckIns);
  return (
    <StackScreen title={t('attendance.day.unconfirmedTitle')}>
      <List
        data={checkIns}
        keyExtractor={checkIn => checkIn.id}
        renderItem={({ item }) => (
          <CheckInCard checkIn={item} knownContext="none" />
        )}
        {...useSyncRefresh()}
        ListEmptyComponent={
          <EmptyState
            illustration="review"
            title={t('attendance.day.unconfirmedEmptyTitle')}
            message={t('attendance.day.unconfirmedEmptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
