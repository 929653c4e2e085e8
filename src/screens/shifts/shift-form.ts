import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { OperationInput } from '../../types/queue';
import type { Shift, ShiftSeries } from '../../types/schedules';
import { formatTime } from '../../utils/dates';
import { createId } from '../../utils/ids';
import {
  getLocalDate,
  resolvePeriod,
  trimSeconds,
  type WallClockPeriod,
} from '../../utils/wall-clock';
import {
  buildSeriesFields,
  createScheduleSchema,
  findChangedWeekdays,
  hasChanges,
  type EditorContext,
  type EditScope,
  type EditTarget,
  type ScheduleValues,
} from '../task-editor/schedule-form';

const DEFAULT_TIMES = { startTime: '18:00', endTime: '22:00' };

export interface ShiftValues extends ScheduleValues, WallClockPeriod {}

export type ShiftTarget = EditTarget<Shift, ShiftSeries>;
export type ShiftContext = EditorContext<ShiftValues, ShiftTarget>;

/** A new shift is on `defaultDate`, with the times of `template` if there is one. */
export function getInitialPeriod(
  { occurrence, series }: ShiftTarget,
  defaultDate: string,
  template: Shift | undefined,
  timeZone: string,
): WallClockPeriod {
  if (series && !occurrence) {
    return {
      date: series.startsOn,
      startTime: trimSeconds(series.startTime),
      endTime: trimSeconds(series.endTime),
    };
  }
  const date = occurrence
    ? getLocalDate(occurrence.startsAt, timeZone)
    : defaultDate;
  const shift = occurrence ?? template;
  return shift
    ? {
        date,
        startTime: formatTime(shift.startsAt, timeZone),
        endTime: formatTime(shift.endsAt, timeZone),
      }
    : { date, ...DEFAULT_TIMES };
}

function getPeriod({ getTimeZone }: ShiftContext, values: ShiftValues) {
  return resolvePeriod(values, getTimeZone(values.siteId));
}

function hasNewTimes(
  { initialValues }: ShiftContext,
  values: ShiftValues,
): boolean {
  return (
    values.startTime !== initialValues.startTime ||
    values.endTime !== initialValues.endTime
  );
}

function hasNewPeriod(context: ShiftContext, values: ShiftValues): boolean {
  return (
    hasNewTimes(context, values) || values.date !== context.initialValues.date
  );
}

function isMovedIntoPast(context: ShiftContext, values: ShiftValues): boolean {
  const isMoved = context.target.occurrence
    ? hasNewPeriod(context, values)
    : values.repeat === 'none';
  return isMoved && Date.parse(getPeriod(context, values).endsAt) < Date.now();
}

export function createShiftSchema(
  t: TFunction,
  context: ShiftContext,
): z.ZodType<ShiftValues, ShiftValues> {
  return z
    .object({ startTime: z.string(), endTime: z.string() })
    .and(createScheduleSchema(t, context))
    .refine(values => values.startTime !== values.endTime, {
      path: ['endTime'],
      error: t('shifts.errors.sameTimes'),
    })
    .refine(values => !isMovedIntoPast(context, values), {
      path: ['date'],
      error: t('shifts.errors.alreadyOver'),
    });
}

export function buildShiftOperations(
  context: ShiftContext,
  values: ShiftValues,
  scope: EditScope,
): OperationInput[] {
  const { target, initialValues } = context;
  const { occurrence, series } = target;
  const memberId =
    values.memberId === initialValues.memberId ? undefined : values.memberId;
  const times = { startTime: values.startTime, endTime: values.endTime };
  if (series && scope === 'later') {
    const changes = {
      memberId,
      times: hasNewTimes(context, values) ? times : undefined,
      weekdays: findChangedWeekdays(initialValues, values),
    };
    const payload = {
      ...changes,
      fromDate: occurrence?.occurrenceDate ?? null,
    };
    return hasChanges(changes)
      ? [{ entity: 'shiftSeries', op: 'update', entityId: series.id, payload }]
      : [];
  }

  const operations: OperationInput[] = [];
  const period = getPeriod(context, values);
  if (occurrence) {
    const payload = {
      memberId,
      period: hasNewPeriod(context, values) ? period : undefined,
    };
    if (hasChanges(payload)) {
      operations.push({
        entity: 'shift',
        op: 'update',
        entityId: occurrence.id,
        payload,
      });
    }
  } else if (values.repeat === 'none') {
    const payload = {
      ...period,
      siteId: values.siteId,
      memberId: values.memberId,
    };
    operations.push({
      entity: 'shift',
      op: 'create',
      entityId: createId(),
      payload,
    });
  }
  if (!series && values.repeat !== 'none') {
    const payload = { ...buildSeriesFields(target, values), ...times };
    operations.push({
      entity: 'shiftSeries',
      op: 'create',
      entityId: createId(),
      payload,
    });
  }
  return operations;
}
