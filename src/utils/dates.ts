/**
 * The only module that imports moment. moment is slow without a JIT: filter and
 * sort with `Date.parse`, and format visible rows only. An omitted `timeZone`
 * is the device's.
 */
import type { Moment } from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/es';

// Without moment's abbreviation dots, which double up at the end of a sentence.
moment.updateLocale('es', {
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
});
// Importing or updating a locale also selects it.
moment.locale('en');

export { moment };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

export interface TimeRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

export function toMoment(instant: Instant, timeZone?: string): Moment {
  const date = new Date(instant);
  return timeZone ? moment.tz(date, timeZone) : moment(date);
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** "21:40" */
export function formatTime(instant: Instant, timeZone?: string): string {
  return toMoment(instant, timeZone).format('HH:mm');
}

/** "12 Jan" */
export function formatShortDate(instant: Instant, timeZone?: string): string {
  return toMoment(instant, timeZone).format('D MMM');
}

/** "Tue, 12 Jan" */
export function formatDay(instant: Instant, timeZone?: string): string {
  return toMoment(instant, timeZone).format('ddd, D MMM');
}

/** "12 Jan · 21:40" */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return toMoment(instant, timeZone).format('D MMM · HH:mm');
}

/** "in 19 minutes" */
export function formatRelativeTime(instant: Instant, nowMs: number): string {
  return toMoment(instant).from(nowMs);
}

/** Returns the calendar day that is `dayOffset` days from the one holding `instant`. */
export function getDayRange(
  instant: Instant,
  timeZone: string,
  dayOffset = 0,
): TimeRange {
  const day = toMoment(instant, timeZone).add(dayOffset, 'days');
  return {
    startMs: day.startOf('day').valueOf(),
    endMs: day.endOf('day').valueOf() + 1,
  };
}

export function isInRange(timeMs: number, range: TimeRange): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}
