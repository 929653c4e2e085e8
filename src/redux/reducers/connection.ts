import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../types/queue';

export interface ConnectionState {
  /** Whether the device has any network. */
  isConnected: boolean;
  /** Why the last pull failed, or null if it succeeded. */
  pullError: ErrorCode | null;
  upload: { itemId: string; fraction: number } | null;
}

const initialState: ConnectionState = {
  isConnected: true,
  pullError: null,
  upload: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (
      state,
      action: PayloadAction<Partial<ConnectionState>>,
    ) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
