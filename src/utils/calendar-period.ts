import { lruMemoize } from '@reduxjs/toolkit';
import {
  HOUR_MS,
  isInRange,
  moment,
  toIsoString,
  toMoment,
  type TimeRange,
} from './dates';
import { formatLocalDate } from './wall-clock';

/** No time zone is further than this from UTC. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** A day or month with no time zone: at each site it starts at that site's midnight. */
export interface CalendarPeriod {
  unit: 'day' | 'month';
  /** `YYYY-MM-DD` */
  startDate: string;
}

/** Returns the period that is `offset` units from the one holding `nowMs` in `timeZone`. */
export function getCalendarPeriod(
  unit: CalendarPeriod['unit'],
  nowMs: number,
  timeZone: string,
  offset = 0,
): CalendarPeriod {
  return {
    unit,
    startDate: toMoment(nowMs, timeZone)
      .startOf(unit)
      .add(offset, unit)
      .format('YYYY-MM-DD'),
  };
}

export function formatCalendarPeriod(
  { startDate }: CalendarPeriod,
  format: string,
): string {
  return formatLocalDate(startDate, format);
}

function getRange(
  { unit, startDate }: CalendarPeriod,
  timeZone: string,
): TimeRange {
  const start = moment.tz(startDate, timeZone);
  return { startMs: start.valueOf(), endMs: start.endOf(unit).valueOf() + 1 };
}

/** Covers the period in every time zone. */
export function getQueryRange(period: CalendarPeriod): {
  start: string;
  end: string;
} {
  const { startMs, endMs } = getRange(period, 'UTC');
  return {
    start: toIsoString(startMs - MAX_UTC_OFFSET_MS),
    end: toIsoString(endMs + MAX_UTC_OFFSET_MS),
  };
}

export function createSitePeriodFilter(
  period: CalendarPeriod,
  getSiteTimeZone: (siteId: string) => string,
): (siteId: string, instant: string) => boolean {
  const getZoneRange = lruMemoize(
    (timeZone: string) => getRange(period, timeZone),
    { maxSize: 24 },
  );
  return (siteId, instant) =>
    isInRange(Date.parse(instant), getZoneRange(getSiteTimeZone(siteId)));
}
