import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid';
import pLimit from 'p-limit';
import type { DownloadRequest, FileService, FileStore } from './files';

const FILE_SCHEME = 'file://';
const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 100;

function resolvePath(root: string, path: string): string {
  // unlink is recursive, so an empty segment could delete a whole directory.
  if (path.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be relative with named segments, got "${path}"`);
  }
  return `${root}/${path}`;
}

function convertPathToUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

function createParentDirectory(absolutePath: string): Promise<void> {
  // A restored backup must not clone the sync queue onto a second phone.
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

async function moveToNewPath(source: string, target: string): Promise<void> {
  // moveFile overwrites an existing target on Android and fails on iOS.
  if (await exists(target)) {
    throw new Error(`target must not exist, got "${target}"`);
  }
  const { size: expectedSize } = await stat(source);
  await createParentDirectory(target);
  // Between volumes Android copies the file, which can leave a partial target.
  try {
    await moveFile(source, target);
    const { size } = await stat(target);
    if (size !== expectedSize) {
      throw new Error(`"${target}" has ${size} of ${expectedSize} bytes`);
    }
  } catch (error) {
    await deleteIfPresent(target);
    throw error;
  }
}

function downloadToPath(
  { url, headers, onProgress }: DownloadRequest,
  absolutePath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      // The shared iOS URL cache would keep a member's photos after sign-out.
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) {
          onProgress?.(Math.min(bytesWritten / contentLength, 1));
        }
      },
      // iOS leaves the promise pending when an interrupted download is resumable.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

function createFileStore(root: string): FileStore {
  // Replacing a file takes two steps, which two downloads must not interleave.
  const runSerially = pLimit(1);

  return {
    async listFiles(directory) {
      const absolutePath = directory ? resolvePath(root, directory) : root;
      if (!(await exists(absolutePath))) {
        return [];
      }
      const entries = await readDir(absolutePath);
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, size, mtime }) => ({
          name,
          sizeBytes: size,
          modifiedAtMs: mtime?.getTime() ?? 0,
        }));
    },

    hasFile: async path => exists(resolvePath(root, path)),

    readText: async path => readFile(resolvePath(root, path), 'utf8'),

    async writeText(path, text) {
      const absolutePath = resolvePath(root, path);
      await createParentDirectory(absolutePath);
      await writeFile(absolutePath, text, 'utf8');
    },

    deletePath: async path => deleteIfPresent(resolvePath(root, path)),

    importFile: async (sourceUri, path) =>
      moveToNewPath(convertUriToPath(sourceUri), resolvePath(root, path)),

    hashFile: async path => hash(resolvePath(root, path), 'sha256'),

    getUri: async path => convertPathToUri(resolvePath(root, path)),

    createJpegUploadPart: async path => ({
      uri: convertPathToUri(resolvePath(root, path)),
      name: path.slice(path.lastIndexOf('/') + 1),
      type: 'image/jpeg',
    }),

    async downloadFile(request) {
      const absolutePath = resolvePath(root, request.path);
      const partialPath = `${CachesDirectoryPath}/download-${nanoid()}`;
      try {
        const status = await downloadToPath(request, partialPath);
        if (status === 200) {
          await runSerially(async () => {
            await deleteIfPresent(absolutePath);
            await moveToNewPath(partialPath, absolutePath);
          });
        }
        return status;
      } finally {
        await deleteIfPresent(partialPath);
      }
    },
  };
}

export function createNativeFiles(): FileService {
  return {
    documents: createFileStore(`${DocumentDirectoryPath}/siteattest`),
    cache: createFileStore(`${CachesDirectoryPath}/siteattest`),
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
  };
}
