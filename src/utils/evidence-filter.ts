import type { Submission } from '../types/rows';
import { isInRange } from './dates';
import { addDays, formatLocalDate, resolveInstant } from './wall-clock';

/** Inclusive `YYYY-MM-DD` dates, read in the zone of each submission's site. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface EvidenceFilter extends Partial<DateRange> {
  siteId?: string;
  memberId?: string;
  status?: Submission['status'];
}

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

export function getPresetRange(preset: DatePreset, today: string): DateRange {
  const getMonthStart = (date: string) => formatLocalDate(date, 'YYYY-MM-01');
  const yesterday = addDays(today, -1);
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const ranges: Record<DatePreset, DateRange> = {
    today: { startDate: today, endDate: today },
    yesterday: { startDate: yesterday, endDate: yesterday },
    lastWeek: { startDate: addDays(today, -6), endDate: today },
    thisMonth: { startDate: getMonthStart(today), endDate: today },
    lastMonth: {
      startDate: getMonthStart(lastMonthEnd),
      endDate: lastMonthEnd,
    },
  };
  return ranges[preset];
}

/** "3 Jan", "3 Jan – 9 Jan", or with years when the range is not within the year of `today`. */
export function formatDateRange(range: DateRange, today: string): string {
  const dates = [...new Set([range.startDate, range.endDate])];
  const isThisYear = dates.every(
    date => date.slice(0, 4) === today.slice(0, 4),
  );
  return dates
    .map(date => formatLocalDate(date, isThisYear ? 'D MMM' : 'D MMM YYYY'))
    .join(' – ');
}

/** Returns the server's filter as a predicate, for the submissions of sites in `timeZone`. */
export function createEvidenceMatcher(
  { siteId, memberId, status, startDate, endDate }: EvidenceFilter,
  timeZone: string,
): (submission: Submission) => boolean {
  const getMidnightMs = (date: string) =>
    Date.parse(resolveInstant(date, '00:00', timeZone));
  const startMs = startDate ? getMidnightMs(startDate) : -Infinity;
  const endMs = endDate ? getMidnightMs(addDays(endDate, 1)) : Infinity;
  return row =>
    row.isComplete &&
    (!siteId || row.siteId === siteId) &&
    (!memberId || row.memberId === memberId) &&
    (!status || row.status === status) &&
    isInRange(Date.parse(row.capturedAt), { startMs, endMs });
}

/** Sets one end of `range`. The other end follows if the range would be reversed. */
export function moveBound(
  range: DateRange,
  bound: keyof DateRange,
  date: string,
): DateRange {
  const moved = { ...range, [bound]: date };
  return moved.startDate <= moved.endDate
    ? moved
    : { startDate: date, endDate: date };
}
