import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Draft } from '../../types/queue';
import type { Submission, Task } from '../../types/rows';
import { groupBy } from '../../utils/collections';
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
const selectTasksBySite = createRowIndex('tasks', row =>
  row.deleted ? null : row.siteId,
);
const selectSubmissionsBySite = createRowIndex(
  'submissions',
  row => row.siteId,
);

/** By task id. */
export function selectDrafts(state: RootState): Record<string, Draft> {
  return state.queue.draftsByTaskId;
}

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

const selectOwnTodayTasks = createSelector(
  [selectTaskProgressList, selectNow, selectSiteDayLookup],
  splitTodayTasks,
  LATEST_RESULTS,
);

/** The returned function is memoized, so that a queued action recomputes only its own site. */
const selectSiteTaskSplitter = createSelector(
  [selectNow, selectSiteDayLookup],
  (nowMs, getSiteDay) =>
    weakMapMemoize(
      (tasks: readonly Task[], submissions: readonly Submission[]) => {
        const attempts = groupBy(submissions, row => row.taskId);
        return splitTodayTasks(
          tasks.map(task =>
            getTaskProgress(task, attempts.get(task.id) ?? [], nowMs),
          ),
          nowMs,
          getSiteDay,
        );
      },
    ),
  LATEST_RESULTS,
);

const selectTeamTodayTasks = createSelector(
  [
    (state: RootState) => selectRows(state, 'sites'),
    selectTasksBySite,
    selectSubmissionsBySite,
    selectSiteTaskSplitter,
  ],
  (sites, getTasks, getSubmissions, splitSiteTasks): TodayTasks => {
    const teamTasks: TodayTasks = { today: [], earlier: [] };
    for (const { id } of sites) {
      const { today, earlier } = splitSiteTasks(
        getTasks(id),
        getSubmissions(id),
      );
      teamTasks.today.push(...today);
      teamTasks.earlier.push(...earlier);
    }
    return teamTasks;
  },
  LATEST_RESULTS,
);

export function selectTodayTasks(
  state: RootState,
  filter: TaskFilter,
  nowMs: number,
): TodayTasks {
  return filter === 'mine'
    ? selectOwnTodayTasks(state, filter, nowMs)
    : selectTeamTodayTasks(state, filter, nowMs);
}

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
