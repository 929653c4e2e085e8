import { projectFence } from './fence-projection';

const VIEWPORT_SIZE_PX = 300;

test('projects a position 100 m north onto the top of a 100 m fence', () => {
  const { radiusPx, positionOffsetPx } = projectFence(
    { lat: 60, lng: 10 },
    100,
    { lat: 60.0009, lng: 10 },
    VIEWPORT_SIZE_PX,
  );

  expect(positionOffsetPx?.y).toBeCloseTo(-radiusPx, 0);
});

test('halves the length of a longitude degree at latitude 60', () => {
  const { radiusPx, positionOffsetPx } = projectFence(
    { lat: 60, lng: 10 },
    100,
    { lat: 60, lng: 10.0018 },
    VIEWPORT_SIZE_PX,
  );

  expect(positionOffsetPx?.x).toBeCloseTo(radiusPx, 0);
});

test('keeps a distant position inside the viewport', () => {
  const { positionOffsetPx } = projectFence(
    { lat: 60, lng: 10 },
    100,
    { lat: 59, lng: 10 },
    VIEWPORT_SIZE_PX,
  );

  expect(positionOffsetPx?.y).toBeLessThan(VIEWPORT_SIZE_PX / 2);
});

test('projects a position at the centre with a zero offset', () => {
  const center = { lat: 60, lng: 10 };

  expect(
    projectFence(center, 100, center, VIEWPORT_SIZE_PX).positionOffsetPx,
  ).toEqual({ x: 0, y: 0 });
});
