import type { TFunction } from 'i18next';
import type { Shift } from '../../types/schedules';
import { formatTime } from '../../utils/dates';

/** "22:00 – 06:00" */
export function formatShiftPeriod(
  t: TFunction,
  shift: Shift,
  timeZone: string,
): string {
  return t('shifts.period', {
    start: formatTime(shift.startsAt, timeZone),
    end: formatTime(shift.endsAt, timeZone),
  });
}
