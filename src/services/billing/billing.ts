import type { Schemas } from '../../types/rows';

export type Plan = Schemas['Plan'];
export type PlanId = Plan['id'];
export type PendingOrder = Schemas['PendingOrder'];
export type Subscription = Schemas['Subscription'];
export type SubscriptionStatus = Subscription['subscriptionStatus'];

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
