import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import pLimit, { type Limit } from 'p-limit';
import { persistStore, type Persistor } from 'redux-persist';
import type { Session } from '../services/api/credentials';
import { getMemberPaths } from '../services/files/member-paths';
import type { Services } from '../services/services';
import { openCacheStorage } from './persistence/cache-storage';
import { openQueueFile, type QueueFile } from './persistence/queue-file';
import { reduceCache, type CacheState } from './reducers/cache';
import { connectionSlice, type ConnectionState } from './reducers/connection';
import { lastSyncSlice, type LastSyncState } from './reducers/last-sync';
import { noticesSlice } from './reducers/notices';
import { queueSlice, type QueueState } from './reducers/queue';
import { serverQueries } from './server-queries';

export interface RootState {
  /** The member and company at sign-in. They apply until the first pull. */
  identity: Pick<Session, 'member' | 'company'>;
  queue: QueueState;
  cache: CacheState;
  lastSync: LastSyncState;
  notices: ReturnType<typeof noticesSlice.reducer>;
  connection: ConnectionState;
  serverQueries: ReturnType<typeof serverQueries.reducer>;
}

export interface ThunkContext {
  services: Services;
  memberId: string;
  queueFile: QueueFile;
  runQueueWrite: Limit;
}

export type Thunk<TResult = void> = ThunkAction<
  Promise<TResult>,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type StoreDispatch = ThunkDispatch<
  RootState,
  ThunkContext,
  UnknownAction
>;

export interface MemberStore extends Store<RootState> {
  dispatch: StoreDispatch;
  /** Resolves once the current cache is on disk, and rejects if it cannot be written. */
  saveCache(): Promise<void>;
  /** Finishes pending writes and starts no further cache write. */
  close(): Promise<void>;
}

function startPersistence(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor: Persistor = persistStore(store, null, () =>
      resolve(persistor),
    );
  });
}

/** Resolves after rehydration. Rejects when the member's queue cannot be read. */
export async function openMemberStore(
  services: Services,
  session: Session,
): Promise<MemberStore> {
  const { member, company } = session;
  const identity = { member, company };
  const queueFile = openQueueFile(services.files, member.id);
  const storage = openCacheStorage(
    services.files.documents,
    getMemberPaths(member.id).cache,
  );
  const runQueueWrite = pLimit(1);
  const context: ThunkContext = {
    services,
    memberId: member.id,
    queueFile,
    runQueueWrite,
  };

  const store = configureStore({
    reducer: combineReducers({
      identity: () => identity,
      queue: queueSlice.reducer,
      cache: storage.persist('rows', reduceCache),
      lastSync: storage.persist('last-sync', lastSyncSlice.reducer),
      notices: storage.persist('notices', noticesSlice.reducer),
      connection: connectionSlice.reducer,
      serverQueries: serverQueries.reducer,
    }),
    preloadedState: { queue: await queueFile.readQueue() },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks would walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverQueries.middleware),
  });
  const persistor = await startPersistence(store);

  return {
    ...store,
    async saveCache() {
      await persistor.flush();
      await storage.confirmWrites();
    },
    async close() {
      persistor.pause();
      store.dispatch(serverQueries.util.resetApiState());
      await runQueueWrite(() => persistor.flush());
    },
  };
}
