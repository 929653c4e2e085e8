import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { useStoreSelector } from '../../hooks/store';
import { selectHasRole } from '../../redux/selectors/identity';

export function SeatLimitNotice(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));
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
