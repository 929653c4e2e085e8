import { selectRows } from '../redux/selectors/tables';
import { sortBy } from '../utils/collections';
import { canSend, type SyncContext } from './context';
import type { PhotoCache } from './photo-cache';

// Bounds the mobile data that a long review queue uses before anyone opens it.
const MAX_PREFETCHED_SUBMISSIONS = 50;

/** Returns a function that downloads the photos awaiting review, so that review works offline. */
export function createPhotoPrefetcher(
  context: SyncContext,
  photoCache: PhotoCache,
): () => Promise<void> {
  const loadedPhotoIds = new Set<string>();

  return async function prefetchPhotos() {
    const pendingSubmissions = selectRows(
      context.store.getState(),
      'submissions',
    ).filter(
      row =>
        row.status === 'pending' &&
        row.isComplete &&
        row.memberId !== context.memberId,
    );
    const photos = sortBy(pendingSubmissions, row => Date.parse(row.capturedAt))
      .slice(0, MAX_PREFETCHED_SUBMISSIONS)
      .flatMap(row => row.photos)
      .filter(photo => !loadedPhotoIds.has(photo.id));
    for (const { id } of photos) {
      if (canSend(context)) {
        // A failed download is tried again after the next pull.
        await photoCache.loadPhoto(id, 'full').then(
          () => loadedPhotoIds.add(id),
          () => {},
        );
      }
    }
    if (photos.length > 0) {
      await photoCache.trimFiles();
    }
  };
}
