import {
  buildCheckIn,
  buildCurrentShift,
  getTimeAgo,
} from '../../dev/testing/attendance-rows';
import {
  getElapsedMs,
  getLatenessMs,
  isUnconfirmed,
  isVerifiedOnSite,
  listWarningFlags,
  sumWorkedMs,
} from './attendance';
import { HOUR_MS, MINUTE_MS, toIsoString } from './dates';

test('sums only closed check-ins', () => {
  const closed = buildCheckIn({
    inAt: '2027-01-04T03:00:00Z',
    outAt: '2027-01-04T05:00:00Z',
  });

  expect(sumWorkedMs([closed, buildCheckIn()])).toBe(2 * HOUR_MS);
});

test.each(['mockLocation', 'lowAccuracy', 'outsideFence'] as const)(
  'never shows a check-in flagged %s as on site',
  flag => {
    expect(isVerifiedOnSite(buildCheckIn({ flags: [flag] }))).toBe(false);
  },
);

test('flags a check-in open for over 16 hours before the server does', () => {
  expect(
    listWarningFlags(buildCheckIn({ inAt: getTimeAgo(17) }), Date.now()),
  ).toEqual(['missedCheckOut']);
});

test.each([
  [null, true],
  ['manager-id', false],
])(
  'A1: with confirmedById %s, an auto-closed check-in has isUnconfirmed %s',
  (confirmedById, expected) => {
    expect(
      isUnconfirmed(buildCheckIn({ flags: ['autoClosed'], confirmedById })),
    ).toBe(expected);
  },
);

describe('getLatenessMs', () => {
  const shift = buildCurrentShift();
  const buildArrival = (delayMinutes: number) =>
    buildCheckIn({
      inAt: toIsoString(Date.parse(shift.startsAt) + delayMinutes * MINUTE_MS),
    });

  test.each([
    [-2, 0],
    [5, 0],
    [20, 20 * MINUTE_MS],
  ])(
    'A5: arriving %d minutes after the start is %d ms late',
    (delayMinutes, expectedMs) => {
      const checkIn = buildArrival(delayMinutes);

      expect(getLatenessMs(checkIn, [shift], [checkIn])).toBe(expectedMs);
    },
  );

  test('does not call a return from a break late', () => {
    const afterBreak = buildArrival(40);

    expect(
      getLatenessMs(afterBreak, [shift], [buildArrival(0), afterBreak]),
    ).toBeNull();
  });
});

test('A8: a phone whose clock is two days ahead measures elapsed time from its own tap', () => {
  const checkIn = buildCheckIn({
    inAt: '2027-01-04T03:00:00Z',
    claimedInAt: '2027-01-06T03:00:00Z',
  });

  expect(getElapsedMs(checkIn, Date.parse('2027-01-06T04:00:00Z'))).toBe(
    HOUR_MS,
  );
});
