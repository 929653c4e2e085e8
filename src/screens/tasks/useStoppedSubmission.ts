import { useStoreSelector } from '../../hooks/store';
import { selectStoppedSubmission } from '../../redux/selectors/sync';
import type { SyncQueueItem } from '../../types/queue';
import { isDone, type TaskProgress } from '../../utils/task-status';

/** Ignores a refused submission once another attempt has completed the task. */
export function useStoppedSubmission({
  task,
  status,
}: TaskProgress): SyncQueueItem | undefined {
  const item = useStoreSelector(state =>
    selectStoppedSubmission(state, task.id),
  );
  return item?.state === 'refused' && isDone(status) ? undefined : item;
}
