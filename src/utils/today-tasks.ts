import { HOUR_MS, isInRange, type TimeRange } from './dates';
import type { TaskProgress } from './task-status';

const NIGHT_MS = 12 * HOUR_MS;

export interface TodayTasks {
  today: TaskProgress[];
  /** Overdue occurrences whose next occurrence is already due. */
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

  function isSuperseded({ task, status }: TaskProgress): boolean {
    const seriesDueMs = task.seriesId
      ? latestDueMs.get(task.seriesId)
      : undefined;
    return (
      status === 'overdue' &&
      seriesDueMs !== undefined &&
      seriesDueMs > Date.parse(task.dueAt)
    );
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
      progress => isCurrent(progress) && !isSuperseded(progress),
    ),
    earlier: tasks.filter(isSuperseded),
  };
}
