import { connectionChanged } from '../redux/reducers/connection';
import { getItemPhotos } from '../redux/selectors/sync';
import { updateItems } from '../redux/thunks/queue';
import { createNetworkError } from '../services/api/http-errors';
import { getUnsentPhotoPath } from '../services/files/member-paths';
import type { SyncQueueItem } from '../types/queue';
import type { Photo } from '../types/rows';
import { CodedError, toCodedError } from '../utils/errors';
import { canSend, type SyncContext } from './context';
import { recordFailure } from './failures';
import { isDue, recordSuccessfulAttempt } from './retry-schedule';

interface Upload {
  item: SyncQueueItem;
  photo: Photo;
}

export function findDueUpload(
  items: SyncQueueItem[],
  nowMs: number,
): Upload | undefined {
  for (const item of items) {
    const photo = getItemPhotos(item).find(({ id }) =>
      item.pendingPhotoIds.includes(id),
    );
    if (photo && item.isPushed && isDue(item, nowMs)) {
      return { item, photo };
    }
  }
  return undefined;
}

async function sendPhoto(
  context: SyncContext,
  { item, photo }: Upload,
): Promise<void> {
  const { services, store, memberId, signal } = context;
  const { documents } = services.files;
  const path = getUnsentPhotoPath(memberId, photo.id);
  // React Native reports a missing file as a network error, which would retry forever.
  if (!(await documents.hasFile(path))) {
    throw new CodedError('photo_missing', `No file for photo ${photo.id}`);
  }
  const sha256 = await documents.hashFile(path);
  const form = new FormData();
  form.append('id', photo.id);
  form.append('submissionId', item.operation.entityId);
  form.append('takenAt', photo.takenAt);
  form.append('sha256', sha256);
  form.append('file', (await documents.createJpegUploadPart(path)) as Blob);

  const photoCount = getItemPhotos(item).length;
  const sentCount = photoCount - item.pendingPhotoIds.length;
  function reportProgress(photoFraction: number): void {
    const fraction = (sentCount + photoFraction) / photoCount;
    store.dispatch(
      connectionChanged({ upload: { itemId: item.operation.id, fraction } }),
    );
  }

  reportProgress(0);
  const receipt = await services.api.uploadPhoto(form, {
    signal,
    onProgress: reportProgress,
  });
  if (receipt.sha256 !== sha256) {
    throw createNetworkError(
      `The receipt of photo ${photo.id} does not confirm its checksum`,
    );
  }
}

export async function uploadDuePhotos(context: SyncContext): Promise<void> {
  const { store } = context;
  while (canSend(context)) {
    const upload = findDueUpload(store.getState().queue.items, Date.now());
    if (!upload) {
      return;
    }
    const error = await sendPhoto(context, upload).catch(toCodedError);
    store.dispatch(connectionChanged({ upload: null }));
    if (error) {
      await recordFailure(context, [upload.item], error);
      continue;
    }
    await store.dispatch(
      updateItems(
        item => item.operation.id === upload.item.operation.id,
        item => {
          item.pendingPhotoIds = item.pendingPhotoIds.filter(
            id => id !== upload.photo.id,
          );
          recordSuccessfulAttempt(item);
        },
      ),
    );
  }
}
