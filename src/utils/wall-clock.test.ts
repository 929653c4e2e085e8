import { getWeekStart, resolveInstant, resolvePeriod } from './wall-clock';

const TIME_ZONE = 'America/New_York';

test.each([
  ['before DST', '2027-03-13', '22:00', '2027-03-14T03:00:00.000Z'],
  ['during DST', '2027-03-14', '22:00', '2027-03-15T02:00:00.000Z'],
  ['in the gap', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['in the fold', '2026-11-01', '01:30', '2026-11-01T05:30:00.000Z'],
])('resolves a time %s like the server', (_name, date, time, expected) => {
  expect(resolveInstant(date, time, TIME_ZONE)).toBe(expected);
});

test('ends a night period on the next day', () => {
  const period = { date: '2027-03-08', startTime: '22:00', endTime: '06:00' };

  expect(resolvePeriod(period, TIME_ZONE).endsAt).toBe(
    '2027-03-09T11:00:00.000Z',
  );
});

test('keeps the length of a period that starts in a DST gap', () => {
  const period = { date: '2027-03-14', startTime: '02:30', endTime: '03:00' };

  expect(resolvePeriod(period, TIME_ZONE).endsAt).toBe(
    '2027-03-14T08:00:00.000Z',
  );
});

test('starts the week of a Sunday on the previous Monday', () => {
  expect(getWeekStart('2027-03-14')).toBe('2027-03-08');
});
