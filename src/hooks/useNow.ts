import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../utils/dates';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The time, rounded down to the minute so that every component shares selector results. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
}
