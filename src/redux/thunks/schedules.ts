import type { OperationInput } from '../../types/queue';
import type { Thunk } from '../store';
import { buildQueueItem, commitQueue, type EnqueueOptions } from './queue';

export interface QueueEntry extends EnqueueOptions {
  input: OperationInput;
}

/** Queues all of `entries` or none, so that a retry after a failed write makes no duplicate. */
export function enqueueOperations(entries: QueueEntry[]): Thunk {
  const items = entries.map(({ input, ...options }) =>
    buildQueueItem(input, options),
  );
  return commitQueue(queue => queue.items.push(...items));
}
