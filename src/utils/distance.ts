import type { TFunction } from 'i18next';
import type { Schemas, Site } from '../types/rows';

const EARTH_RADIUS_M = 6_371_000;
const MAX_TRUSTED_ACCURACY_M = 300;

export type Coordinates = Pick<Site, 'lat' | 'lng'>;
export type LocationFlag = Schemas['CheckInRow']['outFlags'][number];

export interface FenceResult {
  distanceM: number | null;
  flags: LocationFlag[];
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function calculateDistanceMeters(
  start: Coordinates,
  end: Coordinates,
): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A fix is on site exactly when the result has no flags. The server repeats this on arrival. */
export function evaluateFence(
  fix: Schemas['LocationFix'] | null,
  site: Coordinates & { radiusM: number },
): FenceResult {
  if (!fix) {
    return { distanceM: null, flags: ['noLocation'] };
  }
  const distanceM = Math.round(calculateDistanceMeters(fix, site));
  const flags: LocationFlag[] = [];
  if (distanceM > site.radiusM + fix.accuracyM) {
    flags.push('outsideFence');
  }
  if (fix.accuracyM > MAX_TRUSTED_ACCURACY_M) {
    flags.push('lowAccuracy');
  }
  if (fix.isMocked) {
    flags.push('mockLocation');
  }
  return { distanceM, flags };
}

/** "57 m" or "2.4 km" */
export function formatDistance(t: TFunction, distanceM: number): string {
  return distanceM <= 1000
    ? t('attendance.distance.meters', { value: Math.round(distanceM) })
    : t('attendance.distance.kilometers', {
        value: Math.round(distanceM / 100) / 10,
      });
}
