import { connectionChanged } from '../redux/reducers/connection';
import { getItemPhotos, selectIsDeactivated } from '../redux/selectors/sync';
import { serverQueriesInvalidated } from '../redux/server-queries';
import { commitQueue, retryItems } from '../redux/thunks/queue';
import type { SyncQueueItem } from '../types/queue';
import { MINUTE_MS } from '../utils/dates';
import { canSend, type SyncContext } from './context';
import type { PhotoCache } from './photo-cache';
import { createPhotoPrefetcher } from './photo-prefetch';
import { findDueUpload, uploadDuePhotos } from './photo-uploads';
import { pullChanges } from './pull';
import { listSendableItems, pushDueItems } from './push';
import { getRemainingDelayMs } from './retry-schedule';
import { createSerialRunner } from './serial-runner';

export const SYNC_INTERVAL_MS = MINUTE_MS;

export interface SyncEngine {
  /** Pushes and pulls. Never rejects, and does not wait for photo uploads. */
  syncNow(): Promise<void>;
  /** Resolves when nothing is running. After the signal is aborted, nothing starts again. */
  waitUntilIdle(): Promise<void>;
}

function isDelivered(item: SyncQueueItem): boolean {
  return item.isPushed && item.pendingPhotoIds.length === 0;
}

/** Runs until `context.signal` is aborted. */
export function startSyncEngine(
  context: SyncContext,
  photoCache: PhotoCache,
): SyncEngine {
  const { services, store, signal } = context;
  const { recordError } = services.crashReports;
  const getItems = () => store.getState().queue.items;

  // Separate runners, so that a small item never waits behind a photo.
  const exchanges = createSerialRunner(exchangeChanges, recordError);
  const uploads = createSerialRunner(
    () => uploadDuePhotos(context),
    recordError,
  );
  const prefetches = createSerialRunner(
    createPhotoPrefetcher(context, photoCache),
    recordError,
  );
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function removeItems(items: SyncQueueItem[]): Promise<void> {
    await store.saveCache();
    for (const photo of items.flatMap(getItemPhotos)) {
      await photoCache.adoptSentPhoto(photo.id).catch(recordError);
    }
    const itemIds = new Set(items.map(item => item.operation.id));
    await store.dispatch(
      commitQueue(
        queue =>
          (queue.items = queue.items.filter(
            item => !itemIds.has(item.operation.id),
          )),
      ),
    );
    store.dispatch(serverQueriesInvalidated);
  }

  async function exchangeChanges(): Promise<void> {
    // A queue that cannot be written must not stop the pull.
    await pushDueItems(context).catch(recordError);
    // Listed before the pull, so that the pull is known to include their results.
    const deliveredItems = getItems().filter(isDelivered);
    if (!canSend(context) || !(await pullChanges(context))) {
      return;
    }
    if (deliveredItems.length > 0) {
      await removeItems(deliveredItems);
    }
    if (canSend(context) && !selectIsDeactivated(store.getState())) {
      // The pull has just proved the access token, which the socket cannot refresh by itself.
      services.realtime.connect();
      void prefetches.requestRun();
    }
  }

  function syncNow(): Promise<void> {
    void uploads.requestRun();
    return exchanges.requestRun();
  }

  function scheduleRetry(): void {
    const delaysMs = getItems()
      .filter(item => item.state === 'waiting')
      .map(item => getRemainingDelayMs(item, Date.now()))
      .filter(delayMs => delayMs > 0);
    clearTimeout(retryTimer);
    if (delaysMs.length > 0) {
      retryTimer = setTimeout(startDueWork, Math.min(...delaysMs));
    }
  }

  function startDueWork(): void {
    const items = getItems();
    if (findDueUpload(items, Date.now())) {
      void uploads.requestRun();
    }
    if (
      items.some(isDelivered) ||
      listSendableItems(items, Date.now()).length > 0
    ) {
      void exchanges.requestRun();
    }
    scheduleRetry();
  }

  async function handleConnectivity(isConnected: boolean): Promise<void> {
    store.dispatch(connectionChanged({ isConnected }));
    if (isConnected) {
      await store
        .dispatch(retryItems(item => item.lastError === 'network'))
        .catch(recordError);
      store.dispatch(serverQueriesInvalidated);
      await syncNow();
    }
  }

  let knownItems = getItems();
  const interval = setInterval(syncNow, SYNC_INTERVAL_MS);
  const unsubscribeFunctions = [
    store.subscribe(() => {
      if (getItems() !== knownItems) {
        knownItems = getItems();
        startDueWork();
      }
    }),
    services.realtime.onEvent(exchanges.requestRun),
    services.connectivity.subscribe(handleConnectivity),
  ];
  scheduleRetry();

  signal.addEventListener('abort', () => {
    clearInterval(interval);
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    services.realtime.disconnect();
  });

  return {
    syncNow,
    async waitUntilIdle() {
      await uploads.waitUntilIdle();
      await exchanges.waitUntilIdle();
    },
  };
}
