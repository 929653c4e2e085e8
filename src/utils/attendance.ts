import type { Member, TableRow } from '../types/rows';
import type { Shift } from '../types/schedules';
import { HOUR_MS, MINUTE_MS } from './dates';
import type { LocationFlag } from './distance';

export type CheckIn = TableRow<'checkIns'>;
export type CheckInFlag = CheckIn['flags'][number];
export type HistoryEntry = CheckIn['history'][number];
export type ShiftAlert = TableRow<'shiftAlerts'>;

/** A longer check-in is flagged `missedCheckOut`. */
export const MAX_CHECK_IN_MS = 16 * HOUR_MS;
/** A check-in this soon after the start of a shift is on time. */
export const LATE_TOLERANCE_MS = 5 * MINUTE_MS;

const FLAGS_NEEDING_CONFIRMATION: CheckInFlag[] = [
  'autoClosed',
  'missedCheckOut',
  'selfCorrected',
];
const LOCATION_FLAGS: LocationFlag[] = [
  'mockLocation',
  'outsideFence',
  'lowAccuracy',
  'noLocation',
];

/** The flags that a reviewer should look at, most serious first. */
export const WARNING_FLAGS: CheckInFlag[] = [
  ...LOCATION_FLAGS,
  'missedCheckOut',
  'wrongClock',
  'autoClosed',
  'selfCorrected',
  'memberDeactivated',
  'memberMoved',
  'siteArchived',
];

function hasAnyFlag(checkIn: CheckIn, flags: CheckInFlag[]): boolean {
  return flags.some(flag => checkIn.flags.includes(flag));
}

/** Only a closed check-in counts for hours. */
export function getWorkedMs({
  inAt,
  outAt,
}: Pick<CheckIn, 'inAt' | 'outAt'>): number {
  return outAt ? Date.parse(outAt) - Date.parse(inAt) : 0;
}

export function sumWorkedMs(checkIns: readonly CheckIn[]): number {
  return checkIns.reduce(
    (totalMs, checkIn) => totalMs + getWorkedMs(checkIn),
    0,
  );
}

export function getElapsedMs(checkIn: CheckIn, nowMs: number): number {
  const claimedMs = Date.parse(checkIn.claimedInAt ?? checkIn.inAt);
  // The server moves back the time of a fast phone, whose own clock still runs from its claim.
  const isClaimReached = claimedMs <= nowMs + MINUTE_MS;
  const startMs = Math.max(
    Date.parse(checkIn.inAt),
    isClaimReached ? claimedMs : 0,
  );
  return Math.max(0, nowMs - startMs);
}

/** Open for too long. It follows the clock, so it also works offline. */
export function isForgotten(checkIn: CheckIn, nowMs: number): boolean {
  return !checkIn.outAt && getElapsedMs(checkIn, nowMs) > MAX_CHECK_IN_MS;
}

export function isUnconfirmed(checkIn: CheckIn): boolean {
  return (
    !checkIn.confirmedById && hasAnyFlag(checkIn, FLAGS_NEEDING_CONFIRMATION)
  );
}

/** Whether its member should be asked when they left. */
export function needsEstimate(checkIn: CheckIn, nowMs: number): boolean {
  const isMissed =
    isForgotten(checkIn, nowMs) || checkIn.flags.includes('missedCheckOut');
  return isMissed && checkIn.history.length === 0;
}

/** Whether a trustworthy fix placed the check-in inside the fence. */
export function isVerifiedOnSite(checkIn: CheckIn): boolean {
  return checkIn.distanceM !== null && !hasAnyFlag(checkIn, LOCATION_FLAGS);
}

export function listWarningFlags(
  checkIn: CheckIn,
  nowMs: number,
): CheckInFlag[] {
  return WARNING_FLAGS.filter(
    flag =>
      checkIn.flags.includes(flag) ||
      (flag === 'missedCheckOut' && isForgotten(checkIn, nowMs)),
  );
}

export function needsAttention(checkIn: CheckIn, nowMs: number): boolean {
  const flagCount =
    listWarningFlags(checkIn, nowMs).length + checkIn.outFlags.length;
  return flagCount > 0 && !checkIn.confirmedById;
}

/** The server's rule for alerts: a check-in forgotten the day before does not count. */
export function isCheckInForShift(checkIn: CheckIn, shift: Shift): boolean {
  const inMs = Date.parse(checkIn.inAt);
  const startMs = Date.parse(shift.startsAt);
  return (
    checkIn.memberId === shift.memberId &&
    checkIn.siteId === shift.siteId &&
    inMs > startMs - MAX_CHECK_IN_MS &&
    inMs < Date.parse(shift.endsAt) &&
    (!checkIn.outAt || Date.parse(checkIn.outAt) > startMs)
  );
}

/** Returns 0 when on time, and null without a shift or when it is not the shift's first check-in. */
export function getLatenessMs(
  checkIn: CheckIn,
  memberShifts: readonly Shift[],
  memberCheckIns: readonly CheckIn[],
): number | null {
  const inMs = Date.parse(checkIn.inAt);
  const shift = memberShifts.find(
    other => !other.deleted && isCheckInForShift(checkIn, other),
  );
  if (
    !shift ||
    memberCheckIns.some(
      other => Date.parse(other.inAt) < inMs && isCheckInForShift(other, shift),
    )
  ) {
    return null;
  }
  const delayMs = inMs - Date.parse(shift.startsAt);
  return delayMs > LATE_TOLERANCE_MS ? delayMs : 0;
}

/** Only the Owner vouches for their own hours. */
export function canConfirmHours(
  manager: Pick<Member, 'id' | 'role'>,
  memberId: string,
): boolean {
  return manager.role === 'owner' || manager.id !== memberId;
}

export function findLocationFlag(checkIn: CheckIn): LocationFlag | undefined {
  return LOCATION_FLAGS.find(flag => checkIn.flags.includes(flag));
}
