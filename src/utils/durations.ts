import type { TFunction } from 'i18next';
import { MINUTE_MS } from './dates';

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
