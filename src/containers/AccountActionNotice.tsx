import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../components/indicators/ErrorNotice';
import { Notice } from '../components/indicators/Notice';
import { useStoreSelector } from '../hooks/store';
import { selectIsOffline } from '../redux/selectors/sync';

export interface AccountActionNoticeProps {
  errorMessage?: string;
}

/** Shows why an online-only action failed, or that it cannot work now. */
export function AccountActionNotice({
  errorMessage,
}: AccountActionNoticeProps): JSX.Element | null {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);

  if (errorMessage) {
    return <ErrorNotice message={errorMessage} />;
  }
  return isOffline ? (
    <Notice tone="warning" icon={CloudOff} message={t('settings.offline')} />
  ) : null;
}
