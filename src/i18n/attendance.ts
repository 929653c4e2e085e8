import type { TFunction } from 'i18next';
import type { Shift } from '../types/schedules';
import type { CheckIn, CheckInFlag, ShiftAlert } from '../utils/attendance';
import { formatDateTime, formatShortDate, formatTime } from '../utils/dates';
import { formatDistance } from '../utils/distance';

/** "21:00 – 23:00", or "Since 21:00" while open. */
export function formatWorkPeriod(
  t: TFunction,
  { inAt, outAt }: Pick<CheckIn, 'inAt' | 'outAt'>,
  timeZone: string,
): string {
  const start = formatTime(inAt, timeZone);
  return outAt
    ? t('shifts.period', { start, end: formatTime(outAt, timeZone) })
    : t('attendance.since', { time: start });
}

export function formatShiftPeriod(
  t: TFunction,
  { startsAt, endsAt }: Shift,
  timeZone: string,
): string {
  return formatWorkPeriod(t, { inAt: startsAt, outAt: endsAt }, timeZone);
}

export function describeFlag(
  t: TFunction,
  flag: CheckInFlag,
  checkIn: CheckIn,
): string {
  return t(`attendance.flags.${flag}`, {
    distance: formatDistance(t, checkIn.distanceM ?? 0),
  });
}

export function describeOutFlags(t: TFunction, checkIn: CheckIn): string[] {
  const distance = formatDistance(t, checkIn.outDistanceM ?? 0);
  return checkIn.outFlags.map(flag =>
    t(`attendance.outFlags.${flag}`, { distance }),
  );
}

export function describeLastSync(
  t: TFunction,
  { phoneSyncedAt, startsAt }: ShiftAlert,
  timeZone: string,
): string {
  if (!phoneSyncedAt) {
    return t('attendance.absence.noSync');
  }
  const isSameDay =
    formatShortDate(phoneSyncedAt, timeZone) ===
    formatShortDate(startsAt, timeZone);
  const time = (isSameDay ? formatTime : formatDateTime)(
    phoneSyncedAt,
    timeZone,
  );
  return t('attendance.absence.lastSync', { time });
}
