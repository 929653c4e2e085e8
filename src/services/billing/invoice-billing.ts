import type { Api } from '../api/api';
import type { BillingService } from './billing';

/** Orders are paid by invoice. The operator activates a plan on the server. */
export function createInvoiceBilling(api: Api): BillingService {
  const getStatus = () => api.request('get', '/subscription', {});
  return {
    getPlans: () => api.request('get', '/subscription/plans', {}),
    purchasePlan: planId =>
      api.request('put', '/subscription/order', { body: { planId } }),
    cancelOrder: () => api.request('delete', '/subscription/order', {}),
    // A purchase belongs to the company, so the phone has no receipt to send.
    restorePurchases: getStatus,
    getStatus,
  };
}
