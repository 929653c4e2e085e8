import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Persisted apart from the cache, so that an idle pull does not rewrite every row. */
export interface LastSyncState {
  syncedAtMs: number | null;
}

const initialState: LastSyncState = { syncedAtMs: null };

export const lastSyncSlice = createSlice({
  name: 'lastSync',
  initialState,
  reducers: {
    syncCompleted: (state, action: PayloadAction<number>) => {
      state.syncedAtMs = action.payload;
    },
  },
});

export const { syncCompleted } = lastSyncSlice.actions;
