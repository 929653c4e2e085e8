import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { useStoreSelector } from '../../hooks/store';
import type { Action } from '../../hooks/useAction';
import { selectHasRole } from '../../redux/selectors/identity';

export interface SeatActionNoticeProps {
  action: Pick<Action<[]>, 'errorCode' | 'errorMessage'>;
}

/** Shows the failure of an action that takes a seat, and how to free one. */
export function SeatActionNotice({
  action,
}: SeatActionNoticeProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));

  if (action.errorCode !== 'seat_limit_reached') {
    return <AccountActionNotice errorMessage={action.errorMessage} />;
  }
  return (
    <Notice
      tone="danger"
      title={t('errors.seat_limit_reached')}
      message={t(
        isOwner ? 'people.seats.ownerHint' : 'people.seats.managerHint',
      )}
      onPress={isOwner ? () => navigation.navigate('Subscription') : undefined}
    />
  );
}
