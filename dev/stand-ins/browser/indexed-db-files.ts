import * as idb from 'idb-keyval';
import type {
  DownloadRequest,
  FileService,
  FileStore,
} from '../../../src/services/files/files';

interface StoredFile {
  bytes: ArrayBuffer;
  modifiedAtMs: number;
}

const MIME_TYPES: Record<string, string> = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
};

/** Returns the file name that `getUri` puts in the fragment of `uri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

function getDirectoryRange(directory: string): IDBKeyRange {
  const prefix = directory === '' ? '' : `${directory}/`;
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

function createFileStore(
  databaseName: string,
  fetchUrl: typeof fetch,
): FileStore {
  const database = idb.createStore(databaseName, 'files');
  const urisByPath = new Map<string, string>();

  function listPaths(directory: string): Promise<string[]> {
    return database('readonly', store =>
      idb.promisifyRequest(store.getAllKeys(getDirectoryRange(directory))),
    ).then(keys => keys.map(String));
  }

  async function readFile(path: string): Promise<StoredFile> {
    const file = await idb.get<StoredFile>(path, database);
    if (!file) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return file;
  }

  async function readBlob(path: string): Promise<Blob> {
    const { bytes } = await readFile(path);
    const type = MIME_TYPES[path.split('.').at(-1) ?? ''];
    return new Blob([bytes], { type });
  }

  async function writeFile(path: string, body: Response): Promise<void> {
    const bytes = await body.arrayBuffer();
    await idb.set(path, { bytes, modifiedAtMs: Date.now() }, database);
    urisByPath.delete(path);
  }

  async function downloadFile(request: DownloadRequest): Promise<number> {
    const response = await fetchUrl(request.url, { headers: request.headers });
    if (response.status === 200) {
      await writeFile(request.path, response);
      request.onProgress?.(1);
    }
    return response.status;
  }

  return {
    async listFiles(directory) {
      const nameOffset = directory === '' ? 0 : directory.length + 1;
      const paths = (await listPaths(directory)).filter(
        path => !path.includes('/', nameOffset),
      );
      const files = await idb.getMany<StoredFile>(paths, database);
      return paths.flatMap((path, index) => {
        const file = files[index];
        return file
          ? {
              name: path.slice(nameOffset),
              sizeBytes: file.bytes.byteLength,
              modifiedAtMs: file.modifiedAtMs,
            }
          : [];
      });
    },
    hasFile: async path => (await idb.get(path, database)) !== undefined,
    readText: async path =>
      new TextDecoder().decode((await readFile(path)).bytes),
    writeText: (path, text) => writeFile(path, new Response(text)),
    async deletePath(path) {
      const paths = [path, ...(await listPaths(path))];
      await idb.delMany(paths, database);
      paths.forEach(deletedPath => urisByPath.delete(deletedPath));
    },
    importFile: async (sourceUri, path) =>
      writeFile(path, await fetch(sourceUri)),
    async hashFile(path) {
      const { bytes } = await readFile(path);
      const digest = await crypto.subtle.digest('SHA-256', bytes);
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    async getUri(path) {
      const fileName = encodeURIComponent(path.split('/').at(-1) ?? '');
      const uri =
        urisByPath.get(path) ??
        `${URL.createObjectURL(await readBlob(path))}#${fileName}`;
      urisByPath.set(path, uri);
      return uri;
    },
    createJpegUploadPart: async path =>
      new File([await readBlob(path)], 'photo.jpg', { type: 'image/jpeg' }),
    downloadFile,
  };
}

export function createIndexedDbFiles(
  deviceId: string,
  fetchUrl: typeof fetch,
): FileService {
  return {
    documents: createFileStore(`${deviceId}-documents`, fetchUrl),
    cache: createFileStore(`${deviceId}-cache`, fetchUrl),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
