import { createSelector } from '@reduxjs/toolkit';
import type { SyncQueueItem } from '../../types/queue';
import type { Photo } from '../../types/rows';
import type { RootState } from '../store';

export function getItemPhotos({ operation }: SyncQueueItem): Photo[] {
  return operation.entity === 'submission' && operation.op === 'create'
    ? operation.payload.photos
    : [];
}

/** Another reviewer's decision is final, so sending this one again cannot succeed. */
export function canRetry({ lastError }: SyncQueueItem): boolean {
  return lastError !== null && lastError !== 'already_reviewed';
}

export function selectQueueItems(state: RootState): SyncQueueItem[] {
  return state.queue.items;
}

export function selectStoppedItemCount(state: RootState): number {
  return state.queue.items.filter(item => item.state !== 'waiting').length;
}

/** The task's newest submission that failed or was refused, and waits for Retry or Discard. */
export function selectStoppedSubmission(
  state: RootState,
  taskId: string,
): SyncQueueItem | undefined {
  return state.queue.items
    .filter(
      ({ operation, state: itemState }) =>
        itemState !== 'waiting' &&
        operation.entity === 'submission' &&
        operation.op === 'create' &&
        operation.payload.taskId === taskId,
    )
    .pop();
}

export function selectDraftCount(state: RootState): number {
  return Object.keys(state.queue.draftsByTaskId).length;
}

export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.isConnected || connection.pullError === 'network';
}

export function selectIsDeactivated(state: RootState): boolean {
  return state.connection.pullError === 'member_deactivated';
}

/** False until the first pull of this sign-in has completed. */
export function selectIsCacheLoaded(state: RootState): boolean {
  return state.cache.cursor !== '';
}

/** The photos of drafts and queued submissions. */
export const selectUnsentPhotoIds = createSelector(
  (state: RootState) => state.queue,
  ({ items, draftsByTaskId }) => {
    const draftPhotos = Object.values(draftsByTaskId).flatMap(
      draft => draft.photos,
    );
    return new Set(
      [...draftPhotos, ...items.flatMap(getItemPhotos)].map(photo => photo.id),
    );
  },
);
