import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, type EventSubscription } from 'react-native';

// The platform query is asynchronous, so a newly mounted component starts from the last result.
let isMotionReduced = false;
// Every button uses this hook, so they share one platform query and subscription.
let subscription: EventSubscription | undefined;
const listeners = new Set<() => void>();

function updateValue(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
  listeners.forEach(listener => listener());
}

function subscribeToSetting(listener: () => void): () => void {
  if (listeners.size === 0) {
    void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      updateValue,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      subscription?.remove();
    }
  };
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
