/**
 * Shows one notification per announcement and per rejection of the member's work.
 * It reads the cache after each pull, so a missed push message loses nothing.
 */
import { i18n } from '../i18n/i18n';
import {
  notificationCursorAdvanced,
  type NotificationCursor,
} from '../redux/reducers/notices';
import {
  selectIsUnread,
  type Announcement,
} from '../redux/selectors/announcements';
import { selectMemberId } from '../redux/selectors/identity';
import type { RootState } from '../redux/store';
import type { LocalNotification } from '../services/notifications/notifications';
import type { Services } from '../services/services';
import type { Submission } from '../types/rows';
import { sortBy } from '../utils/collections';
import { DAY_MS } from '../utils/dates';
import type { MemberRuntime } from './member-runtime';

/** Evidence history can add an old rejection to the cache at any time. */
const MAX_REJECTION_AGE_MS = 7 * DAY_MS;

const INITIAL_CURSOR: NotificationCursor = {
  announcementSentAtMs: 0,
  rejectionReviewedAtMs: 0,
};

const getSentAtMs = ({ sentAt }: Announcement) => Date.parse(sentAt);
const getReviewedAtMs = ({ reviewedAt }: Submission) =>
  Date.parse(reviewedAt ?? '');

// Both lists read the cache without the queue, whose rows carry the phone's time.
function listNewAnnouncements(
  state: RootState,
  cursor: NotificationCursor,
): Announcement[] {
  const announcements = Object.values(state.cache.tables.announcements ?? {});
  return sortBy(
    announcements.filter(row => getSentAtMs(row) > cursor.announcementSentAtMs),
    getSentAtMs,
  );
}

function listNewRejections(
  state: RootState,
  cursor: NotificationCursor,
): Submission[] {
  const memberId = selectMemberId(state);
  const startMs = Math.max(
    cursor.rejectionReviewedAtMs,
    Date.now() - MAX_REJECTION_AGE_MS,
  );
  return Object.values(state.cache.tables.submissions ?? {}).filter(
    row =>
      row.memberId === memberId &&
      row.status === 'rejected' &&
      getReviewedAtMs(row) > startMs,
  );
}

export function getAnnouncementNotificationId(announcementId: string): string {
  return `announcement-${announcementId}`;
}

function buildAnnouncementNotifications(
  state: RootState,
  announcement: Announcement,
): LocalNotification[] {
  const { id, authorId, title, body } = announcement;
  const isOwn = authorId === selectMemberId(state);
  if (!isOwn && !selectIsUnread(state, announcement)) {
    return [];
  }
  // For the author, who may have written it offline, it confirms the delivery.
  const text = isOwn
    ? { title: i18n.t('announcements.notifications.sent'), body: title }
    : { title, body };
  return [
    {
      ...text,
      id: getAnnouncementNotificationId(id),
      link: `siteattest://announcements/${id}`,
      channelName: i18n.t('announcements.notifications.channel'),
    },
  ];
}

function buildRejectionNotification(submission: Submission): LocalNotification {
  return {
    id: `rejection-${submission.id}`,
    title: i18n.t('announcements.notifications.rejected', {
      title: submission.taskTitle,
    }),
    body: submission.rejectReason ?? '',
    link: `siteattest://tasks/${submission.taskId}`,
    channelName: i18n.t('announcements.notifications.channel'),
  };
}

/** Returns the function that stops it. */
export function startNotifier(
  { push, notifications, crashReports }: Services,
  { store, engine }: MemberRuntime,
): () => void {
  async function showNewNotifications(): Promise<void> {
    const state = store.getState();
    const savedCursor = state.notices.notificationCursor;
    const cursor = savedCursor ?? INITIAL_CURSOR;
    const announcements = listNewAnnouncements(state, cursor);
    const rejections = listNewRejections(state, cursor);
    if (savedCursor && announcements.length + rejections.length === 0) {
      return;
    }
    store.dispatch(
      notificationCursorAdvanced({
        announcementSentAtMs: Math.max(
          cursor.announcementSentAtMs,
          ...announcements.map(getSentAtMs),
        ),
        rejectionReviewedAtMs: Math.max(
          cursor.rejectionReviewedAtMs,
          ...rejections.map(getReviewedAtMs),
        ),
      }),
    );
    // The cursor reaches the disk first, so that a restart repeats nothing.
    await store.saveCache().catch(crashReports.recordError);
    // The rows of the first pull are history.
    if (savedCursor) {
      const newNotifications = [
        ...announcements.flatMap(row =>
          buildAnnouncementNotifications(state, row),
        ),
        ...rejections.map(buildRejectionNotification),
      ];
      for (const notification of newNotifications) {
        await notifications.showNotification(notification);
      }
    }
  }

  const initialSyncedAtMs = store.getState().lastSync.syncedAtMs;
  let isRegistered = false;
  let knownCursor = '';

  function handleStoreChange(): void {
    const {
      cache: { cursor },
      lastSync,
    } = store.getState();
    // Registration needs a connection and a valid access token, which a pull proves.
    if (!isRegistered && lastSync.syncedAtMs !== initialSyncedAtMs) {
      isRegistered = true;
      push.registerDevice().catch(crashReports.recordError);
    }
    // Only a completed pull moves the cursor, and only then are no earlier rows missing.
    if (cursor !== '' && cursor !== knownCursor) {
      knownCursor = cursor;
      showNewNotifications().catch(crashReports.recordError);
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(handleStoreChange),
    push.onMessage(engine.syncNow),
  ];
  handleStoreChange();
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
