import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { PermissionsService } from '../permissions/permissions';
import type { LocationFix, LocationResult, LocationService } from './location';

// The two timeouts add up to less than the 15 s limit of getFix.
const HIGH_ACCURACY_TIMEOUT_MS = 9_000;
const LOW_ACCURACY_TIMEOUT_MS = 5_000;
const MAX_AGE_MS = 30_000;
const SUFFICIENT_ACCURACY_M = 100;

/** The library's types omit `mocked`. */
type Position = GeolocationResponse & { mocked?: boolean };

function isUsablePosition({ coords, timestamp }: Position): boolean {
  // iOS starts a watch with its cached position. Android sends only live ones,
  // stamped with satellite time, which a wrong device clock would make stale.
  const isStale = Platform.OS === 'ios' && Date.now() - timestamp > MAX_AGE_MS;
  // iOS marks invalid coordinates with a negative accuracy.
  return !isStale && coords.accuracy >= 0;
}

function convertToFix({ coords, mocked }: Position): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked === true,
  };
}

/** Resolves with the first accurate fix, else the best one at the timeout. */
function watchBestFix(
  enableHighAccuracy: boolean,
  timeoutMs: number,
): Promise<LocationFix | null> {
  return new Promise(resolve => {
    let bestFix: LocationFix | null = null;

    function handlePosition(position: Position): void {
      if (!isUsablePosition(position)) {
        return;
      }
      const fix = convertToFix(position);
      if (!bestFix || fix.accuracyM <= bestFix.accuracyM) {
        bestFix = fix;
      }
      if (fix.accuracyM <= SUFFICIENT_ACCURACY_M) {
        stopWatch();
      }
    }

    function stopWatch(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(bestFix);
    }

    const watchId = Geolocation.watchPosition(handlePosition, stopWatch, {
      enableHighAccuracy,
      distanceFilter: 0,
      maximumAge: 0,
      timeout: timeoutMs,
    });
    // A native watch ignores `timeout`.
    const timer = setTimeout(stopWatch, timeoutMs);
  });
}

export function createNativeLocation(
  permissions: Pick<PermissionsService, 'checkPermission'>,
): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  let pendingResult: Promise<LocationResult> | null = null;

  async function requestFix(): Promise<LocationResult> {
    // Android's error code for a missing permission is the one for no signal.
    if ((await permissions.checkPermission('location')) !== 'granted') {
      return { status: 'denied' };
    }
    // On Android high accuracy is GPS only, which fails indoors and when the
    // user allowed only an approximate location.
    const fix =
      (await watchBestFix(true, HIGH_ACCURACY_TIMEOUT_MS)) ??
      (await watchBestFix(false, LOW_ACCURACY_TIMEOUT_MS));
    return fix ? { status: 'located', fix } : { status: 'unavailable' };
  }

  return {
    getFix() {
      // The library has one native watch, so concurrent callers share a request.
      pendingResult ??= requestFix()
        .catch((): LocationResult => ({ status: 'unavailable' }))
        .finally(() => {
          pendingResult = null;
        });
      return pendingResult;
    },
  };
}
