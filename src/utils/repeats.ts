import type { TFunction } from 'i18next';
import { moment } from './dates';
import { capitalize } from './text';

export const REPEATS = ['none', 'daily', 'weekdays', 'weekly'] as const;
export type Repeat = (typeof REPEATS)[number];

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function isSameWeekdays(
  a: readonly number[],
  b: readonly number[],
): boolean {
  return a.length === b.length && a.every(weekday => b.includes(weekday));
}

export function getRepeat(
  weekdays: readonly number[],
): Exclude<Repeat, 'none'> {
  if (isSameWeekdays(weekdays, EVERY_WEEKDAY)) {
    return 'daily';
  }
  return isSameWeekdays(weekdays, MONDAY_TO_FRIDAY) ? 'weekdays' : 'weekly';
}

/** Returns the ISO weekdays on which `repeat` occurs. Only `weekly` uses `chosenWeekdays`. */
export function listRepeatWeekdays(
  repeat: Repeat,
  chosenWeekdays: readonly number[],
): number[] {
  return {
    none: [],
    daily: EVERY_WEEKDAY,
    weekdays: MONDAY_TO_FRIDAY,
    weekly: EVERY_WEEKDAY.filter(weekday => chosenWeekdays.includes(weekday)),
  }[repeat];
}

export function formatWeekday(
  weekday: number,
  format: 'dd' | 'ddd' | 'dddd',
): string {
  return capitalize(moment().isoWeekday(weekday).format(format));
}

/** "Daily", "Weekdays" or "Mon, Thu" */
export function formatRepeat(
  t: TFunction,
  weekdays: readonly number[],
): string {
  const repeat = getRepeat(weekdays);
  return repeat === 'weekly'
    ? weekdays.map(weekday => formatWeekday(weekday, 'ddd')).join(', ')
    : t(`taskEditor.repeat.${repeat}`);
}
