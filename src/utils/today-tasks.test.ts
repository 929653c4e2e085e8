import { buildSubmission, buildTask } from '../../dev/testing/rows';
import type { Submission, Task } from '../types/rows';
import { getDayRange } from './dates';
import { getTaskProgress } from './task-status';
import { splitTodayTasks } from './today-tasks';

const NOW_MS = Date.parse('2027-02-01T00:30:00-05:00');

function splitTasks(tasks: Task[], submissions: Submission[] = []) {
  const progressList = tasks.map(task =>
    getTaskProgress(task, submissions, NOW_MS),
  );
  const { today, earlier } = splitTodayTasks(progressList, NOW_MS, () =>
    getDayRange(NOW_MS, 'America/New_York'),
  );
  return {
    today: today.map(({ task }) => task),
    earlier: earlier.map(({ task }) => task),
  };
}

test.each([
  [
    'A2: an approved task from before midnight',
    '2027-01-31T22:00:00-05:00',
    'approved',
    true,
  ],
  [
    'an approved task from yesterday morning',
    '2027-01-31T09:00:00-05:00',
    'approved',
    false,
  ],
  ['a task due late today', '2027-02-01T23:00:00-05:00', 'open', true],
  ['a task due tomorrow', '2027-02-02T01:00:00-05:00', 'open', false],
  ['an overdue task from last week', '2027-01-24T22:00:00-05:00', 'open', true],
  [
    'a rejected task from last week',
    '2027-01-24T22:00:00-05:00',
    'rejected',
    true,
  ],
] as const)(
  'decides whether Today holds %s',
  (_name, dueAt, status, isExpected) => {
    const task = buildTask({ dueAt, status });

    expect(splitTasks([task]).today.includes(task)).toBe(isExpected);
  },
);

test('moves an overdue occurrence to Earlier once the next one is due', () => {
  const missedTask = buildTask({
    seriesId: 'series',
    dueAt: '2027-01-30T22:00:00-05:00',
  });
  const nextTask = buildTask({
    seriesId: 'series',
    dueAt: '2027-01-31T22:00:00-05:00',
  });

  expect(splitTasks([missedTask, nextTask])).toEqual({
    today: [nextTask],
    earlier: [missedTask],
  });
});

test('keeps an old task in Today after its late submission', () => {
  const task = buildTask({ dueAt: '2027-01-24T22:00:00-05:00' });
  const submission = buildSubmission(task, {
    capturedAt: '2027-02-01T00:10:00-05:00',
  });

  expect(splitTasks([task], [submission]).today).toEqual([task]);
});
