import type { Site } from '../types/rows';
import type { Shift } from '../types/schedules';
import {
  isCheckInForShift,
  isForgotten,
  isVerifiedOnSite,
  LATE_TOLERANCE_MS,
  needsAttention,
  type CheckIn,
  type ShiftAlert,
} from './attendance';
import { sortBy } from './collections';
import { HOUR_MS } from './dates';
import type { TaskProgress } from './task-status';

/** The live view reaches this far each way, so that the morning still shows the night. */
const LIVE_WINDOW_MS = 12 * HOUR_MS;

/** Worst first. */
const CONDITIONS = [
  'absent',
  'flagged',
  'overdue',
  'staffed',
  'idle',
  'archived',
] as const;
export type SiteCondition = (typeof CONDITIONS)[number];

/** A shift that has started and has no check-in yet. */
export interface Absence {
  shift: Shift;
  alert?: ShiftAlert;
}

export interface SiteRows {
  checkIns: readonly CheckIn[];
  /** The shifts that someone is expected to attend. */
  shifts: readonly Shift[];
  alerts: readonly ShiftAlert[];
  tasks: readonly TaskProgress[];
}

export interface SiteStatus {
  site: Site;
  condition: SiteCondition;
  openCheckIns: CheckIn[];
  /** Open check-ins, and those that ended within the live window. Newest first. */
  recentCheckIns: CheckIn[];
  flaggedCheckIns: CheckIn[];
  onSiteCount: number;
  absences: Absence[];
  nextShift?: Shift;
  tasks: readonly TaskProgress[];
  overdueCount: number;
}

export function listAbsences(
  { shifts, checkIns, alerts }: Omit<SiteRows, 'tasks'>,
  nowMs: number,
): Absence[] {
  const unattendedShifts = shifts.filter(
    shift =>
      Date.parse(shift.startsAt) + LATE_TOLERANCE_MS < nowMs &&
      !checkIns.some(checkIn => isCheckInForShift(checkIn, shift)),
  );
  return sortBy(unattendedShifts, shift => -Date.parse(shift.startsAt)).map(
    shift => ({
      shift,
      alert: alerts.find(
        alert =>
          alert.shiftId === shift.id &&
          alert.memberId === shift.memberId &&
          !alert.resolvedAt,
      ),
    }),
  );
}

export function listOpenCheckIns(
  checkIns: readonly CheckIn[],
  nowMs: number,
): CheckIn[] {
  return checkIns.filter(
    checkIn => !checkIn.outAt && !isForgotten(checkIn, nowMs),
  );
}

export function buildSiteStatus(
  site: Site,
  rows: SiteRows,
  nowMs: number,
): SiteStatus {
  const isRecent = (instant: string) =>
    Date.parse(instant) > nowMs - LIVE_WINDOW_MS;
  const recentCheckIns = sortBy(
    rows.checkIns.filter(({ outAt }) => !outAt || isRecent(outAt)),
    checkIn => -Date.parse(checkIn.inAt),
  );
  const recentShifts = rows.shifts.filter(shift => isRecent(shift.endsAt));
  const openCheckIns = listOpenCheckIns(recentCheckIns, nowMs);
  const flaggedCheckIns = recentCheckIns.filter(checkIn =>
    needsAttention(checkIn, nowMs),
  );
  const absences = listAbsences({ ...rows, shifts: recentShifts }, nowMs);
  const overdueCount = rows.tasks.filter(
    ({ status }) => status === 'overdue',
  ).length;
  const isMet: Record<SiteCondition, boolean> = {
    absent: absences.length > 0,
    flagged: flaggedCheckIns.length > 0,
    overdue: overdueCount > 0,
    staffed: openCheckIns.length > 0,
    idle: !site.archived,
    archived: site.archived,
  };
  return {
    site,
    condition: site.archived
      ? 'archived'
      : (CONDITIONS.find(condition => isMet[condition]) ?? 'idle'),
    openCheckIns,
    recentCheckIns,
    flaggedCheckIns,
    onSiteCount: openCheckIns.filter(isVerifiedOnSite).length,
    absences,
    nextShift: sortBy(recentShifts, shift => Date.parse(shift.startsAt)).find(
      shift => Date.parse(shift.startsAt) + LATE_TOLERANCE_MS >= nowMs,
    ),
    tasks: rows.tasks,
    overdueCount,
  };
}

/** The sort is stable, so sites in the same condition keep their order. */
export function sortWorstFirst(statuses: readonly SiteStatus[]): SiteStatus[] {
  return sortBy(statuses, status => CONDITIONS.indexOf(status.condition));
}
