import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { durationsMs } from '../../themes/tokens';
import { useReducedMotion } from './useReducedMotion';

/** Returns a value that runs from 0 to 1 on mount, or is 1 under reduced motion. */
export function useEntranceProgress(
  durationMs: number = durationsMs.medium,
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
