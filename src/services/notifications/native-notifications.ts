import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { CrashReportsService } from '../crash-reports/crash-reports';
import type { LocalNotification, NotificationsService } from './notifications';

const CHANNEL_ID = 'default';
const DUPLICATE_PRESS_WINDOW_MS = 5_000;

async function prepareNotification({
  id,
  title,
  body,
  link,
  channelName,
}: LocalNotification): Promise<Notification> {
  // Repeating this call only renames the channel; its importance is final.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: { link },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Android renders notification text as HTML; iOS shows it verbatim. */
function formatText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Call at module level, where notifee requires its background handler. */
export function createNativeNotifications(
  crashReports: CrashReportsService,
): NotificationsService {
  const listeners = new Set<(link: string) => void>();
  let undeliveredLink: string | null = null;
  let lastPress: { id?: string; atMs: number } | null = null;
  let hasReadInitialPress = false;

  async function runSafely(action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch (error) {
      crashReports.recordError(error);
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const link = notification?.data?.link;
    // A launching tap can arrive both as an event and as the initial notification.
    const isDuplicate =
      lastPress !== null &&
      lastPress.id === notification?.id &&
      Date.now() - lastPress.atMs < DUPLICATE_PRESS_WINDOW_MS;
    if (typeof link !== 'string' || isDuplicate) {
      return;
    }
    lastPress = { id: notification?.id, atMs: Date.now() };
    undeliveredLink = listeners.size === 0 ? link : null;
    listeners.forEach(listener => listener(link));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function readInitialPress(): Promise<void> {
    const initialPress = await notifee.getInitialNotification();
    // An earlier press event has already reported or superseded this tap.
    if (lastPress === null) {
      handlePress(initialPress?.notification);
    }
  }

  void runSafely(async () => {
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
  });

  return {
    showNotification: notification =>
      runSafely(async () =>
        notifee.displayNotification(await prepareNotification(notification)),
      ),

    scheduleNotification: (notification, atMs) =>
      runSafely(async () => {
        // notifee throws for a past timestamp.
        if (atMs <= Date.now()) {
          return;
        }
        // Without `alarmManager`, Android needs no exact-alarm permission.
        await notifee.createTriggerNotification(
          await prepareNotification(notification),
          { type: TriggerType.TIMESTAMP, timestamp: atMs },
        );
      }),

    cancelNotification: id => runSafely(() => notifee.cancelNotification(id)),

    cancelAllNotifications: () =>
      runSafely(() => notifee.cancelAllNotifications()),

    onPress(listener) {
      listeners.add(listener);
      if (undeliveredLink !== null) {
        const link = undeliveredLink;
        undeliveredLink = null;
        listener(link);
      }
      if (!hasReadInitialPress) {
        hasReadInitialPress = true;
        void runSafely(readInitialPress);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
