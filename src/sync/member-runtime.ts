import { selectUnsentPhotoIds } from '../redux/selectors/sync';
import { openMemberStore, type MemberStore } from '../redux/store';
import type { Session } from '../services/api/credentials';
import { getMemberPaths } from '../services/files/member-paths';
import type { Services } from '../services/services';
import type { SyncContext } from './context';
import { startSyncEngine, type SyncEngine } from './engine';
import { createPhotoCache, type PhotoCache } from './photo-cache';

/** Everything that runs for one signed-in member. */
export interface MemberRuntime {
  store: MemberStore;
  engine: SyncEngine;
  photoCache: PhotoCache;
  /** Stops syncing and finishes pending writes. If the session has ended, deletes the cache. */
  stop(): Promise<void>;
}

/** Deletes photos that a crash left between their capture and their draft's write. */
async function deleteOrphanedPhotos({
  services,
  store,
  memberId,
}: SyncContext): Promise<void> {
  const { documents } = services.files;
  const directory = getMemberPaths(memberId).unsentPhotos;
  const photoIds = selectUnsentPhotoIds(store.getState());
  for (const { name } of await documents.listFiles(directory)) {
    if (!photoIds.has(name.replace('.jpg', ''))) {
      await documents.deletePath(`${directory}/${name}`);
    }
  }
}

async function deleteCachedData({
  services,
  memberId,
}: SyncContext): Promise<void> {
  const paths = getMemberPaths(memberId);
  await services.notifications.cancelAllNotifications();
  await services.files.documents.deletePath(paths.cache);
  await services.files.cache.deletePath(paths.downloads);
}

export async function startMemberRuntime(
  services: Services,
  session: Session,
): Promise<MemberRuntime> {
  const { credentials, crashReports } = services;
  const store = await openMemberStore(services, session);
  const controller = new AbortController();
  const context = {
    services,
    store,
    memberId: session.member.id,
    signal: controller.signal,
  };
  await deleteOrphanedPhotos(context).catch(crashReports.recordError);

  const photoCache = createPhotoCache(context);
  photoCache.trimFiles().catch(crashReports.recordError);
  const engine = startSyncEngine(context, photoCache);

  function abortIfSessionChanged(): void {
    if (credentials.getSession() !== session) {
      controller.abort();
    }
  }
  const unsubscribe = credentials.subscribe(abortIfSessionChanged);
  abortIfSessionChanged();

  return {
    store,
    engine,
    photoCache,
    async stop() {
      const hasSessionEnded = credentials.getSession() !== session;
      unsubscribe();
      controller.abort();
      await engine.waitUntilIdle();
      await store.close();
      if (hasSessionEnded) {
        await deleteCachedData(context);
      }
    },
  };
}
