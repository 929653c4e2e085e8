import type { TFunction } from 'i18next';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/layout/Divider';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { formatWorkPeriod } from '../../i18n/attendance';
import { selectTable } from '../../redux/selectors/tables';
import type { CheckIn, HistoryEntry } from '../../utils/attendance';
import { formatDateTime } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';

export interface CheckInHistoryProps {
  checkIn: CheckIn;
  timeZone: string;
}

interface HistoryEvent {
  title: string;
  time: string;
  detail?: string | false;
  reason?: string | null;
}

function listPhoneEvents(t: TFunction, checkIn: CheckIn): HistoryEvent[] {
  const { claimedInAt, claimedOutAt, distanceM, accuracyM, outDistanceM } =
    checkIn;
  const events: HistoryEvent[] = [];
  if (claimedInAt) {
    const detail =
      distanceM !== null &&
      t('attendance.detail.fix', {
        distance: formatDistance(t, distanceM),
        accuracy: formatDistance(t, accuracyM ?? 0),
      });
    events.push({
      title: t('attendance.detail.phoneIn'),
      time: claimedInAt,
      detail,
    });
  }
  if (claimedOutAt) {
    const detail =
      outDistanceM !== null &&
      t('attendance.detail.outFix', {
        distance: formatDistance(t, outDistanceM),
      });
    events.push({
      title: t('attendance.detail.phoneOut'),
      time: claimedOutAt,
      detail,
    });
  }
  return events;
}

function describeChange(
  t: TFunction,
  entry: HistoryEntry,
  timeZone: string,
): string {
  const period = formatWorkPeriod(t, entry, timeZone);
  if (!entry.previousInAt || entry.kind === 'confirmation') {
    return period;
  }
  if (!entry.previousOutAt) {
    return t('attendance.detail.wasOpen', { period });
  }
  const previous = formatWorkPeriod(
    t,
    { inAt: entry.previousInAt, outAt: entry.previousOutAt },
    timeZone,
  );
  return t('attendance.detail.wasPeriod', { period, previous });
}

export function CheckInHistory({
  checkIn,
  timeZone,
}: CheckInHistoryProps): JSX.Element {
  const { t } = useTranslation();
  const members = useStoreSelector(state => selectTable(state, 'members'));
  const events: HistoryEvent[] = [
    ...listPhoneEvents(t, checkIn),
    ...checkIn.history.map(entry => ({
      title: t(`attendance.detail.kinds.${entry.kind}`, {
        name: members[entry.authorId]?.name,
      }),
      time: entry.changedAt,
      detail: describeChange(t, entry, timeZone),
      reason: entry.reason,
    })),
  ];

  return (
    <Card>
      <Stack gap="md">
        {events.map(({ title, time, detail, reason }, index) => (
          <Stack key={`${title}${time}`} gap="md">
            {index > 0 && <Divider />}
            <Stack>
              <Typography variant="footnote" color="textSecondary">
                {formatDateTime(time, timeZone)}
              </Typography>
              <Typography variant="bodyStrong">{title}</Typography>
              {detail && (
                <Typography variant="caption" color="textSecondary">
                  {detail}
                </Typography>
              )}
              {reason && (
                <Typography variant="paragraph">
                  {t('attendance.detail.reason', { reason })}
                </Typography>
              )}
            </Stack>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
