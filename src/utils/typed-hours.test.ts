import { getWorkedMs } from './attendance';
import { HOUR_MS } from './dates';
import { convertToTypedHours, resolveWorkPeriod } from './typed-hours';

const TIME_ZONE = 'America/New_York';

test.each([
  ['2026-10-31', 9],
  ['2027-03-13', 7],
])('A3: 22:00 to 06:00 on %s is %d hours', (date, expectedHours) => {
  const period = resolveWorkPeriod(
    { date, inTime: '22:00', outTime: '06:00' },
    TIME_ZONE,
  );

  expect(getWorkedMs(period)).toBe(expectedHours * HOUR_MS);
});

test('keeps the exact instants of untouched fields', () => {
  const original = {
    inAt: '2027-01-05T03:00:21.5+00:00',
    outAt: '2027-01-06T09:10:42+00:00',
  };

  expect(
    resolveWorkPeriod(
      convertToTypedHours(original, TIME_ZONE),
      TIME_ZONE,
      original,
    ),
  ).toEqual(original);
});

test('gives zero hours when the end is set to the start', () => {
  const original = { inAt: '2027-01-05T03:00:21Z', outAt: null };

  const period = resolveWorkPeriod(
    { date: '2027-01-04', inTime: '22:00', outTime: '22:00' },
    TIME_ZONE,
    original,
  );

  expect(getWorkedMs(period)).toBe(0);
});
