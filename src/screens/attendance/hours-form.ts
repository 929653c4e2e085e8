import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Member } from '../../types/rows';
import {
  canConfirmHours,
  getWorkedMs,
  type CheckIn,
} from '../../utils/attendance';
import { DAY_MS } from '../../utils/dates';
import {
  isOverlapping,
  isSamePeriod,
  resolveWorkPeriod,
  type TypedHours,
} from '../../utils/typed-hours';

export const MAX_REASON_LENGTH = 300;

export interface HoursFormValues extends TypedHours {
  memberId: string;
  siteId: string;
  reason: string;
}

export interface HoursFormContext {
  editor: Member;
  /** The check-in being corrected. Undefined for a manual entry. */
  original?: CheckIn;
  getSiteTimeZone: (siteId: string) => string;
  listMemberCheckIns: (memberId: string) => readonly CheckIn[];
}

function findPeriodError(
  t: TFunction,
  values: HoursFormValues,
  context: HoursFormContext,
): string | null {
  const { editor, original } = context;
  const period = resolveWorkPeriod(
    values,
    context.getSiteTimeZone(values.siteId),
    original,
  );
  if (original && isSamePeriod(period, original)) {
    return canConfirmHours(editor, original.memberId)
      ? null
      : t('errors.self_confirmation');
  }
  // A correction to zero hours cancels a check-in that was a mistake.
  if (!original && getWorkedMs(period) === 0) {
    return t('attendance.editor.sameTimes');
  }
  if (Date.parse(period.outAt) > Date.now()) {
    return t('attendance.editor.future');
  }
  if (getWorkedMs(period) > DAY_MS) {
    return t('attendance.editor.tooLong');
  }
  const others = context
    .listMemberCheckIns(values.memberId)
    .filter(other => other.id !== original?.id);
  return others.some(other => isOverlapping(period, other))
    ? t('errors.check_in_overlap')
    : null;
}

export function hasAllTimes({
  date,
  inTime,
  outTime,
}: Partial<TypedHours>): boolean {
  return Boolean(date && inTime && outTime);
}

export function createHoursSchema(
  t: TFunction,
  context: HoursFormContext,
): z.ZodType<HoursFormValues, HoursFormValues> {
  return z
    .object({
      memberId: z.string().min(1, t('attendance.editor.personRequired')),
      siteId: z.string().min(1, t('attendance.editor.siteRequired')),
      date: z.string(),
      inTime: z.string().min(1, t('attendance.editor.timeRequired')),
      outTime: z.string().min(1, t('attendance.editor.timeRequired')),
      reason: z
        .string()
        .trim()
        .min(1, t('attendance.editor.reasonRequired'))
        .max(MAX_REASON_LENGTH),
    })
    .superRefine((values, issues) => {
      const message =
        hasAllTimes(values) && findPeriodError(t, values, context);
      if (message) {
        issues.addIssue({ code: 'custom', path: ['outTime'], message });
      }
    });
}
