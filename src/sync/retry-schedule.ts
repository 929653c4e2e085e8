import type { SyncQueueItem } from '../types/queue';
import { MINUTE_MS, SECOND_MS } from '../utils/dates';
import type { CodedError } from '../utils/errors';

export const MAX_ATTEMPTS = 10;

const EARLY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const MAX_DELAY_MS = 10 * MINUTE_MS;

export function getRetryDelayMs(attempts: number): number {
  return EARLY_DELAYS_MS[attempts - 1] ?? MAX_DELAY_MS;
}

/** Returns how long `item` still waits. A wait above the maximum means the clock was set back. */
export function getRemainingDelayMs(
  item: SyncQueueItem,
  nowMs: number,
): number {
  const delayMs = item.nextAttemptAtMs - nowMs;
  return delayMs > MAX_DELAY_MS ? 0 : Math.max(delayMs, 0);
}

export function isDue(item: SyncQueueItem, nowMs: number): boolean {
  return item.state === 'waiting' && getRemainingDelayMs(item, nowMs) === 0;
}

export function recordFailedAttempt(
  item: SyncQueueItem,
  error: CodedError,
  nowMs: number,
): void {
  item.attempts += 1;
  item.lastError = error.code;
  item.nextAttemptAtMs = nowMs + getRetryDelayMs(item.attempts);
  if (!error.isRetryable) {
    item.state = 'refused';
  } else if (item.attempts >= MAX_ATTEMPTS) {
    item.state = 'failed';
  }
}

export function recordSuccessfulAttempt(item: SyncQueueItem): void {
  item.attempts = 0;
  item.lastError = null;
}
