import type { Schemas } from './rows';

export type Plan = Schemas['Plan'];
export type PlanId = Plan['id'];
export type PendingOrder = Schemas['PendingOrder'];
export type Subscription = Schemas['Subscription'];
export type SubscriptionStatus = Subscription['subscriptionStatus'];
