import { groupBy, sortBy } from '../../utils/collections';
import {
  countDone,
  type TaskProgress,
  type TaskStatus,
} from '../../utils/task-status';

export type TaskListRow =
  | {
      type: 'site';
      key: string;
      siteId: string;
      doneCount: number;
      taskCount: number;
    }
  | { type: 'earlier'; key: string; taskCount: number }
  | { type: 'task'; key: string; progress: TaskProgress };

/** What needs work comes first. */
const STATUS_ORDER: TaskStatus[] = [
  'rejected',
  'overdue',
  'open',
  'submitted',
  'approved',
];

function toTaskRow(progress: TaskProgress): TaskListRow {
  return { type: 'task', key: progress.task.id, progress };
}

/** Groups `tasks` by site, in order of each site's most urgent task. */
export function buildTaskListRows(
  tasks: TaskProgress[],
  earlierTasks: TaskProgress[],
): TaskListRow[] {
  const tasksByDueTime = sortBy(tasks, ({ task }) => Date.parse(task.dueAt));
  const sortedTasks = sortBy(tasksByDueTime, ({ status }) =>
    STATUS_ORDER.indexOf(status),
  );
  const rows: TaskListRow[] = [];
  for (const [siteId, siteTasks] of groupBy(
    sortedTasks,
    ({ task }) => task.siteId,
  )) {
    rows.push({
      type: 'site',
      key: siteId,
      siteId,
      doneCount: countDone(siteTasks),
      taskCount: siteTasks.length,
    });
    rows.push(...siteTasks.map(toTaskRow));
  }
  if (earlierTasks.length > 0) {
    rows.push({
      type: 'earlier',
      key: 'earlier',
      taskCount: earlierTasks.length,
    });
    rows.push(
      ...sortBy(earlierTasks, ({ task }) => -Date.parse(task.dueAt)).map(
        toTaskRow,
      ),
    );
  }
  return rows;
}
