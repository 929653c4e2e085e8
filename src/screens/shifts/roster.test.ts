import { SITE, STAFF } from '../../../dev/testing/rows';
import {
  buildShift,
  buildShiftSeries,
} from '../../../dev/testing/schedule-rows';
import { buildRoster, type RosterSource } from './roster';

const NOW_MS = Date.parse('2027-03-08T17:00:00Z');
const sundayNight = buildShift({
  startsAt: '2027-03-15T02:00:00Z',
  endsAt: '2027-03-15T10:00:00Z',
});

function listEntries(overrides: Partial<RosterSource>, weekStart: string) {
  const source = {
    site: SITE,
    shifts: [],
    seriesList: [],
    members: { [STAFF.id]: STAFF },
    ...overrides,
  };
  return buildRoster(source, weekStart, NOW_MS).flatMap(row => row.entries);
}

test("puts a night shift on the day that it starts in the site's zone", () => {
  expect(listEntries({ shifts: [sundayNight] }, '2027-03-08')).toMatchObject([
    { date: '2027-03-14', startTime: '22:00', endTime: '06:00' },
  ]);
});

test("marks a deactivated member's shift as needing cover", () => {
  const members = { [STAFF.id]: { ...STAFF, active: false } };

  expect(
    listEntries({ shifts: [sundayNight], members }, '2027-03-08'),
  ).toMatchObject([{ state: 'needsCover' }]);
});

test('plans a series only between the horizon and its end', () => {
  const seriesList = [buildShiftSeries({ endsOn: '2027-03-17' })];

  expect(listEntries({ seriesList }, '2027-03-15')).toMatchObject([
    { date: '2027-03-16', state: 'planned' },
    { date: '2027-03-17', state: 'planned' },
  ]);
});
