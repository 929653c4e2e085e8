import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isOffline = false,
}: ErrorStateProps): JSX.Element {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={message}
      actionLabel={t('common.retry')}
      actionIcon={RefreshCw}
      onAction={onRetry}
    />
  );
}
