import pLimit from 'p-limit';
import {
  getMemberPaths,
  getUnsentPhotoPath,
} from '../services/files/member-paths';
import { sortBy } from '../utils/collections';
import { createNetworkError } from '../services/api/http-errors';
import { canSend, type SyncContext } from './context';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_CONCURRENT_DOWNLOADS = 4;

export type PhotoSize = 'thumbnail' | 'full';

export interface PhotoCache {
  /** Returns a local URI, downloading the photo first if the phone does not hold it. */
  loadPhoto(photoId: string, size: PhotoSize): Promise<string>;
  /** Moves an uploaded photo out of the queue's files, so that it still shows offline. */
  adoptSentPhoto(photoId: string): Promise<void>;
  /** Deletes the oldest files above `MAX_CACHE_BYTES`. */
  trimFiles(): Promise<void>;
}

export function createPhotoCache(context: SyncContext): PhotoCache {
  const { services, memberId } = context;
  const { documents, cache } = services.files;
  const directory = `${getMemberPaths(memberId).downloads}/photos`;
  const getPath = (photoId: string, size: PhotoSize) =>
    `${directory}/${photoId}.${size}.jpg`;
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const activeDownloads = new Map<string, Promise<void>>();

  async function fetchPhoto(photoId: string, size: PhotoSize): Promise<void> {
    if (!canSend(context)) {
      throw createNetworkError(`Photo ${photoId} is not on this phone`);
    }
    const request = { path: { photo_id: photoId }, query: { size } };
    await services.api.downloadFile('/photos/{photo_id}', request, {
      store: cache,
      path: getPath(photoId, size),
    });
  }

  function downloadOnce(photoId: string, size: PhotoSize): Promise<void> {
    const path = getPath(photoId, size);
    const download =
      activeDownloads.get(path) ??
      limitDownloads(fetchPhoto, photoId, size).finally(() =>
        activeDownloads.delete(path),
      );
    activeDownloads.set(path, download);
    return download;
  }

  return {
    async loadPhoto(photoId, size) {
      const unsentPath = getUnsentPhotoPath(memberId, photoId);
      if (await documents.hasFile(unsentPath)) {
        return documents.getUri(unsentPath);
      }
      for (const path of [getPath(photoId, size), getPath(photoId, 'full')]) {
        if (await cache.hasFile(path)) {
          return cache.getUri(path);
        }
      }
      await downloadOnce(photoId, size);
      return cache.getUri(getPath(photoId, size));
    },
    async adoptSentPhoto(photoId) {
      const unsentPath = getUnsentPhotoPath(memberId, photoId);
      if (
        (await documents.hasFile(unsentPath)) &&
        !(await cache.hasFile(getPath(photoId, 'full')))
      ) {
        await cache.importFile(
          await documents.getUri(unsentPath),
          getPath(photoId, 'full'),
        );
      }
      await documents.deletePath(unsentPath);
    },
    async trimFiles() {
      let totalBytes = 0;
      for (const file of sortBy(
        await cache.listFiles(directory),
        entry => -entry.modifiedAtMs,
      )) {
        totalBytes += file.sizeBytes;
        if (totalBytes > MAX_CACHE_BYTES) {
          await cache.deletePath(`${directory}/${file.name}`);
        }
      }
    },
  };
}
