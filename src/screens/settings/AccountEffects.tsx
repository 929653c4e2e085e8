import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { selectIsOffline } from '../../redux/selectors/sync';
import { passwordOffers } from '../auth/password-offers';
import { useMailLanguage } from '../auth/useMailLanguage';

function useMailLanguageUpload(): void {
  const { api } = useServices();
  const language = useMailLanguage();
  const isOffline = useStoreSelector(selectIsOffline);

  useEffect(() => {
    if (!isOffline) {
      // After a failure, the next start or reconnection sends it again.
      api
        .request('put', '/account/language', { body: { language } })
        .catch(() => {});
    }
  }, [api, language, isOffline]);
}

function usePasswordOffer(): void {
  const navigation = useNavigation();
  const { credentials } = useServices();

  useEffect(() => {
    const session = credentials.getSession();
    const offer = session && passwordOffers.get(session);
    if (offer) {
      passwordOffers.delete(session);
      navigation.navigate('NewPassword', { offer });
    }
  }, [credentials, navigation]);
}

export function AccountEffects(): null {
  useMailLanguageUpload();
  usePasswordOffer();
  return null;
}
