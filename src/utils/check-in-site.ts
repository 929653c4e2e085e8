import type { Site } from '../types/rows';
import type { Shift } from '../types/schedules';
import { sortBy } from './collections';
import { HOUR_MS } from './dates';
import { calculateDistanceMeters, type Coordinates } from './distance';

const EARLY_ARRIVAL_MS = 2 * HOUR_MS;

/** Returns the shift in progress, else the next one that starts within `horizonMs`. */
export function findCurrentShift(
  shifts: readonly Shift[],
  nowMs: number,
  horizonMs: number,
): Shift | undefined {
  const candidates = shifts.filter(
    shift =>
      !shift.deleted &&
      Date.parse(shift.endsAt) > nowMs &&
      Date.parse(shift.startsAt) < nowMs + horizonMs,
  );
  return sortBy(candidates, shift => Date.parse(shift.startsAt))[0];
}

export function sortSitesByDistance(
  sites: readonly Site[],
  position: Coordinates | null,
): Site[] {
  return position
    ? sortBy(sites, site => calculateDistanceMeters(position, site))
    : [...sites];
}

/** Prefers a site that the member stands in, then the scheduled one, then the nearest. */
export function suggestCheckInSite(
  sites: readonly Site[],
  ownShifts: readonly Shift[],
  position: Coordinates | null,
  nowMs: number,
): Site | undefined {
  const scheduledSiteId = findCurrentShift(
    ownShifts,
    nowMs,
    EARLY_ARRIVAL_MS,
  )?.siteId;
  const nearestFirst = sortSitesByDistance(sites, position);
  const enclosingSites = nearestFirst.filter(
    site => position && calculateDistanceMeters(position, site) <= site.radiusM,
  );
  const candidates = enclosingSites.length > 0 ? enclosingSites : nearestFirst;
  return candidates.find(site => site.id === scheduledSiteId) ?? candidates[0];
}
