import type { FileService } from '../../services/files/files';
import { getMemberPaths } from '../../services/files/member-paths';
import { openStateFile } from '../../services/files/state-file';
import { convertWriteError } from '../../services/files/storage-errors';
import { EMPTY_QUEUE, type QueueState } from '../reducers/queue';

/** Increment it with any change to `QueueState` or to a payload, and migrate in `readQueue`. */
export const QUEUE_VERSION = 1;

// The file library cannot fsync, so a power loss can empty several recent generations at once.
const KEPT_GENERATION_COUNT = 20;

export interface QueueFile {
  /** Rejects, leaving the files untouched, when they are unreadable or from a later version. */
  readQueue(): Promise<QueueState>;
  writeQueue(queue: QueueState): Promise<void>;
}

export function openQueueFile(files: FileService, memberId: string): QueueFile {
  const file = openStateFile<{ version: number; queue: QueueState }>(
    files.documents,
    getMemberPaths(memberId).queue,
    { keptGenerationCount: KEPT_GENERATION_COUNT },
  );
  return {
    async readQueue() {
      const stored = await file.read();
      if (stored && stored.version !== QUEUE_VERSION) {
        throw new Error(
          `Queue version must be ${QUEUE_VERSION}, got ${stored.version}`,
        );
      }
      return stored?.queue ?? EMPTY_QUEUE;
    },
    async writeQueue(queue) {
      try {
        await file.write({ version: QUEUE_VERSION, queue });
      } catch (error) {
        throw await convertWriteError(files, error);
      }
    },
  };
}
