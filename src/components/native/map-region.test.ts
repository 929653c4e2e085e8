import { calculateMapRegion } from './map-region';

const center = { lat: 40, lng: -74 };
const fenceRegion = calculateMapRegion(center, 100, null);

it('shows the whole fence', () => {
  const heightM = fenceRegion.latitudeDelta * 111_320;

  expect(heightM).toBeCloseTo(320);
});

it('widens to show a position 500 m away', () => {
  const region = calculateMapRegion(center, 100, { lat: 40.0045, lng: -74 });

  expect(region.latitudeDelta / 2).toBeGreaterThan(0.0045);
});

it('keeps the fence visible when the position is far away', () => {
  const region = calculateMapRegion(center, 100, { lat: 41, lng: -74 });

  expect(region).toEqual(fenceRegion);
});

it('measures across the antimeridian', () => {
  const region = calculateMapRegion({ lat: 0, lng: 179.998 }, 100, {
    lat: 0,
    lng: -179.998,
  });

  expect(region.longitudeDelta).toBeCloseTo(0.0128, 4);
});

it('limits the longitude span at a pole', () => {
  const region = calculateMapRegion({ lat: 90, lng: 0 }, 100, null);

  expect(region.longitudeDelta).toBe(180);
});
