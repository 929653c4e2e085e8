import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The platform query is asynchronous, so a newly mounted component starts from the last result.
let lastKnownValue = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownValue);

  useEffect(() => {
    function updateValue(isEnabled: boolean): void {
      lastKnownValue = isEnabled;
      setIsReduced(isEnabled);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      updateValue,
    );
    return () => subscription.remove();
  }, []);

  return isReduced;
}
