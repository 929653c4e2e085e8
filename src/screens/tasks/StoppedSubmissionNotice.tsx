import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { translateError } from '../../i18n/errors';
import type { SyncQueueItem } from '../../types/queue';

export interface StoppedSubmissionNoticeProps {
  item: SyncQueueItem;
}

export function StoppedSubmissionNotice({
  item,
}: StoppedSubmissionNoticeProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      icon={CloudAlert}
      title={t('tasks.stopped.title')}
      message={translateError(t, item.lastError ?? 'unexpected')}
      actionLabel={t('tasks.stopped.action')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
