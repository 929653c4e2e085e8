import { useMemo } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useServerQuery, type ServerQuery } from '../../hooks/useServerQuery';
import { selectCompany } from '../../redux/selectors/identity';
import {
  selectTasksDueIn,
  selectTodayTasks,
  type TaskFilter,
} from '../../redux/selectors/tasks';
import { getDayRange, toIsoString, type TimeRange } from '../../utils/dates';
import type { TaskProgress } from '../../utils/task-status';

const NO_TASKS: TaskProgress[] = [];

export interface DayTasks {
  range: TimeRange;
  tasks: TaskProgress[];
  earlierTasks: TaskProgress[];
  /** Null for yesterday, today and tomorrow, which the phone always holds. */
  query: ServerQuery<unknown> | null;
}

export function useDayTasks(filter: TaskFilter, dayOffset: number): DayTasks {
  const nowMs = useNow();
  const { timeZone } = useStoreSelector(selectCompany);
  const range = useMemo(
    () => getDayRange(nowMs, timeZone, dayOffset),
    [nowMs, timeZone, dayOffset],
  );
  const isCached = Math.abs(dayOffset) <= 1;
  const request = {
    query: { start: toIsoString(range.startMs), end: toIsoString(range.endMs) },
  };
  const query = useServerQuery('/tasks', isCached ? null : request);

  const tasks = useStoreSelector(state =>
    dayOffset === 0
      ? selectTodayTasks(state, filter, nowMs).today
      : selectTasksDueIn(state, filter, nowMs, range),
  );
  const earlierTasks = useStoreSelector(state =>
    dayOffset === 0 ? selectTodayTasks(state, filter, nowMs).earlier : NO_TASKS,
  );
  return { range, tasks, earlierTasks, query: isCached ? null : query };
}
