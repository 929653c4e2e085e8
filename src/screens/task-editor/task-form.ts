import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { OperationInput } from '../../types/queue';
import type { Task } from '../../types/rows';
import type { TaskSeries } from '../../types/schedules';
import { pickChangedFields } from '../../utils/collections';
import { formatTime } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { MAX_PHOTO_COUNT } from '../../utils/task-status';
import {
  getLocalDate,
  resolveInstant,
  trimSeconds,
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
} from './schedule-form';

export const MAX_TITLE_LENGTH = 100;
export const MAX_INSTRUCTIONS_LENGTH = 2000;

export interface TaskValues extends ScheduleValues {
  title: string;
  instructions: string;
  time: string;
  photosRequired: number;
}

export type TaskTarget = EditTarget<Task, TaskSeries>;
export type TaskContext = EditorContext<TaskValues, TaskTarget>;

/** `defaultDueMs` is the due time of a new task. */
export function buildTaskValues(
  { occurrence, series }: TaskTarget,
  scheduleValues: Omit<ScheduleValues, 'date'>,
  defaultDueMs: number,
  timeZone: string,
): TaskValues {
  const {
    title = '',
    instructions = '',
    photosRequired = 1,
  } = occurrence ?? series ?? {};
  const dueAt = occurrence?.dueAt ?? defaultDueMs;
  const due =
    series && !occurrence
      ? { date: series.startsOn, time: trimSeconds(series.dueTime) }
      : {
          date: getLocalDate(dueAt, timeZone),
          time: formatTime(dueAt, timeZone),
        };
  return { ...scheduleValues, ...due, title, instructions, photosRequired };
}

function getDueAt({ getTimeZone }: TaskContext, values: TaskValues): string {
  return resolveInstant(values.date, values.time, getTimeZone(values.siteId));
}

function isMovedIntoPast(context: TaskContext, values: TaskValues): boolean {
  const dueAt = getDueAt(context, values);
  const isMoved = context.target.occurrence
    ? dueAt !== getDueAt(context, context.initialValues)
    : values.repeat === 'none';
  return isMoved && Date.parse(dueAt) < Date.now();
}

export function createTaskSchema(
  t: TFunction,
  context: TaskContext,
): z.ZodType<TaskValues, TaskValues> {
  return z
    .object({
      title: z
        .string()
        .trim()
        .min(1, t('taskEditor.errors.titleRequired'))
        .max(MAX_TITLE_LENGTH),
      instructions: z.string().trim().max(MAX_INSTRUCTIONS_LENGTH),
      time: z.string(),
      photosRequired: z.number().min(1).max(MAX_PHOTO_COUNT),
    })
    .and(createScheduleSchema(t, context))
    .refine(values => !isMovedIntoPast(context, values), {
      path: ['time'],
      error: t('taskEditor.errors.pastDue'),
    });
}

function getContent({ title, instructions, photosRequired }: TaskValues) {
  return { title, instructions, photosRequired };
}

function getTaskFields(context: TaskContext, values: TaskValues) {
  return {
    ...getContent(values),
    assigneeId: values.memberId,
    dueAt: getDueAt(context, values),
  };
}

function getSeriesFields(values: TaskValues) {
  return {
    ...getContent(values),
    memberId: values.memberId,
    dueTime: values.time,
  };
}

export function buildTaskOperations(
  context: TaskContext,
  values: TaskValues,
  scope: EditScope,
): OperationInput[] {
  const { target, initialValues } = context;
  const { occurrence, series } = target;
  if (series && scope === 'later') {
    const changes = {
      ...pickChangedFields(
        getSeriesFields(initialValues),
        getSeriesFields(values),
      ),
      weekdays: findChangedWeekdays(initialValues, values),
    };
    const payload = {
      ...changes,
      fromDate: occurrence?.occurrenceDate ?? null,
    };
    return hasChanges(changes)
      ? [{ entity: 'taskSeries', op: 'update', entityId: series.id, payload }]
      : [];
  }

  const operations: OperationInput[] = [];
  const fields = getTaskFields(context, values);
  if (occurrence) {
    const payload = pickChangedFields(
      getTaskFields(context, initialValues),
      fields,
    );
    if (hasChanges(payload)) {
      operations.push({
        entity: 'task',
        op: 'update',
        entityId: occurrence.id,
        payload,
      });
    }
  } else if (values.repeat === 'none') {
    const payload = { ...fields, siteId: values.siteId };
    operations.push({
      entity: 'task',
      op: 'create',
      entityId: createId(),
      payload,
    });
  }
  if (!series && values.repeat !== 'none') {
    const payload = {
      ...buildSeriesFields(target, values),
      ...getSeriesFields(values),
    };
    operations.push({
      entity: 'taskSeries',
      op: 'create',
      entityId: createId(),
      payload,
    });
  }
  return operations;
}
