import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Task } from '../../types/rows';
import { getDayRange, isInRange, type TimeRange } from '../../utils/dates';
import { getTaskProgress, type TaskProgress } from '../../utils/task-status';
import { splitTodayTasks, type TodayTasks } from '../../utils/today-tasks';
import type { RootState } from '../store';
import { selectCompany, selectMemberId } from './identity';
import { LATEST_RESULTS } from './memoization';
import { createRowIndex, selectRow, selectRows, selectTable } from './tables';

export type TaskFilter = 'mine' | 'team';

export const selectSubmissionsByTask = createRowIndex(
  'submissions',
  row => row.taskId,
);
const selectTasksByAssignee = createRowIndex('tasks', row => row.assigneeId);

const selectDrafts = (state: RootState) => state.queue.draftsByTaskId;

/** Includes a task that was deleted or reassigned while it had a draft. */
const selectOwnTasks = createSelector(
  (state: RootState) => selectTasksByAssignee(state)(selectMemberId(state)),
  selectDrafts,
  (assignedTasks, drafts): Task[] => {
    const tasks = assignedTasks.filter(task => !task.deleted);
    const draftTasks = Object.values(drafts).map(draft => draft.task);
    return [
      ...tasks,
      ...draftTasks.filter(({ id }) => !tasks.some(task => task.id === id)),
    ];
  },
);

const selectTeamTasks = createSelector(
  (state: RootState) => selectRows(state, 'tasks'),
  tasks => tasks.filter(task => !task.deleted),
);

const selectNow = (_state: RootState, _filter: TaskFilter, nowMs: number) =>
  nowMs;

const selectTaskProgressList = createSelector(
  [
    (state: RootState, filter: TaskFilter) =>
      filter === 'mine' ? selectOwnTasks(state) : selectTeamTasks(state),
    selectSubmissionsByTask,
    selectNow,
  ],
  (tasks, getSubmissions, nowMs) =>
    tasks.map(task => getTaskProgress(task, getSubmissions(task.id), nowMs)),
  LATEST_RESULTS,
);

const selectSiteDayLookup = createSelector(
  [(state: RootState) => selectTable(state, 'sites'), selectCompany, selectNow],
  (sites, company, nowMs) => {
    const getDay = lruMemoize(
      (timeZone: string) => getDayRange(nowMs, timeZone),
      { maxSize: 24 },
    );
    return (siteId: string) => getDay((sites[siteId] ?? company).timeZone);
  },
  LATEST_RESULTS,
);

export const selectTodayTasks: (
  state: RootState,
  filter: TaskFilter,
  nowMs: number,
) => TodayTasks = createSelector(
  [selectTaskProgressList, selectNow, selectSiteDayLookup],
  splitTodayTasks,
  LATEST_RESULTS,
);

export const selectTasksDueIn = createSelector(
  [
    selectTaskProgressList,
    (
      _state: RootState,
      _filter: TaskFilter,
      _nowMs: number,
      range: TimeRange,
    ) => range,
  ],
  (tasks, range) =>
    tasks.filter(({ task }) => isInRange(Date.parse(task.dueAt), range)),
  LATEST_RESULTS,
);

export const selectTaskProgress = createSelector(
  [
    (state: RootState, taskId: string) =>
      selectRow(state, 'tasks', taskId) ?? selectDrafts(state)[taskId]?.task,
    (state: RootState, taskId: string) =>
      selectSubmissionsByTask(state)(taskId),
    (_state: RootState, _taskId: string, nowMs: number) => nowMs,
  ],
  (task, submissions, nowMs): TaskProgress | undefined =>
    task && getTaskProgress(task, submissions, nowMs),
  LATEST_RESULTS,
);
