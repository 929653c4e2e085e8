import { DAY_MS, HOUR_MS, isInRange, type TimeRange } from './dates';
import type { TaskProgress } from './task-status';

const NIGHT_MS = 12 * HOUR_MS;

export interface TodayTasks {
  today: TaskProgress[];
  /** Overdue for more than a day, or while the next occurrence is already due. */
  earlier: TaskProgress[];
}

function findLatestDueMsBySeries(
  tasks: readonly TaskProgress[],
  nowMs: number,
): Map<string, number> {
  const latestDueMs = new Map<string, number>();
  for (const { task } of tasks) {
    const dueMs = Date.parse(task.dueAt);
    if (task.seriesId && dueMs <= nowMs) {
      latestDueMs.set(
        task.seriesId,
        Math.max(dueMs, latestDueMs.get(task.seriesId) ?? dueMs),
      );
    }
  }
  return latestDueMs;
}

/** Today reaches 12 hours each way, so that midnight never empties a night's list. */
export function splitTodayTasks(
  tasks: readonly TaskProgress[],
  nowMs: number,
  getSiteDay: (siteId: string) => TimeRange,
): TodayTasks {
  const latestDueMs = findLatestDueMsBySeries(tasks, nowMs);
  const isNearNow = (instant: string) =>
    Math.abs(Date.parse(instant) - nowMs) <= NIGHT_MS;

  function isEarlier({ task, status }: TaskProgress): boolean {
    const dueMs = Date.parse(task.dueAt);
    const isSuperseded =
      task.seriesId !== null && dueMs < (latestDueMs.get(task.seriesId) ?? 0);
    return status === 'overdue' && (isSuperseded || dueMs < nowMs - DAY_MS);
  }

  function isCurrent({ task, status, attempts }: TaskProgress): boolean {
    return (
      status === 'rejected' ||
      status === 'overdue' ||
      isNearNow(task.dueAt) ||
      isInRange(Date.parse(task.dueAt), getSiteDay(task.siteId)) ||
      attempts.some(
        attempt => attempt.isQueued || isNearNow(attempt.capturedAt),
      )
    );
  }

  return {
    today: tasks.filter(
      progress => isCurrent(progress) && !isEarlier(progress),
    ),
    earlier: tasks.filter(isEarlier),
  };
}
