import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_SHOWN_ID_COUNT = 1000;

/** The server times of the newest rows that have been considered for a notification. */
export interface NotificationCursor {
  announcementSentAtMs: number;
  rejectionReviewedAtMs: number;
}

/** What the member has already been shown. */
export interface NoticesState {
  /** Null until the first pull of this sign-in. */
  notificationCursor: NotificationCursor | null;
  /** For `useNotifyOnce`, oldest first. */
  shownNotificationIds: string[];
  hasSeenNotificationPrimer: boolean;
  isSetupListHidden: boolean;
}

const initialState: NoticesState = {
  notificationCursor: null,
  shownNotificationIds: [],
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
    notificationsShown: (state, action: PayloadAction<string[]>) => {
      state.shownNotificationIds = [
        ...state.shownNotificationIds,
        ...action.payload,
      ].slice(-MAX_SHOWN_ID_COUNT);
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
  notificationsShown,
  notificationPrimerSeen,
  setupListHidden,
} = noticesSlice.actions;
