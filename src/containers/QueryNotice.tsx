import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/indicators/Notice';
import type { ServerQuery } from '../hooks/useServerQuery';

export interface QueryNoticeProps {
  query: Pick<ServerQuery<unknown>, 'isOffline' | 'errorMessage' | 'refetch'>;
  offlineMessage?: string;
}

/** Reports a failed `query` above rows that may be stale or incomplete. */
export function QueryNotice({
  query: { isOffline, errorMessage, refetch },
  offlineMessage,
}: QueryNoticeProps): JSX.Element | null {
  const { t } = useTranslation();
  const message = (isOffline && offlineMessage) || errorMessage;
  return message ? (
    <Notice
      tone="warning"
      icon={isOffline ? CloudOff : undefined}
      message={message}
      actionLabel={t('common.retry')}
      onPress={refetch}
    />
  ) : null;
}
