import type { CaptureResult } from '../../services/camera/camera';
import { getUnsentPhotoPath } from '../../services/files/member-paths';
import { convertWriteError } from '../../services/files/storage-errors';
import type { LocationFix } from '../../services/location/location';
import type { Draft } from '../../types/queue';
import type { Task } from '../../types/rows';
import { toIsoString } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { countMissingPhotos } from '../../utils/task-status';
import { removeInvalidCharacters } from '../../utils/text';
import type { Thunk } from '../store';
import { buildQueueItem, commitQueue, deleteUnsentPhoto } from './queue';

function updateDraft(task: Task, recipe: (draft: Draft) => void): Thunk {
  return commitQueue(({ draftsByTaskId }) => {
    const draft = draftsByTaskId[task.id] ?? { task, note: '', photos: [] };
    recipe(draft);
    if (draft.note.trim() || draft.photos.length > 0) {
      draftsByTaskId[task.id] = draft;
    } else {
      delete draftsByTaskId[task.id];
    }
  });
}

export function setCapturingTask(taskId: string | null): Thunk {
  return commitQueue(queue => (queue.capturingTaskId = taskId));
}

export function saveDraftNote(task: Task, note: string): Thunk {
  return updateDraft(task, draft => (draft.note = note));
}

export function captureDraftPhoto(task: Task): Thunk<CaptureResult['status']> {
  return async (
    dispatch,
    _getState,
    { services: { camera, files }, memberId },
  ) => {
    await dispatch(setCapturingTask(task.id));
    try {
      const result = await camera.capturePhoto();
      if (result.status === 'captured') {
        const { uri, width, height } = result;
        const photo = {
          id: createId(),
          takenAt: toIsoString(Date.now()),
          width,
          height,
        };
        await files.documents
          .importFile(uri, getUnsentPhotoPath(memberId, photo.id))
          .catch(async error => {
            throw await convertWriteError(files, error);
          });
        await dispatch(updateDraft(task, draft => draft.photos.push(photo)));
      }
      return result.status;
    } finally {
      await camera.deleteTemporaryFiles();
      await dispatch(setCapturingTask(null));
    }
  };
}

export function removeDraftPhoto(task: Task, photoId: string): Thunk {
  return async dispatch => {
    await dispatch(
      updateDraft(
        task,
        draft =>
          (draft.photos = draft.photos.filter(({ id }) => id !== photoId)),
      ),
    );
    await dispatch(deleteUnsentPhoto(photoId));
  };
}

/** Turns the draft into a queue item in one write, so a crash leaves exactly one of them. */
export function submitDraft(
  task: Task,
  note: string,
  fix: LocationFix | null,
  capturedAt = toIsoString(Date.now()),
): Thunk {
  return commitQueue(queue => {
    const photos = queue.draftsByTaskId[task.id]?.photos ?? [];
    if (countMissingPhotos(task, photos.length) > 0) {
      throw new Error(
        `photos must hold ${task.photosRequired} photos, got ${photos.length}`,
      );
    }
    const payload = {
      taskId: task.id,
      note: removeInvalidCharacters(note).trim(),
      capturedAt,
      fix,
      photos,
    };
    const input = {
      entity: 'submission',
      op: 'create',
      entityId: createId(),
      payload,
    } as const;
    queue.items.push(buildQueueItem(input, { subject: task.title }));
    delete queue.draftsByTaskId[task.id];
  });
}
