import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { selectHasRole } from '../../redux/selectors/identity';

/** Opens Subscription for the Owner of an expired company: at launch, and when it expires. */
export function useExpiryRedirect(): void {
  const navigation = useNavigation();
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));
  const isReadOnly = useIsReadOnly();

  useEffect(() => {
    if (isOwner && isReadOnly) {
      navigation.navigate('Subscription');
    }
  }, [isOwner, isReadOnly, navigation]);
}
