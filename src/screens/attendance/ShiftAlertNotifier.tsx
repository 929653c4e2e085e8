import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { useNotifyOnce } from '../../hooks/useNotifyOnce';
import { useNow } from '../../hooks/useNow';
import { describeLastSync } from '../../i18n/attendance';
import { selectMemberId } from '../../redux/selectors/identity';
import { selectRows, selectTable } from '../../redux/selectors/tables';
import { formatTime, HOUR_MS } from '../../utils/dates';

/** An older alert is no longer something to act on. */
const MAX_ALERT_AGE_MS = 12 * HOUR_MS;

export function ShiftAlertNotifier(): null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const memberId = useStoreSelector(selectMemberId);
  const alerts = useStoreSelector(state => selectRows(state, 'shiftAlerts'));
  const members = useStoreSelector(state => selectTable(state, 'members'));
  const sites = useStoreSelector(state => selectTable(state, 'sites'));

  const notifications = useMemo(
    () =>
      alerts.flatMap(alert => {
        const site = sites[alert.siteId];
        const isCurrent =
          !alert.resolvedAt &&
          Date.parse(alert.startsAt) > nowMs - MAX_ALERT_AGE_MS;
        if (!site || !isCurrent || alert.memberId === memberId) {
          return [];
        }
        return {
          id: alert.id,
          title: t('attendance.absence.notificationTitle', {
            name: members[alert.memberId]?.name,
          }),
          body: t('attendance.absence.notificationBody', {
            site: site.name,
            time: formatTime(alert.startsAt, site.timeZone),
            lastSync: describeLastSync(t, alert, site.timeZone),
          }),
          link: `siteattest://sites/${site.id}`,
          channelName: t('announcements.notifications.channel'),
        };
      }),
    [alerts, members, sites, memberId, nowMs, t],
  );
  useNotifyOnce(notifications);
  return null;
}
