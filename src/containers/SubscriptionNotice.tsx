export function SubscriptionNotice(): null {
  return null;
}
