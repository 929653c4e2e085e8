import type { Member, Site, Task } from '../types/rows';
import type { Series, Shift } from '../types/schedules';
import { hasSite } from './roles';

/** How far ahead the server creates occurrences. */
export const HORIZON_DAY_COUNT = 7;

/** While this is false for its member, a series is paused. */
export function canWorkAt(member: Member | undefined, site: Site): boolean {
  return !!member?.active && hasSite(member, site.id) && !site.archived;
}

export function hasEnded(series: Series, today: string): boolean {
  return (
    series.endsOn !== null &&
    (series.endsOn < today || series.endsOn < series.startsOn)
  );
}

/** Whether covering `shift` moves `task` too. */
export function isTaskOfShift(task: Task, shift: Shift): boolean {
  const dueMs = Date.parse(task.dueAt);
  return (
    task.assigneeId === shift.memberId &&
    task.siteId === shift.siteId &&
    !task.deleted &&
    (task.status === 'open' || task.status === 'rejected') &&
    dueMs >= Date.parse(shift.startsAt) &&
    dueMs <= Date.parse(shift.endsAt)
  );
}
