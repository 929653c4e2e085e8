import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server times of the newest rows that have been considered for a notification. */
export interface NotificationCursor {
  announcementSentAtMs: number;
  rejectionReviewedAtMs: number;
}

/** What the member has already been shown. */
export interface NoticesState {
  /** Null until the first pull of this sign-in. */
  notificationCursor: NotificationCursor | null;
  hasSeenNotificationPrimer: boolean;
  isSetupListHidden: boolean;
}

const initialState: NoticesState = {
  notificationCursor: null,
  hasSeenNotificationPrimer: false,
  isSetupListHidden: false,
};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    notificationCursorAdvanced: (
      state,
      action: PayloadAction<NotificationCursor>,
    ) => {
      state.notificationCursor = action.payload;
    },
    notificationPrimerSeen: state => {
      state.hasSeenNotificationPrimer = true;
    },
    setupListHidden: state => {
      state.isSetupListHidden = true;
    },
  },
});

export const {
  notificationCursorAdvanced,
  notificationPrimerSeen,
  setupListHidden,
} = noticesSlice.actions;
