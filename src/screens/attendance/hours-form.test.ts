import { buildCheckIn } from '../../../dev/testing/attendance-rows';
import { MANAGER, SITE, STAFF } from '../../../dev/testing/rows';
import { i18n } from '../../i18n/i18n';
import {
  createHoursSchema,
  type HoursFormContext,
  type HoursFormValues,
} from './hours-form';

const EVENING = { inAt: '2025-06-02T18:00:00Z', outAt: '2025-06-02T21:00:00Z' };

function listErrors(
  values: Partial<HoursFormValues>,
  context: Partial<HoursFormContext> = {},
) {
  const schema = createHoursSchema(i18n.t, {
    editor: MANAGER,
    getSiteTimeZone: () => 'UTC',
    listMemberCheckIns: () => [],
    ...context,
  });
  const { error } = schema.safeParse({
    memberId: STAFF.id,
    siteId: SITE.id,
    date: '2025-06-02',
    inTime: '18:00',
    outTime: '21:00',
    reason: 'Door log',
    ...values,
  });
  return error?.issues.map(issue => issue.message) ?? [];
}

test('accepts past hours with a reason', () => {
  expect(listErrors({})).toEqual([]);
});

test('refuses a blank reason', () => {
  expect(listErrors({ reason: '  ' })).toEqual([
    i18n.t('attendance.editor.reasonRequired'),
  ]);
});

test('refuses hours in the future', () => {
  expect(listErrors({ date: '2099-01-01' })).toEqual([
    i18n.t('attendance.editor.future'),
  ]);
});

test('refuses hours that overlap another check-in', () => {
  const listMemberCheckIns = () => [buildCheckIn(EVENING)];

  expect(listErrors({ inTime: '20:00' }, { listMemberCheckIns })).toEqual([
    i18n.t('errors.check_in_overlap'),
  ]);
});

test("refuses a Manager's confirmation of their own hours", () => {
  const original = buildCheckIn({ ...EVENING, memberId: MANAGER.id });

  expect(listErrors({ memberId: MANAGER.id }, { original })).toEqual([
    i18n.t('errors.self_confirmation'),
  ]);
});
