import type { TableRow } from '../../types/rows';
import type { Shift } from '../../types/schedules';
import { HOUR_MS } from '../../utils/dates';

const MAX_EARLY_ARRIVAL_MS = 3 * HOUR_MS;

/** Returns the end of the check-in's shift, and of any that follows without a gap. `shifts` are by start time. */
export function findReminderTimeMs(
  checkIn: Pick<TableRow<'checkIns'>, 'siteId' | 'inAt'>,
  shifts: readonly Shift[],
): number | null {
  const inMs = Date.parse(checkIn.inAt);
  let reminderMs: number | null = null;
  for (const shift of shifts) {
    const endMs = Date.parse(shift.endsAt);
    const isReached =
      Date.parse(shift.startsAt) <= (reminderMs ?? inMs + MAX_EARLY_ARRIVAL_MS);
    if (
      shift.siteId === checkIn.siteId &&
      isReached &&
      endMs > (reminderMs ?? inMs)
    ) {
      reminderMs = endMs;
    }
  }
  return reminderMs;
}
