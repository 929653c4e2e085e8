import { selectCompany } from '../redux/selectors/identity';
import type { SubscriptionStatus } from '../types/subscription';
import { MINUTE_MS } from '../utils/dates';
import { countDaysLeft, deriveSubscriptionStatus } from '../utils/subscription';
import { useStoreSelector } from './store';
import { useNow } from './useNow';

export interface SubscriptionState {
  status: SubscriptionStatus;
  /** Until the company becomes read-only. */
  daysLeft: number;
}

/** Derived from the company's synced dates, so a period ends on time offline too. */
export function useSubscriptionStatus(): SubscriptionState {
  const company = useStoreSelector(selectCompany);
  // `useNow` rounds down. Rounding up never offers a write that the server already refuses.
  const nowMs = useNow() + MINUTE_MS;
  return {
    status: deriveSubscriptionStatus(company, nowMs),
    daysLeft: countDaysLeft(company, nowMs),
  };
}
