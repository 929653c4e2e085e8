import { useEffect } from 'react';
import { notificationsShown } from '../redux/reducers/notices';
import type { LocalNotification } from '../services/notifications/notifications';
import { useMemberRuntime, useServices } from './contexts';

/** Shows each of `candidates` whose id has not been shown during this sign-in. */
export function useNotifyOnce(candidates: LocalNotification[]): void {
  const { notifications, crashReports } = useServices();
  const { store } = useMemberRuntime();

  useEffect(() => {
    const shownIds = new Set(store.getState().notices.shownNotificationIds);
    const newNotifications = candidates.filter(({ id }) => !shownIds.has(id));
    if (newNotifications.length > 0) {
      store.dispatch(notificationsShown(newNotifications.map(({ id }) => id)));
      store.saveCache().catch(crashReports.recordError);
      newNotifications.forEach(notification =>
        notifications.showNotification(notification),
      );
    }
  }, [candidates, store, notifications, crashReports]);
}
