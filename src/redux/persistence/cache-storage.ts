import type { Reducer } from '@reduxjs/toolkit';
import {
  persistReducer,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import type { FileStore } from '../../services/files/files';
import { openStateFile, type StateFile } from '../../services/files/state-file';

/** Increment it when a row's shape changes. A cache of another version is pulled again. */
const CACHE_VERSION = 1;
// redux-persist waits this long for each changed top-level key.
const WRITE_THROTTLE_MS = 500;

// The length detects a truncated file. A CRC of megabytes would block the UI, without a JIT.
const getLength = (json: string) => json.length;

export interface CacheStorage {
  persist<TState extends object>(
    key: string,
    reducer: Reducer<TState>,
  ): Reducer<TState>;
  /**
   * Resolves once every value that redux-persist has handed over is on disk, and
   * retries failed writes. Its own `flush` resolves even after a failed write.
   */
  confirmWrites(): Promise<void>;
}

export function openCacheStorage(
  store: FileStore,
  directory: string,
): CacheStorage {
  const confirmations: (() => Promise<void>)[] = [];

  function createStorage(file: StateFile<unknown>): Storage {
    let latestValue: unknown;
    let latestWrite = Promise.resolve();
    const writeLatest = () => (latestWrite = file.write(latestValue));
    confirmations.push(() => latestWrite.catch(writeLatest));
    return {
      getItem: file.readOrReset,
      setItem(_key, value) {
        latestValue = value;
        return writeLatest().catch(() => {});
      },
      removeItem: () => file.write(null),
    };
  }

  return {
    persist<TState extends object>(key: string, reducer: Reducer<TState>) {
      const config = {
        key,
        version: CACHE_VERSION,
        storage: createStorage(
          openStateFile(store, `${directory}/${key}`, {
            computeChecksum: getLength,
          }),
        ),
        throttle: WRITE_THROTTLE_MS,
        // With the default timeout, a slow read would be overwritten by the initial state.
        timeout: 0,
        // The state file serializes the whole value once.
        serialize: false,
        deserialize: false,
        migrate: async (state: PersistedState) =>
          state?._persist.version === CACHE_VERSION ? state : undefined,
      };
      return persistReducer(config, reducer) as unknown as Reducer<TState>;
    },
    async confirmWrites() {
      await Promise.all(confirmations.map(confirm => confirm()));
    },
  };
}
