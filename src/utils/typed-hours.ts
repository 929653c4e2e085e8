/** Converts between instants and the date and wall-clock times that people type for them. */
import type { CheckIn } from './attendance';
import { formatTime, toIsoString } from './dates';
import { addDays, getLocalDate, resolveInstant } from './wall-clock';

export interface TypedHours {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  inTime: string;
  outTime: string;
}

export interface WorkPeriod {
  inAt: string;
  outAt: string;
}

type Times = Pick<CheckIn, 'inAt' | 'outAt'>;

export function convertToTypedHours(
  { inAt, outAt }: Times,
  timeZone: string,
): TypedHours {
  return {
    date: getLocalDate(inAt, timeZone),
    inTime: formatTime(inAt, timeZone),
    outTime: outAt ? formatTime(outAt, timeZone) : '',
  };
}

/** A time earlier in the day than `inAt` is on the next day. */
export function resolveOutAt(
  inAt: string,
  outTime: string,
  timeZone: string,
): string {
  const dayOffset = outTime < formatTime(inAt, timeZone) ? 1 : 0;
  const date = addDays(getLocalDate(inAt, timeZone), dayOffset);
  const outMs = Date.parse(resolveInstant(date, outTime, timeZone));
  return toIsoString(Math.max(outMs, Date.parse(inAt)));
}

/** Untouched fields keep the exact instants of `original`, seconds included. */
export function resolveWorkPeriod(
  typed: TypedHours,
  timeZone: string,
  original?: Times,
): WorkPeriod {
  const previous = original && convertToTypedHours(original, timeZone);
  const isSameStart =
    previous?.date === typed.date && previous.inTime === typed.inTime;
  const inAt =
    original && isSameStart
      ? original.inAt
      : resolveInstant(typed.date, typed.inTime, timeZone);
  if (original?.outAt && isSameStart && previous.outTime === typed.outTime) {
    return { inAt, outAt: original.outAt };
  }
  return { inAt, outAt: resolveOutAt(inAt, typed.outTime, timeZone) };
}

export function isOverlapping(period: WorkPeriod, other: Times): boolean {
  return (
    Date.parse(other.inAt) < Date.parse(period.outAt) &&
    (!other.outAt || Date.parse(other.outAt) > Date.parse(period.inAt))
  );
}

export function isSamePeriod(period: WorkPeriod, other: Times): boolean {
  return period.inAt === other.inAt && period.outAt === other.outAt;
}
