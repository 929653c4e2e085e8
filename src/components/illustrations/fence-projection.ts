import type { Coordinates } from '../../services/views/views';

const METERS_PER_DEGREE = 111_195;
/** The fence radius and the largest position offset, as ratios of the viewport's shorter side. */
const FENCE_RADIUS_RATIO = 0.29;
const POSITION_OFFSET_RATIO = 0.38;

export interface FenceProjection {
  radiusPx: number;
  /** The position relative to the fence's centre; y increases southwards. */
  positionOffsetPx: { x: number; y: number } | null;
}

/** Projects equirectangularly, reducing the scale until `position` fits in the viewport. */
export function projectFence(
  center: Coordinates,
  radiusM: number,
  position: Coordinates | null,
  viewportSizePx: number,
): FenceProjection {
  const fenceScale = (viewportSizePx * FENCE_RADIUS_RATIO) / radiusM;
  if (!position) {
    return { radiusPx: radiusM * fenceScale, positionOffsetPx: null };
  }
  // The difference is wrapped to [-180, 180) for a fence next to the antimeridian.
  const longitudeDelta = ((position.lng - center.lng + 540) % 360) - 180;
  const eastM =
    longitudeDelta * METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const southM = (center.lat - position.lat) * METERS_PER_DEGREE;
  const positionScale =
    (viewportSizePx * POSITION_OFFSET_RATIO) /
    Math.max(1, Math.hypot(eastM, southM));
  const scale = Math.min(fenceScale, positionScale);
  return {
    radiusPx: radiusM * scale,
    positionOffsetPx: { x: eastM * scale, y: southM * scale },
  };
}
