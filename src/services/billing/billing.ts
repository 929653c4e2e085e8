import type { Plan, PlanId, Subscription } from '../../types/subscription';

/** For the Owner. Every method needs the server, and rejects with a `CodedError`. */
export interface BillingService {
  /** Smallest first. */
  getPlans(): Promise<Plan[]>;
  /** The result has a `pendingOrder` when the plan awaits payment. */
  purchasePlan(planId: PlanId): Promise<Subscription>;
  cancelOrder(): Promise<Subscription>;
  restorePurchases(): Promise<Subscription>;
  getStatus(): Promise<Subscription>;
}
