import { buildTask, SITE, STAFF } from '../../../dev/testing/rows';
import { buildTaskSeries } from '../../../dev/testing/schedule-rows';
import { i18n } from '../../i18n/i18n';
import { findImpliedScope, getRepeatValues } from './schedule-form';
import {
  buildTaskOperations,
  buildTaskValues,
  createTaskSchema,
  type TaskContext,
  type TaskTarget,
  type TaskValues,
} from './task-form';

const DUE_AT = '2027-03-09T03:00:00.000Z';
const series = buildTaskSeries();
const occurrence = buildTask({
  dueAt: DUE_AT,
  seriesId: series.id,
  occurrenceDate: '2027-03-08',
});

function openForm(target: TaskTarget, edits: Partial<TaskValues>) {
  const scheduleValues = {
    siteId: SITE.id,
    memberId: STAFF.id,
    ...getRepeatValues(target.series),
  };
  const initialValues = buildTaskValues(
    target,
    scheduleValues,
    Date.parse(DUE_AT),
    SITE.timeZone,
  );
  const context: TaskContext = {
    target,
    initialValues,
    getTimeZone: () => SITE.timeZone,
  };
  return {
    context,
    values: { ...initialValues, title: occurrence.title, ...edits },
  };
}

function listInvalidFields({ context, values }: ReturnType<typeof openForm>) {
  const { error } = createTaskSchema(i18n.t, context).safeParse(values);
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-03-08T17:00:00Z') }),
);

test("creates a task due at the time chosen in the site's zone", () => {
  const { context, values } = openForm(
    {},
    { date: '2027-03-14', time: '22:00' },
  );

  expect(buildTaskOperations(context, values, 'single')).toMatchObject([
    {
      entity: 'task',
      op: 'create',
      payload: { dueAt: '2027-03-15T02:00:00.000Z' },
    },
  ]);
});

test('creates one series for Monday to Friday', () => {
  const { context, values } = openForm({}, { repeat: 'weekdays' });

  expect(buildTaskOperations(context, values, 'single')).toMatchObject([
    {
      entity: 'taskSeries',
      op: 'create',
      payload: { weekdays: [1, 2, 3, 4, 5] },
    },
  ]);
});

test('keeps a one-off task as the first occurrence of its new series', () => {
  const task = buildTask({ dueAt: DUE_AT });
  const { context, values } = openForm(
    { occurrence: task },
    { repeat: 'daily' },
  );

  expect(buildTaskOperations(context, values, 'single')).toMatchObject([
    {
      entity: 'taskSeries',
      payload: { firstOccurrenceId: task.id, startsOn: '2027-03-08' },
    },
  ]);
});

test('sends only the changed field for this and later tasks', () => {
  const { context, values } = openForm(
    { occurrence, series },
    { time: '23:00' },
  );

  expect(buildTaskOperations(context, values, 'later')).toEqual([
    {
      entity: 'taskSeries',
      op: 'update',
      entityId: series.id,
      payload: { fromDate: '2027-03-08', dueTime: '23:00' },
    },
  ]);
});

test.each([
  [{ title: 'Atrium' }, null],
  [{ date: '2027-03-10' }, 'single'],
  [{ repeat: 'weekdays' }, 'later'],
] as const)(
  'an occurrence edited with %j implies the scope %s',
  (edits, expected) => {
    const { context, values } = openForm({ occurrence, series }, edits);

    expect(findImpliedScope(context, values)).toBe(expected);
  },
);

test.each<[Partial<TaskValues>, string]>([
  [{ title: '  ' }, 'title'],
  [{ memberId: '' }, 'memberId'],
  [{ time: '08:00' }, 'time'],
  [{ repeat: 'weekly', weekdays: [] }, 'weekdays'],
])('refuses a new task with %j', (edits, expectedField) => {
  expect(listInvalidFields(openForm({}, edits))).toEqual([expectedField]);
});

test('accepts an edit of an overdue task that keeps its due time', () => {
  const task = buildTask({ dueAt: '2027-03-01T03:00:00Z' });

  expect(
    listInvalidFields(openForm({ occurrence: task }, { title: 'Atrium' })),
  ).toEqual([]);
});

test('refuses a change of both the date and the repeat', () => {
  const form = openForm(
    { occurrence, series },
    { date: '2027-03-10', repeat: 'weekdays' },
  );

  expect(listInvalidFields(form)).toEqual(['date']);
});
