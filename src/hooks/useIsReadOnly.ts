import { useSubscriptionStatus } from './useSubscriptionStatus';

/** True once the subscription has expired, offline too. Hide every write behind it. */
export function useIsReadOnly(): boolean {
  return useSubscriptionStatus().status === 'expired';
}
