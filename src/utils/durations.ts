import type { TFunction } from 'i18next';
import { HOUR_MS, MINUTE_MS } from './dates';

/** "6 h 12 m" */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('attendance.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('attendance.duration.hours', { hours })
    : t('attendance.duration.hoursAndMinutes', { hours, minutes });
}

/** "128.63", as payroll takes it. */
export function formatDecimalHours(t: TFunction, durationMs: number): string {
  return t('attendance.duration.decimalHours', {
    value: Math.round((durationMs / HOUR_MS) * 100) / 100,
  });
}
