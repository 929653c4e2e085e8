export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_RATIO = 0.25;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Translates by `delta` without exposing an area outside the page. */
export function translateZoom(zoom: Zoom, delta: Point, viewport: Size): Zoom {
  const maxX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + delta.x, -maxX, maxX),
    y: clampValue(zoom.y + delta.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping the content under `focalPoint` stationary. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const shiftRatio = 1 - scale / zoom.scale;
  const delta = {
    x: (focalPoint.x - viewport.width / 2 - zoom.x) * shiftRatio,
    y: (focalPoint.y - viewport.height / 2 - zoom.y) * shiftRatio,
  };
  return translateZoom({ ...zoom, scale }, delta, viewport);
}

/** Returns -1, 0 or 1: the change of page index for a released swipe. */
export function getPageStep(
  translationX: number,
  velocityX: number,
  pageWidth: number,
): number {
  const projectedX = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  return Math.abs(projectedX) > pageWidth * SWIPE_THRESHOLD_RATIO
    ? -Math.sign(projectedX)
    : 0;
}
