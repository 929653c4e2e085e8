import { SITE } from '../../../dev/testing/rows';
import { buildShift } from '../../../dev/testing/schedule-rows';
import { HOUR_MS, toIsoString } from '../../utils/dates';
import { findReminderTimeMs } from './reminder-time';

const checkIn = { siteId: SITE.id, inAt: toIsoString(20 * HOUR_MS) };

function buildShiftBetween(
  startHour: number,
  endHour: number,
  siteId = SITE.id,
) {
  return buildShift({
    siteId,
    startsAt: toIsoString(startHour * HOUR_MS),
    endsAt: toIsoString(endHour * HOUR_MS),
  });
}

test('reminds at the end of a shift that the member arrived early for', () => {
  expect(findReminderTimeMs(checkIn, [buildShiftBetween(21, 23)])).toBe(
    23 * HOUR_MS,
  );
});

test('reminds at the end of the second of two consecutive shifts', () => {
  expect(
    findReminderTimeMs(checkIn, [
      buildShiftBetween(20, 22),
      buildShiftBetween(22, 26),
    ]),
  ).toBe(26 * HOUR_MS);
});

test.each([
  ['that has ended', buildShiftBetween(10, 19)],
  ['on the next day', buildShiftBetween(44, 48)],
  ['at another site', buildShiftBetween(20, 23, 'other-site')],
])('ignores a shift %s', (_name, shift) => {
  expect(findReminderTimeMs(checkIn, [shift])).toBeNull();
});
