import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocationResult } from '../services/location/location';
import { MINUTE_MS } from '../utils/dates';
import { useServices } from './contexts';

const REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_FIX_AGE_MS = 3 * MINUTE_MS;

/** Keeps a recent position while `isEnabled` and the screen is focused. Null until the first result. */
export function useLocationFix(isEnabled: boolean): LocationResult | null {
  const { location } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const [result, setResult] = useState<LocationResult | null>(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let isCurrent = true;
    let requestedAtMs = 0;
    async function refresh(): Promise<void> {
      // Timers stop in the background; a fix from before that may be from another site.
      if (Date.now() - requestedAtMs > MAX_FIX_AGE_MS) {
        setResult(null);
      }
      requestedAtMs = Date.now();
      const nextResult = await location.getFix();
      if (isCurrent) {
        setResult(nextResult);
      }
    }
    void refresh();
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && void refresh(),
    );
    return () => {
      isCurrent = false;
      clearInterval(interval);
      subscription.remove();
    };
  }, [isActive, location]);

  return result;
}
