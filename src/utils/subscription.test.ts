import { PLANS } from '../../dev/testing/billing-rows';
import { DAY_MS, MINUTE_MS, toIsoString } from './dates';
import {
  choosePlan,
  countDaysLeft,
  deriveSubscriptionStatus,
} from './subscription';

const START_MS = Date.parse('2027-03-01T12:00:00Z');
const END_MS = START_MS + 7 * DAY_MS;
const TRIAL = {
  createdAt: toIsoString(START_MS),
  paidUntil: null,
  expiresAt: toIsoString(END_MS),
};
const PAID = {
  paidUntil: toIsoString(END_MS),
  expiresAt: toIsoString(END_MS + 14 * DAY_MS),
};

test.each([
  ['trial', TRIAL, END_MS - 1],
  ['expired', TRIAL, END_MS],
  ['active', PAID, END_MS - 1],
  ['past_due', PAID, END_MS],
  ['expired', PAID, END_MS + 14 * DAY_MS],
])(
  'derives %s at the boundary of its period',
  (expectedStatus, company, nowMs) => {
    expect(deriveSubscriptionStatus(company, nowMs)).toBe(expectedStatus);
  },
);

test.each([
  [7, 'a minute after sign-up', START_MS + MINUTE_MS],
  [7, 'on a clock that is behind sign-up', START_MS - 5 * MINUTE_MS],
  [1, 'in the last minute', END_MS - MINUTE_MS],
  [0, 'after the end', END_MS + 3 * DAY_MS],
])('counts %i days left %s', (expectedCount, _when, nowMs) => {
  expect(countDaysLeft(TRIAL, nowMs)).toBe(expectedCount);
});

test('chooses the smallest plan with enough seats', () => {
  expect(choosePlan(PLANS, 10, [])?.id).toBe('crew');
});

test('skips a preferred plan with too few seats', () => {
  expect(choosePlan(PLANS, 11, ['crew', null, 'business'])?.id).toBe(
    'business',
  );
});
