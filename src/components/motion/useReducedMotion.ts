import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The platform query is asynchronous, so a newly mounted component starts from the last result.
let isMotionReduced = false;

function subscribeToSetting(listener: () => void): () => void {
  function updateValue(isEnabled: boolean): void {
    isMotionReduced = isEnabled;
    listener();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    updateValue,
  );
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
