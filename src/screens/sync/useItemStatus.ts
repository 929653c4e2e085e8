import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { translateError } from '../../i18n/errors';
import { selectIsOffline } from '../../redux/selectors/sync';
import type { Tone } from '../../themes/theme';
import type { SyncQueueItem } from '../../types/queue';
import { formatTime } from '../../utils/dates';

export interface ItemStatus {
  label: string;
  tone: Tone;
  explanation?: string;
}

function useErrorExplanation({
  lastError,
  operation,
}: SyncQueueItem): string | undefined {
  const { t } = useTranslation();
  const submission = useRow('submissions', operation.entityId);
  const reviewer = useRow('members', submission?.reviewerId);
  if (lastError === 'already_reviewed' && reviewer) {
    const key =
      submission?.status === 'approved'
        ? 'sync.item.approvedFirst'
        : 'sync.item.rejectedFirst';
    return t(key, { name: reviewer.name });
  }
  return lastError ? translateError(t, lastError) : undefined;
}

export function useItemStatus(item: SyncQueueItem): ItemStatus {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  const explanation = useErrorExplanation(item);

  if (item.state !== 'waiting') {
    return { label: t(`sync.item.${item.state}`), tone: 'danger', explanation };
  }
  if (isOffline) {
    return { label: t('sync.item.waiting'), tone: 'warning' };
  }
  if (item.lastError) {
    return {
      label: t('sync.item.retrying', {
        time: formatTime(item.nextAttemptAtMs),
      }),
      tone: 'warning',
      explanation,
    };
  }
  return { label: t('sync.item.sending'), tone: 'neutral' };
}
