import { buildSubmission, buildTask } from '../../dev/testing/rows';
import {
  createEvidenceMatcher,
  formatDateRange,
  getPresetRange,
  moveBound,
} from './evidence-filter';

const task = buildTask();
const TIME_ZONE = 'America/New_York';

test.each([
  ['2027-01-15T04:59:00Z', false],
  ['2027-01-15T05:00:00Z', true],
  ['2027-01-16T04:59:00Z', true],
  ['2027-01-16T05:00:00Z', false],
])(
  'matching %s against 15 January at the site gives %s',
  (capturedAt, expected) => {
    const isMatch = createEvidenceMatcher(
      { startDate: '2027-01-15', endDate: '2027-01-15' },
      TIME_ZONE,
    );

    expect(isMatch(buildSubmission(task, { capturedAt }))).toBe(expected);
  },
);

test.each([
  { siteId: 'other-site' },
  { memberId: 'other-member' },
  { status: 'rejected' as const },
])('excludes a submission that differs from %j', filter => {
  const isMatch = createEvidenceMatcher(filter, TIME_ZONE);

  expect(isMatch(buildSubmission(task))).toBe(false);
});

test('excludes an incomplete submission', () => {
  const isMatch = createEvidenceMatcher({}, TIME_ZONE);

  expect(isMatch(buildSubmission(task, { isComplete: false }))).toBe(false);
});

test('resolves lastMonth across a year boundary', () => {
  expect(getPresetRange('lastMonth', '2027-01-10')).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

test('includes the years when a range leaves the current year', () => {
  const range = { startDate: '2026-12-30', endDate: '2027-01-02' };

  expect(formatDateRange(range, '2027-01-10')).toBe('30 Dec 2026 – 2 Jan 2027');
});

test('moves endDate along when startDate passes it', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-05' };

  expect(moveBound(range, 'startDate', '2027-01-08')).toEqual({
    startDate: '2027-01-08',
    endDate: '2027-01-08',
  });
});
