import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft, SyncQueueItem } from '../../types/queue';

/** Unsent work. It is irreplaceable: change it only through `commitQueue`. */
export interface QueueState {
  items: SyncQueueItem[];
  draftsByTaskId: Record<string, Draft>;
  /** Set while the camera is open, because Android may kill the app meanwhile. */
  capturingTaskId: string | null;
}

export const EMPTY_QUEUE: QueueState = {
  items: [],
  draftsByTaskId: {},
  capturingTaskId: null,
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState: EMPTY_QUEUE,
  reducers: {
    queueSaved: (_state, action: PayloadAction<QueueState>) => action.payload,
  },
});

export const { queueSaved } = queueSlice.actions;
