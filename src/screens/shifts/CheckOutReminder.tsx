import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectOpenCheckIn } from '../../redux/selectors/attendance';
import { selectOwnShifts } from '../../redux/selectors/schedules';
import { findReminderTimeMs } from './reminder-time';

const NOTIFICATION_ID = 'check-out-reminder';

/** Keeps one local notification scheduled for the end of the shift while the member is checked in. */
export function CheckOutReminder(): null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const checkIn = useStoreSelector(selectOpenCheckIn);
  const shifts = useStoreSelector(selectOwnShifts);
  const siteName = useRow('sites', checkIn?.siteId)?.name;
  const reminderMs = checkIn ? findReminderTimeMs(checkIn, shifts) : null;

  // There is no cleanup, because the reminder must outlive the app's process.
  useEffect(() => {
    if (reminderMs === null) {
      void notifications.cancelNotification(NOTIFICATION_ID);
    } else if (reminderMs > Date.now()) {
      const notification = {
        id: NOTIFICATION_ID,
        title: t('shifts.reminder.title'),
        body: t('shifts.reminder.body', { site: siteName }),
        channelName: t('shifts.reminder.channel'),
        link: 'siteattest://check-in',
      };
      void notifications.scheduleNotification(notification, reminderMs);
    }
  }, [notifications, reminderMs, siteName, t]);

  return null;
}
