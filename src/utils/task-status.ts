import type { Tone } from '../themes/theme';
import type { Submission, Task } from '../types/rows';
import { sortBy } from './collections';

export type TaskStatus = Task['status'] | 'overdue';

export const MAX_PHOTO_COUNT = 5;

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  overdue: 'danger',
};

/** A task with its attempts, newest first, and the status that they give it. */
export interface TaskProgress {
  task: Task;
  attempts: Submission[];
  status: TaskStatus;
}

/** Without all of its photos, a submission counts only while this phone is sending it. */
function isCounted(submission: Submission): boolean {
  return (
    !submission.deleted && (submission.isComplete || !!submission.isQueued)
  );
}

function getTaskStatus(
  task: Task,
  attempts: Submission[],
  nowMs: number,
): TaskStatus {
  const statuses = attempts.map(attempt => attempt.status);
  if (task.status === 'approved' || statuses.includes('approved')) {
    return 'approved';
  }
  if (statuses.includes('pending')) {
    return 'submitted';
  }
  if (statuses.includes('rejected')) {
    return 'rejected';
  }
  return task.status === 'open' && Date.parse(task.dueAt) < nowMs
    ? 'overdue'
    : task.status;
}

export function getTaskProgress(
  task: Task,
  submissions: readonly Submission[],
  nowMs: number,
): TaskProgress {
  const attempts = sortBy(
    submissions.filter(isCounted),
    attempt => -Date.parse(attempt.capturedAt),
  );
  return { task, attempts, status: getTaskStatus(task, attempts, nowMs) };
}

export function isDone(status: TaskStatus): boolean {
  return status === 'submitted' || status === 'approved';
}

export function countDone(tasks: readonly TaskProgress[]): number {
  return tasks.filter(({ status }) => isDone(status)).length;
}

export function countMissingPhotos(task: Task, photoCount: number): number {
  return Math.max(task.photosRequired - photoCount, 0);
}
