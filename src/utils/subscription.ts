import type { Company } from '../types/rows';
import type { Plan, SubscriptionStatus } from '../types/subscription';
import { DAY_MS } from './dates';
import { capitalize } from './text';

/** The server applies the same rule to the same dates. */
export function deriveSubscriptionStatus(
  { paidUntil, expiresAt }: Pick<Company, 'paidUntil' | 'expiresAt'>,
  nowMs: number,
): SubscriptionStatus {
  if (nowMs >= Date.parse(expiresAt)) {
    return 'expired';
  }
  if (paidUntil === null) {
    return 'trial';
  }
  return nowMs < Date.parse(paidUntil) ? 'active' : 'past_due';
}

/** The days until the company becomes read-only. A started day counts as a whole one. */
export function countDaysLeft(
  { createdAt, expiresAt }: Pick<Company, 'createdAt' | 'expiresAt'>,
  nowMs: number,
): number {
  // On a phone with a slow clock, a new 7-day trial would otherwise show 8 days.
  const startMs = Math.max(nowMs, Date.parse(createdAt));
  return Math.max(0, Math.ceil((Date.parse(expiresAt) - startMs) / DAY_MS));
}

export function hasEnoughSeats(plan: Plan, usedSeatCount: number): boolean {
  return plan.seatLimit >= usedSeatCount;
}

/** Returns the first of `preferredIds` that has enough seats, or else the smallest plan that has. */
export function choosePlan(
  plans: Plan[],
  usedSeatCount: number,
  preferredIds: (string | null | undefined)[],
): Plan | undefined {
  const eligiblePlans = plans.filter(plan =>
    hasEnoughSeats(plan, usedSeatCount),
  );
  const preferredPlans = preferredIds.flatMap(id =>
    eligiblePlans.filter(plan => plan.id === id),
  );
  return preferredPlans[0] ?? eligiblePlans[0];
}

/** A plan's name is its capitalized id, so it is known offline too. */
export function getPlanName(planId: string): string {
  return capitalize(planId);
}
