import type { TFunction } from 'i18next';
import type { Tone } from '../../themes/theme';
import type { SyncQueueItem } from '../../types/queue';
import { STATUS_TONES, type TaskStatus } from '../../utils/task-status';

export function buildTaskChip(
  t: TFunction,
  status: TaskStatus,
  stoppedItem: SyncQueueItem | undefined,
): { label: string; tone: Tone } {
  return stoppedItem
    ? { label: t('tasks.stopped.status'), tone: 'danger' }
    : { label: t(`tasks.status.${status}`), tone: STATUS_TONES[status] };
}
