import { buildSubmission, buildTask } from '../../dev/testing/rows';
import { getTaskProgress } from './task-status';

const task = buildTask();

test.each([
  [[], 'open'],
  [['rejected'], 'rejected'],
  [['rejected', 'pending'], 'submitted'],
  [['approved', 'pending', 'rejected'], 'approved'],
] as const)('submissions %j give the status %s', (statuses, expectedStatus) => {
  const submissions = statuses.map(status => buildSubmission(task, { status }));

  expect(getTaskProgress(task, submissions, Date.now()).status).toBe(
    expectedStatus,
  );
});

test('an open task is overdue after dueAt', () => {
  expect(getTaskProgress(task, [], Date.parse(task.dueAt) + 1).status).toBe(
    'overdue',
  );
});

test('an incomplete submission that this phone is not sending does not count', () => {
  const submission = buildSubmission(task, { isComplete: false });

  expect(getTaskProgress(task, [submission], Date.now()).status).toBe('open');
});
