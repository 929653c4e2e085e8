import type { BillingService } from '../services/billing/billing';
import type { Plan, Subscription } from '../types/subscription';
import { toCodedError } from '../utils/errors';
import { SERVER_TAG, serverQueries, type QueryError } from './server-queries';
import type { ThunkContext } from './store';

async function callBilling<TData>(
  context: unknown,
  call: (billing: BillingService) => Promise<TData>,
): Promise<{ data: TData } | { error: QueryError }> {
  try {
    return { data: await call((context as ThunkContext).services.billing) };
  } catch (error) {
    return { error: { code: toCodedError(error).code } };
  }
}

export interface BillingOverview {
  plans: Plan[];
  subscription: Subscription;
}

export const billingQueries = serverQueries.injectEndpoints({
  endpoints: build => ({
    getBillingOverview: build.query<BillingOverview, void>({
      queryFn: (_argument, { extra }) =>
        callBilling(extra, async billing => {
          const [plans, subscription] = await Promise.all([
            billing.getPlans(),
            billing.getStatus(),
          ]);
          return { plans, subscription };
        }),
      providesTags: [SERVER_TAG],
    }),
  }),
});
