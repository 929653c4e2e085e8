import { createNextState } from '@reduxjs/toolkit';
import { getUnsentPhotoPath } from '../../services/files/member-paths';
import type {
  Operation,
  OperationInput,
  SyncQueueItem,
} from '../../types/queue';
import { toIsoString } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { queueSaved, type QueueState } from '../reducers/queue';
import { canRetry, getItemPhotos } from '../selectors/sync';
import type { Thunk } from '../store';

export interface EnqueueOptions {
  /** Names the task, site or person in the list of unsent items. */
  subject: string;
  /** For an edit: the `updatedAt` of the row that the member saw. */
  baseUpdatedAt?: string;
  /** Keeps the item unsent for this long, or until `releaseItem`. */
  holdMs?: number;
}

/**
 * Applies `recipe` to the queue, writes the result to disk, and only then shows
 * it in the store. On rejection nothing has changed.
 */
export function commitQueue(recipe: (queue: QueueState) => void): Thunk {
  return (dispatch, getState, { queueFile, runQueueWrite }) =>
    runQueueWrite(async () => {
      const { queue } = getState();
      const nextQueue = createNextState(queue, draft => {
        // Immer would take a returned value for the new state.
        recipe(draft);
      });
      if (nextQueue !== queue) {
        await queueFile.writeQueue(nextQueue);
        dispatch(queueSaved(nextQueue));
      }
    });
}

export function buildQueueItem(
  input: OperationInput,
  options: EnqueueOptions,
): SyncQueueItem {
  const nowMs = Date.now();
  // An edit must outrank the version that it was made on, even on a phone with a slow clock.
  const baseMs = options.baseUpdatedAt
    ? Date.parse(options.baseUpdatedAt) + 1
    : nowMs;
  const item: SyncQueueItem = {
    operation: {
      ...input,
      id: createId(),
      updatedAt: toIsoString(Math.max(nowMs, baseMs)),
    },
    subject: options.subject,
    state: 'waiting',
    isPushed: false,
    pendingPhotoIds: [],
    attempts: 0,
    nextAttemptAtMs: options.holdMs ? nowMs + options.holdMs : 0,
    lastError: null,
  };
  return {
    ...item,
    pendingPhotoIds: getItemPhotos(item).map(photo => photo.id),
  };
}

/** Resolves with the item's id once it is on disk. It never waits for the network. */
export function enqueueOperation(
  input: OperationInput,
  options: EnqueueOptions,
): Thunk<string> {
  return async dispatch => {
    const item = buildQueueItem(input, options);
    await dispatch(commitQueue(queue => queue.items.push(item)));
    return item.operation.id;
  };
}

export function updateItems(
  isMatch: (item: SyncQueueItem) => boolean,
  recipe: (item: SyncQueueItem) => void,
): Thunk {
  return commitQueue(queue => queue.items.filter(isMatch).forEach(recipe));
}

/** Completes a held item's payload and lets it be sent. A sent item is left as it is. */
export function releaseItem(itemId: string, input: OperationInput): Thunk {
  return updateItems(
    item => item.operation.id === itemId && !item.isPushed,
    item => {
      item.operation = { ...item.operation, ...input } as Operation;
      item.nextAttemptAtMs = 0;
    },
  );
}

/** Restarts the retry schedule of the matching items that have an error. */
export function retryItems(isMatch: (item: SyncQueueItem) => boolean): Thunk {
  return updateItems(
    item => canRetry(item) && isMatch(item),
    item =>
      Object.assign(item, {
        state: 'waiting',
        attempts: 0,
        nextAttemptAtMs: 0,
        lastError: null,
      }),
  );
}

export function deleteUnsentPhoto(photoId: string): Thunk {
  return (_dispatch, _getState, { services, memberId }) =>
    services.files.documents
      .deletePath(getUnsentPhotoPath(memberId, photoId))
      .catch(services.crashReports.recordError);
}

/** Drops an item. A submission that may have reached the server is withdrawn there too. */
export function discardItem(item: SyncQueueItem): Thunk {
  return async dispatch => {
    const { id, entityId } = item.operation;
    const photos = getItemPhotos(item);
    const needsWithdrawal =
      photos.length > 0 && (item.isPushed || item.attempts > 0);
    await dispatch(
      commitQueue(queue => {
        queue.items = queue.items.filter(
          ({ operation }) => operation.id !== id,
        );
        if (needsWithdrawal) {
          const withdrawal = {
            entity: 'submission',
            op: 'delete',
            entityId,
          } as const;
          queue.items.push(
            buildQueueItem(withdrawal, { subject: item.subject }),
          );
        }
      }),
    );
    await Promise.all(
      photos.map(photo => dispatch(deleteUnsentPhoto(photo.id))),
    );
  };
}
