import type { Region } from 'react-native-maps';
import type { Coordinates } from '../../services/views/views';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const PADDING_FACTOR = 1.6;
/** Beyond this many radii the fence would be too small to see. */
const MAX_EXTENT_RADII = 10;

/** Returns a region centred on the fence that also shows a nearby `position`. */
export function calculateMapRegion(
  center: Coordinates,
  radiusM: number,
  position: Coordinates | null,
): Region {
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  const radiusDegrees = radiusM / METERS_PER_LATITUDE_DEGREE;
  const { lat, lng } = position ?? center;
  const longitudeOffset = Math.abs(lng - center.lng);
  const positionDegrees = Math.max(
    Math.abs(lat - center.lat),
    Math.min(longitudeOffset, 360 - longitudeOffset) * longitudeScale,
  );
  const extentDegrees =
    positionDegrees > radiusDegrees * MAX_EXTENT_RADII
      ? radiusDegrees
      : Math.max(radiusDegrees, positionDegrees);
  const latitudeDelta = 2 * extentDegrees * PADDING_FACTOR;

  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta,
    // MapKit throws for an invalid span, which a site near a pole would give.
    longitudeDelta: Math.min(latitudeDelta / longitudeScale, 180),
  };
}
