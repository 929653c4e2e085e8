import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { translateError } from '../../i18n/errors';
import { billingQueries } from '../../redux/billing-queries';
import { selectCompany } from '../../redux/selectors/identity';
import { selectActiveMemberCount } from '../../redux/selectors/people';
import type { QueryError } from '../../redux/server-queries';
import type { PendingOrder, Plan } from '../../types/subscription';

export interface BillingOverviewQuery {
  /** Undefined until the server has answered. */
  plans: Plan[] | undefined;
  pendingOrder: PendingOrder | null;
  /** Without the server's answer it counts active members, but not invites. */
  usedSeatCount: number;
  isOffline: boolean;
  errorMessage: string | undefined;
  refetch: () => Promise<unknown>;
}

/** For the Owner. A failed request keeps the last answer. */
export function useBillingOverview(): BillingOverviewQuery {
  const { t } = useTranslation();
  const { planId, expiresAt } = useStoreSelector(selectCompany);
  const activeMemberCount = useStoreSelector(selectActiveMemberCount);
  const isFocused = useIsFocused();
  const { data, error, refetch } = billingQueries.useGetBillingOverviewQuery();
  const errorCode = (error as QueryError | undefined)?.code;

  // A payment reaches the phone as a change of the company's row.
  useEffect(() => {
    if (isFocused) {
      void refetch();
    }
  }, [refetch, isFocused, planId, expiresAt]);

  return {
    plans: data?.plans,
    pendingOrder: data?.subscription.pendingOrder ?? null,
    usedSeatCount: data?.subscription.usedSeatCount ?? activeMemberCount,
    isOffline: errorCode === 'network',
    errorMessage: errorCode && translateError(t, errorCode),
    refetch,
  };
}
