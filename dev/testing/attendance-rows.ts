import { randomUUID } from 'node:crypto';
import type { Shift } from '../../src/types/schedules';
import type { CheckIn, ShiftAlert } from '../../src/utils/attendance';
import { HOUR_MS, toIsoString } from '../../src/utils/dates';
import { SITE, STAFF } from './rows';

export function getTimeAgo(hourCount: number): string {
  return toIsoString(Date.now() - hourCount * HOUR_MS);
}

/** Open since an hour ago, on site. */
export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const inAt = overrides.inAt ?? getTimeAgo(1);
  return {
    id: randomUUID(),
    memberId: STAFF.id,
    siteId: SITE.id,
    inAt,
    outAt: null,
    claimedInAt: inAt,
    claimedOutAt: null,
    lat: SITE.lat,
    lng: SITE.lng,
    accuracyM: 10,
    distanceM: 0,
    outDistanceM: null,
    flags: [],
    outFlags: [],
    confirmedById: null,
    history: [],
    ...overrides,
  };
}

/** In progress since an hour ago. */
export function buildCurrentShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: randomUUID(),
    memberId: STAFF.id,
    siteId: SITE.id,
    startsAt: getTimeAgo(1),
    endsAt: getTimeAgo(-3),
    seriesId: null,
    occurrenceDate: null,
    deleted: false,
    updatedAt: getTimeAgo(24),
    ...overrides,
  };
}

export function buildShiftAlert(
  { id, memberId, siteId, startsAt }: Shift,
  overrides: Partial<ShiftAlert> = {},
): ShiftAlert {
  return {
    id: randomUUID(),
    shiftId: id,
    memberId,
    siteId,
    startsAt,
    phoneSyncedAt: getTimeAgo(2),
    resolvedAt: null,
    ...overrides,
  };
}
