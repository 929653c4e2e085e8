import { rowsPushed } from '../redux/reducers/cache';
import { updateItems } from '../redux/thunks/queue';
import { createNetworkError } from '../services/api/http-errors';
import type { Operation, SyncQueueItem } from '../types/queue';
import type { Schemas } from '../types/rows';
import { toIsoString } from '../utils/dates';
import { CodedError, toCodedError } from '../utils/errors';
import { canSend, type SyncContext } from './context';
import { recordFailure } from './failures';
import {
  isDue,
  recordFailedAttempt,
  recordSuccessfulAttempt,
} from './retry-schedule';

const MAX_BATCH_SIZE = 100;

/** With these statuses, one item may be what fails the whole batch. */
const ITEM_FAULT_STATUSES = [413, 422, 500];

function dependsOn(operation: Operation, earlier: Operation): boolean {
  return earlier.op === 'create'
    ? JSON.stringify(operation).includes(earlier.entityId)
    : operation.entityId === earlier.entityId;
}

/** Returns the due items, in order, that do not depend on an item that must stay behind. */
export function listSendableItems(
  items: SyncQueueItem[],
  nowMs: number,
): SyncQueueItem[] {
  const sendableItems: SyncQueueItem[] = [];
  const heldOperations: Operation[] = [];
  for (const item of items.filter(({ isPushed }) => !isPushed)) {
    if (
      isDue(item, nowMs) &&
      !heldOperations.some(held => dependsOn(item.operation, held))
    ) {
      sendableItems.push(item);
    } else if (item.state !== 'refused' || item.operation.op === 'create') {
      // A refused edit holds nothing back: later items were made without it in view.
      heldOperations.push(item.operation);
    }
  }
  return sendableItems;
}

async function sendItems(
  context: SyncContext,
  items: SyncQueueItem[],
): Promise<Schemas['PushResponse']> {
  const body = {
    sentAt: toIsoString(Date.now()),
    items: items.map(item => item.operation),
  };
  const response = await context.services.api.request(
    'post',
    '/sync/push',
    { body },
    context.signal,
  );
  if (
    !body.items.every(({ id }, index) => response.results?.[index]?.id === id)
  ) {
    throw createNetworkError(
      'The push response does not acknowledge every item',
    );
  }
  return response;
}

async function saveResults(
  { store }: SyncContext,
  response: Schemas['PushResponse'],
): Promise<void> {
  const resultsById = new Map(
    response.results.map(result => [result.id, result]),
  );
  store.dispatch(rowsPushed(response.changes));
  await store.dispatch(
    updateItems(
      item => resultsById.has(item.operation.id),
      item => {
        const result = resultsById.get(item.operation.id);
        if (result?.error) {
          recordFailedAttempt(
            item,
            new CodedError(result.error.code, result.error.message),
            Date.now(),
          );
        } else if (result?.status === 'applied') {
          item.isPushed = true;
          recordSuccessfulAttempt(item);
        }
      },
    ),
  );
}

export async function pushDueItems(context: SyncContext): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  while (canSend(context)) {
    const sendableItems = listSendableItems(
      context.store.getState().queue.items,
      Date.now(),
    );
    const items = sendableItems.slice(0, batchSize);
    if (items.length === 0) {
      return;
    }
    const outcome = await sendItems(context, items).catch(toCodedError);
    if (!(outcome instanceof CodedError)) {
      await saveResults(context, outcome);
    } else if (!ITEM_FAULT_STATUSES.includes(outcome.httpStatus ?? 0)) {
      await recordFailure(context, sendableItems, outcome);
      return;
    } else if (items.length > 1) {
      batchSize = 1;
    } else {
      await recordFailure(context, items, outcome);
    }
  }
}
