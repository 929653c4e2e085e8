import type {
  LocalNotification,
  NotificationsService,
} from '../../src/services/notifications/notifications';
import { createObservable, type Observable } from './observable';

export interface NotificationTray {
  /** Oldest first. */
  shown: LocalNotification[];
  scheduled: (LocalNotification & { atMs: number })[];
}

export interface RecordingNotifications extends NotificationsService {
  tray: Observable<NotificationTray>;
  /** Simulates a tap on a notification that carries `link`. */
  pressLink(link: string): void;
  /** Shows the scheduled notifications whose `atMs` is not after `nowMs`. */
  showDueNotifications(nowMs: number): void;
}

export function createRecordingNotifications(): RecordingNotifications {
  const tray = createObservable<NotificationTray>({ shown: [], scheduled: [] });
  const pressListeners = new Set<(link: string) => void>();

  function getTrayWithout(id: string): NotificationTray {
    const { shown, scheduled } = tray.getState();
    return {
      shown: shown.filter(notification => notification.id !== id),
      scheduled: scheduled.filter(notification => notification.id !== id),
    };
  }

  function addShownNotification(notification: LocalNotification): void {
    const { shown, scheduled } = getTrayWithout(notification.id);
    tray.update({ shown: [...shown, notification], scheduled });
  }

  return {
    tray,
    showNotification: async notification => addShownNotification(notification),
    async scheduleNotification(notification, atMs) {
      const { scheduled } = getTrayWithout(notification.id);
      tray.update({ scheduled: [...scheduled, { ...notification, atMs }] });
    },
    cancelNotification: async id => tray.update(getTrayWithout(id)),
    cancelAllNotifications: async () =>
      tray.update({ shown: [], scheduled: [] }),
    onPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
    pressLink: link => pressListeners.forEach(listener => listener(link)),
    showDueNotifications(nowMs) {
      tray
        .getState()
        .scheduled.filter(({ atMs }) => atMs <= nowMs)
        .forEach(addShownNotification);
    },
  };
}
