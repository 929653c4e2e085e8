import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { LocationSource } from '../redux/thunks/attendance';
import type { LocationResult } from '../services/location/location';
import { MINUTE_MS } from '../utils/dates';
import { useServices } from './contexts';
import { useNow } from './useNow';
import { useOnForeground } from './useOnForeground';

const REFRESH_INTERVAL_MS = MINUTE_MS;
/** An older fix may be from another site. */
const MAX_FIX_AGE_MS = 3 * MINUTE_MS;

export interface LivePosition extends LocationSource {
  isLocating: boolean;
  isDenied: boolean;
}

interface TimedResult {
  result: LocationResult;
  /** A suspended app can receive a result long after this time. */
  requestedAtMs: number;
}

function isRecent(
  timedResult: TimedResult | null,
  nowMs: number,
): timedResult is TimedResult {
  return (
    timedResult !== null && nowMs - timedResult.requestedAtMs < MAX_FIX_AGE_MS
  );
}

/** Keeps a recent position while `isEnabled` and the screen is focused. */
export function useLivePosition(isEnabled = true): LivePosition {
  const { location } = useServices();
  const nowMs = useNow();
  const isActive = useIsFocused() && isEnabled;
  const [latest, setLatest] = useState<TimedResult | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);

  const refreshFix = useCallback(async () => {
    if (!isActive) {
      return;
    }
    const requestedAtMs = Date.now();
    const result = await location.getFix();
    // Losing GPS indoors must not discard a fix that is still recent.
    setLatest(previous =>
      result.status === 'unavailable' &&
      isRecent(previous, Date.now()) &&
      previous.result.status === 'located'
        ? previous
        : { result, requestedAtMs },
    );
  }, [isActive, location]);

  useOnForeground(refreshFix);
  useEffect(() => {
    void refreshFix();
    const interval = setInterval(refreshFix, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refreshFix]);

  async function requestFix(): Promise<LocationResult> {
    const requestedAtMs = Date.now();
    setIsRequesting(true);
    const result = await location.getFix();
    setLatest({ result, requestedAtMs });
    setIsRequesting(false);
    return result;
  }

  const result = isRecent(latest, nowMs) ? latest.result : null;
  return {
    recentFix: result?.status === 'located' ? result.fix : null,
    isLocating: isRequesting || result === null,
    isDenied: result?.status === 'denied',
    requestFix,
  };
}
