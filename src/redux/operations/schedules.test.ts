import {
  buildMember,
  buildTask,
  MANAGER,
  SITE,
} from '../../../dev/testing/rows';
import {
  buildShift,
  buildTaskSeries,
} from '../../../dev/testing/schedule-rows';
import type { OperationInput } from '../../types/queue';
import type { Changes } from '../../types/rows';
import { reduceCache, rowsPushed } from '../reducers/cache';
import { buildQueueItem } from '../thunks/queue';
import { buildOverlay } from './overlay';

const series = buildTaskSeries();
const newcomer = buildMember({ siteIds: [] });

function buildOccurrence(date: string) {
  return buildTask({
    id: date,
    seriesId: series.id,
    occurrenceDate: date,
    dueAt: `${date}T23:00:00Z`,
  });
}

function predictRows(rows: Changes, input: OperationInput) {
  const { tables } = reduceCache(
    undefined,
    rowsPushed({
      sites: [SITE],
      members: [newcomer],
      taskSeries: [series],
      ...rows,
    }),
  );
  return buildOverlay(
    tables,
    [buildQueueItem(input, { subject: '' })],
    MANAGER.id,
  );
}

function buildSeriesEdit(changes: object): OperationInput {
  return {
    entity: 'taskSeries',
    op: 'update',
    entityId: series.id,
    payload: { fromDate: '2027-03-09', ...changes },
  };
}

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-03-08T17:00:00Z') }),
);

test('changes the selected and later occurrences that have no submission', () => {
  const tasks = [
    ...['2027-03-08', '2027-03-09', '2027-03-11'].map(buildOccurrence),
    { ...buildOccurrence('2027-03-10'), status: 'submitted' as const },
  ];

  const overlay = predictRows({ tasks }, buildSeriesEdit({ title: 'Atrium' }));

  expect(Object.keys(overlay.tasks!)).toEqual(['2027-03-09', '2027-03-11']);
});

test("places a new due time in the site's time zone", () => {
  const overlay = predictRows(
    { tasks: [buildOccurrence('2027-03-09')] },
    buildSeriesEdit({ dueTime: '22:00' }),
  );

  expect(overlay.tasks?.['2027-03-09']?.dueAt).toBe('2027-03-10T03:00:00.000Z');
});

test('deletes an occurrence whose weekday is removed', () => {
  const overlay = predictRows(
    { tasks: [buildOccurrence('2027-03-09')] },
    buildSeriesEdit({ weekdays: [1] }),
  );

  expect(overlay.tasks?.['2027-03-09']?.deleted).toBe(true);
});

test('ends a series on the day before the selected occurrence', () => {
  const overlay = predictRows(
    {},
    {
      entity: 'taskSeries',
      op: 'delete',
      entityId: series.id,
      payload: { fromDate: '2027-03-09' },
    },
  );

  expect(overlay.taskSeries?.[series.id]?.endsOn).toBe('2027-03-08');
});

test('moves only the tasks due during a covered shift', () => {
  const shift = buildShift();
  const task = buildTask({ dueAt: shift.endsAt });
  const rows = {
    shifts: [shift],
    tasks: [task, buildOccurrence('2027-03-10')],
  };

  const overlay = predictRows(rows, {
    entity: 'shiftCover',
    op: 'update',
    entityId: shift.id,
    payload: { memberId: newcomer.id },
  });

  expect(Object.values(overlay.tasks!)).toMatchObject([
    { id: task.id, assigneeId: newcomer.id },
  ]);
});
