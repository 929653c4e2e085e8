import type {
  LocationFix,
  LocationResult,
  LocationService,
} from '../../src/services/location/location';
import type { DeviceControls, Position } from './device-controls';

/** The pin of the demo company's main site, Harbor Point Offices. */
export const MAIN_SITE_PIN = { lat: 40.7033, lng: -74.017 };

const METERS_PER_LATITUDE_DEGREE = 111_195;

function createResult(
  metersNorthOfPin: number,
  overrides: Partial<LocationFix> = {},
): LocationResult {
  return {
    status: 'located',
    fix: {
      lat: MAIN_SITE_PIN.lat + metersNorthOfPin / METERS_PER_LATITUDE_DEGREE,
      lng: MAIN_SITE_PIN.lng,
      accuracyM: 12,
      isMocked: false,
      ...overrides,
    },
  };
}

const RESULTS: Record<Position, LocationResult> = {
  onSite: createResult(24),
  away: createResult(500),
  imprecise: createResult(2000, { accuracyM: 3000 }),
  mocked: createResult(0, { isMocked: true }),
  unavailable: { status: 'unavailable' },
  denied: { status: 'denied' },
};

export function createControlledLocation(
  controls: DeviceControls,
): LocationService {
  return {
    async getFix() {
      const { position, unrequestedPermissions } = controls.getState();
      return unrequestedPermissions.includes('location')
        ? RESULTS.denied
        : RESULTS[position];
    },
  };
}
