import { createHash, randomUUID } from 'node:crypto';
import type {
  DownloadRequest,
  FileService,
  FileStore,
} from '../../src/services/files/files';

/** The bytes on a simulated phone. They outlive an app process. */
export interface MemoryDisk {
  files: Map<string, Buffer>;
  /** While true, a write leaves a truncated file and rejects. */
  isFull: boolean;
  /** The prefix of every URI. On iOS it changes with each app update. */
  container: string;
}

export type Downloader = (
  request: DownloadRequest,
) => Promise<{ status: number; content: Buffer }>;

export function createMemoryDisk(): MemoryDisk {
  return {
    files: new Map(),
    isFull: false,
    container: `file:///${randomUUID()}`,
  };
}

export function addTemporaryFile(disk: MemoryDisk, content: Buffer): string {
  const key = `/tmp/${randomUUID()}`;
  disk.files.set(key, content);
  return disk.container + key;
}

function createMemoryStore(
  disk: MemoryDisk,
  root: string,
  download: Downloader,
): FileStore {
  const getKey = (path: string) => `${root}/${path}`;
  const listKeysUnder = (path: string) =>
    [...disk.files.keys()].filter(key => key.startsWith(`${getKey(path)}/`));

  function readContent(key: string): Buffer {
    const content = disk.files.get(key);
    if (!content) {
      throw new Error(`ENOENT: ${key}`);
    }
    return content;
  }

  function writeContent(path: string, content: Buffer): void {
    disk.files.set(
      getKey(path),
      disk.isFull ? content.subarray(0, content.length / 2) : content,
    );
    if (disk.isFull) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  return {
    listFiles: async directory =>
      listKeysUnder(directory)
        .map((key, index) => ({
          name: key.slice(getKey(directory).length + 1),
          sizeBytes: readContent(key).length,
          modifiedAtMs: index,
        }))
        .filter(entry => !entry.name.includes('/')),
    hasFile: async path => disk.files.has(getKey(path)),
    readText: async path => readContent(getKey(path)).toString(),
    writeText: async (path, text) => writeContent(path, Buffer.from(text)),
    async deletePath(path) {
      [getKey(path), ...listKeysUnder(path)].forEach(key =>
        disk.files.delete(key),
      );
    },
    async importFile(sourceUri, path) {
      if (disk.files.has(getKey(path))) {
        throw new Error(`EEXIST: ${path}`);
      }
      const sourceKey = sourceUri.replace(disk.container, '');
      writeContent(path, readContent(sourceKey));
      disk.files.delete(sourceKey);
    },
    hashFile: async path =>
      createHash('sha256')
        .update(readContent(getKey(path)))
        .digest('hex'),
    getUri: async path => disk.container + getKey(path),
    createJpegUploadPart: async path =>
      new File([new Uint8Array(readContent(getKey(path)))], 'photo.jpg', {
        type: 'image/jpeg',
      }),
    async downloadFile(request) {
      const { status, content } = await download(request);
      if (status === 200) {
        writeContent(request.path, content);
      }
      return status;
    },
  };
}

export function createMemoryFiles(
  disk: MemoryDisk,
  download: Downloader,
): FileService {
  return {
    documents: createMemoryStore(disk, '/documents', download),
    cache: createMemoryStore(disk, '/cache', download),
    getFreeBytes: async () => (disk.isFull ? 0 : 2 ** 32),
  };
}
