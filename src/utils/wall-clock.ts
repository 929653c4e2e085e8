/** Dates (`YYYY-MM-DD`) and times (`HH:mm`) as a site's calendar and clock show them. */
import { moment, toIsoString, toMoment, type Instant } from './dates';

const DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(instant: Instant, timeZone: string): string {
  return toMoment(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function formatLocalDate(date: string, format = 'ddd, D MMM'): string {
  return moment.utc(date).format(format);
}

/** Converts the server's `HH:mm:ss` to `HH:mm`. */
export function trimSeconds(time: string): string {
  return time.slice(0, 5);
}

/** As on the server, a time in a DST gap moves forward and one in a fold is the earlier. */
export function resolveInstant(
  date: string,
  time: string,
  timeZone: string,
): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

export interface WallClockPeriod {
  date: string;
  startTime: string;
  /** At or before `startTime`, it is on the next day. */
  endTime: string;
}

export function resolvePeriod(
  { date, startTime, endTime }: WallClockPeriod,
  timeZone: string,
): { startsAt: string; endsAt: string } {
  const endDate = endTime > startTime ? date : addDays(date, 1);
  const startsAt = resolveInstant(date, startTime, timeZone);
  const endsAt = resolveInstant(endDate, endTime, timeZone);
  if (endsAt > startsAt) {
    return { startsAt, endsAt };
  }
  // A DST gap moved the start past the end, so the period keeps its wall-clock length.
  const lengthMs = moment
    .utc(`${endDate}T${endTime}`)
    .diff(moment.utc(`${date}T${startTime}`));
  return { startsAt, endsAt: toIsoString(Date.parse(startsAt) + lengthMs) };
}
