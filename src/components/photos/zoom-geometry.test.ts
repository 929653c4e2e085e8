import {
  getPageStep,
  NO_ZOOM,
  scaleZoom,
  translateZoom,
} from './zoom-geometry';

const VIEWPORT = { width: 400, height: 800 };

test('scaleZoom keeps the top-left corner stationary when it is the focal point', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 0, y: 0 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 400,
  });
});

test('scaleZoom does not reduce the scale below 1', () => {
  expect(scaleZoom(NO_ZOOM, 0.5, { x: 0, y: 0 }, VIEWPORT).scale).toBe(1);
});

test("translateZoom stops at the page's edges", () => {
  expect(
    translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT),
  ).toEqual({ scale: 2, x: 200, y: -400 });
});

test.each([
  ['a long drag to the left', 1, -150, 0],
  ['a short, fast drag to the right', -1, 30, 900],
  ['a short, slow drag', 0, -30, 0],
])(
  'getPageStep for %s returns %i',
  (_name, expectedStep, translationX, velocityX) => {
    expect(getPageStep(translationX, velocityX, VIEWPORT.width)).toBe(
      expectedStep,
    );
  },
);
