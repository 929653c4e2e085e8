import { CodedError } from '../../utils/errors';
import type { FileService } from './files';

const LOW_SPACE_BYTES = 20 * 1024 * 1024;

/** iOS reports every failed write as ENOENT, so only the free space identifies a full disk. */
export async function convertWriteError(
  files: FileService,
  error: unknown,
): Promise<CodedError> {
  const isFull = (await files.getFreeBytes()) < LOW_SPACE_BYTES;
  return new CodedError(
    isFull ? 'disk_full' : 'storage_failed',
    String(error),
    true,
  );
}
