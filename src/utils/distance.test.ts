import distanceCases from '../../server/tests/attendance/distance-cases.json';
import { calculateDistanceMeters, evaluateFence } from './distance';

const SITE = { lat: 40.7033, lng: -74.017, radiusM: 100 };
const METERS_PER_DEGREE = 111_195;

function buildFix(distanceM: number, accuracyM: number, isMocked = false) {
  return {
    lat: SITE.lat + distanceM / METERS_PER_DEGREE,
    lng: SITE.lng,
    accuracyM,
    isMocked,
  };
}

test.each(distanceCases)(
  'matches the shared distance table: $name',
  ({ start, end, distanceM }) => {
    expect(calculateDistanceMeters(start, end)).toBeCloseTo(distanceM, 0);
  },
);

test.each([
  [133, 50, []],
  [500, 20, ['outsideFence']],
  [2000, 3000, ['lowAccuracy']],
])(
  'A6: %d m away with %d m accuracy has flags %j',
  (distanceM, accuracyM, flags) => {
    expect(evaluateFence(buildFix(distanceM, accuracyM), SITE)).toEqual({
      distanceM,
      flags,
    });
  },
);

test('A7: flags a mocked fix on the pin', () => {
  expect(evaluateFence(buildFix(0, 5, true), SITE).flags).toEqual([
    'mockLocation',
  ]);
});
