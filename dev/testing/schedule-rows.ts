import { randomUUID } from 'node:crypto';
import type { Shift, ShiftSeries, TaskSeries } from '../../src/types/schedules';
import { HOUR_MS, toIsoString } from '../../src/utils/dates';
import { EVERY_WEEKDAY } from '../../src/utils/repeats';
import { SITE, STAFF } from './rows';

function buildCommonFields() {
  return {
    id: randomUUID(),
    siteId: SITE.id,
    memberId: STAFF.id,
    updatedAt: toIsoString(Date.now()),
  };
}

const DAILY_RULE = {
  weekdays: EVERY_WEEKDAY,
  startsOn: '2026-01-01',
  endsOn: null,
};

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    ...buildCommonFields(),
    startsAt: toIsoString(Date.now()),
    endsAt: toIsoString(Date.now() + 4 * HOUR_MS),
    seriesId: null,
    occurrenceDate: null,
    deleted: false,
    ...overrides,
  };
}

export function buildTaskSeries(
  overrides: Partial<TaskSeries> = {},
): TaskSeries {
  return {
    ...buildCommonFields(),
    ...DAILY_RULE,
    title: 'Level 2 washrooms',
    instructions: '',
    dueTime: '22:00:00',
    photosRequired: 2,
    ...overrides,
  };
}

export function buildShiftSeries(
  overrides: Partial<ShiftSeries> = {},
): ShiftSeries {
  return {
    ...buildCommonFields(),
    ...DAILY_RULE,
    startTime: '22:00:00',
    endTime: '06:00:00',
    ...overrides,
  };
}
