/** The fields and rules that the task editor and the shift editor share. */
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { OperationInput } from '../../types/queue';
import type { Member, Schemas, Site, Task } from '../../types/rows';
import type { Series, Shift } from '../../types/schedules';
import {
  getRepeat,
  isSameWeekdays,
  listRepeatWeekdays,
  REPEATS,
  type Repeat,
} from '../../utils/repeats';

export interface ScheduleValues {
  siteId: string;
  memberId: string;
  date: string;
  repeat: Repeat;
  /** Used while `repeat` is `weekly`. */
  weekdays: number[];
}

/** Neither row: a new item. Both: an occurrence of a series. */
export interface EditTarget<TOccurrence = Task | Shift, TSeries = Series> {
  occurrence?: TOccurrence;
  series?: TSeries;
}

export type EditScope = 'single' | 'later';

/** What an editor knows when it opens. */
export interface EditorContext<TValues, TTarget = EditTarget> {
  target: TTarget;
  initialValues: TValues;
  getTimeZone: (siteId: string) => string;
}

function getWeekdays({ repeat, weekdays }: ScheduleValues): number[] {
  return listRepeatWeekdays(repeat, weekdays);
}

export function findChangedWeekdays(
  initialValues: ScheduleValues,
  values: ScheduleValues,
): number[] | undefined {
  const weekdays = getWeekdays(values);
  return isSameWeekdays(weekdays, getWeekdays(initialValues))
    ? undefined
    : weekdays;
}

export function getRepeatValues(
  series: Series | undefined,
): Pick<ScheduleValues, 'repeat' | 'weekdays'> {
  return series
    ? { repeat: getRepeat(series.weekdays), weekdays: series.weekdays }
    : { repeat: 'none', weekdays: [] };
}

/** Returns the only member who could be meant, or an empty string. */
export function getDefaultMemberId(siteMembers: Member[]): string {
  const staff = siteMembers.filter(member => member.role === 'staff');
  const [candidate, other] = staff.length > 0 ? staff : siteMembers;
  return candidate && !other ? candidate.id : '';
}

/** Returns the only site, or an empty string. */
export function getDefaultSiteId([site, other]: Site[]): string {
  return site && !other ? site.id : '';
}

/** Returns the scope that the edit implies, or null when the member has to choose. */
export function findImpliedScope(
  { target, initialValues }: EditorContext<ScheduleValues>,
  values: ScheduleValues,
): EditScope | null {
  if (!target.series) {
    return 'single';
  }
  if (!target.occurrence || findChangedWeekdays(initialValues, values)) {
    return 'later';
  }
  return values.date === initialValues.date ? null : 'single';
}

export function createAssignmentShape(
  t: TFunction,
): Record<'siteId' | 'memberId', z.ZodString> {
  return {
    siteId: z.string().min(1, t('taskEditor.errors.siteRequired')),
    memberId: z.string().min(1, t('taskEditor.errors.memberRequired')),
  };
}

export function createScheduleSchema(
  t: TFunction,
  { target, initialValues }: EditorContext<ScheduleValues>,
): z.ZodType<ScheduleValues, ScheduleValues> {
  return z
    .object({
      ...createAssignmentShape(t),
      date: z.string(),
      repeat: z.enum(REPEATS),
      weekdays: z.array(z.number()),
    })
    .refine(
      values => values.repeat !== 'weekly' || values.weekdays.length > 0,
      {
        path: ['weekdays'],
        error: t('taskEditor.errors.weekdayRequired'),
      },
    )
    .refine(
      values =>
        !target.series ||
        values.date === initialValues.date ||
        !findChangedWeekdays(initialValues, values),
      { path: ['date'], error: t('taskEditor.errors.dateWithRepeat') },
    );
}

/** Returns the fields of a new series that both kinds have. */
export function buildSeriesFields(
  target: EditTarget,
  values: ScheduleValues,
): Omit<Schemas['NewShiftSeries'], 'startTime' | 'endTime'> {
  return {
    siteId: values.siteId,
    memberId: values.memberId,
    weekdays: getWeekdays(values),
    startsOn: values.date,
    firstOccurrenceId: target.occurrence?.id,
  };
}

export function buildDeletion(
  entity: 'task' | 'shift',
  { occurrence, series }: EditTarget,
  scope: EditScope,
): OperationInput[] {
  if (series && scope === 'later') {
    const payload = { fromDate: occurrence?.occurrenceDate ?? null };
    return [
      { entity: `${entity}Series`, op: 'delete', entityId: series.id, payload },
    ];
  }
  return occurrence ? [{ entity, op: 'delete', entityId: occurrence.id }] : [];
}

export function hasChanges(changes: object): boolean {
  return Object.values(changes).some(value => value !== undefined);
}
