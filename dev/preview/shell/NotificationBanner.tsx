import { useEffect, useState, type JSX } from 'react';
import type { LocalNotification } from '../../../src/services/notifications/notifications';
import iconUrl from '../icon.svg';
import type { PhoneHandle } from '../phone-handle';

export interface NotificationBannerProps {
  phone: PhoneHandle;
}

export function NotificationBanner({
  phone,
}: NotificationBannerProps): JSX.Element | null {
  const [notification, setNotification] = useState<LocalNotification>();

  useEffect(
    () =>
      phone.notificationTray.subscribe(({ shown }, previousTray) => {
        const latest = shown.at(-1);
        if (latest && !previousTray.shown.includes(latest)) {
          setNotification(latest);
        }
      }),
    [phone],
  );

  if (!notification) {
    return null;
  }
  return (
    <button
      key={notification.id}
      className="notification"
      onAnimationEnd={() => setNotification(undefined)}
      onClick={() => {
        setNotification(undefined);
        phone.openLink(notification.link);
      }}
    >
      <img src={iconUrl} alt="" width={38} />
      <span>
        <strong>{notification.title}</strong>
        <small>{notification.body}</small>
      </span>
    </button>
  );
}
