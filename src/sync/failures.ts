import { updateItems } from '../redux/thunks/queue';
import type { SyncQueueItem } from '../types/queue';
import type { CodedError } from '../utils/errors';
import { canSend, type SyncContext } from './context';
import { recordFailedAttempt } from './retry-schedule';

/** A request that was cut off by sign-out or by losing the network uses no attempt. */
export async function recordFailure(
  context: SyncContext,
  items: SyncQueueItem[],
  error: CodedError,
): Promise<void> {
  if (!canSend(context)) {
    return;
  }
  const itemIds = new Set(items.map(item => item.operation.id));
  await context.store.dispatch(
    updateItems(
      item => itemIds.has(item.operation.id),
      item => recordFailedAttempt(item, error, Date.now()),
    ),
  );
}
