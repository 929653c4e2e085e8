import { createSitePeriodFilter } from './calendar-period';

// 31 January 22:00 in New York, which is already 1 February in UTC and in Tokyo.
const IN_AT = '2027-02-01T03:00:00Z';

test.each([
  ['2027-01-01', true],
  ['2027-02-01', false],
])(
  "A2: by the site's zone, the month from %s holds the night of 31 January: %s",
  (startDate, expected) => {
    const isInMonth = createSitePeriodFilter(
      { unit: 'month', startDate },
      () => 'America/New_York',
    );

    expect(isInMonth('site-id', IN_AT)).toBe(expected);
  },
);
