import { useState } from 'react';
import { Animated } from 'react-native';
import { durationsMs } from '../../themes/tokens';
import { useReducedMotion } from './useReducedMotion';

export interface PressScale {
  scale: Animated.Value;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

const PRESSED_SCALE = 0.96;

/** Returns a scale that shrinks during a press. It stays 1 under reduced motion. */
export function usePressScale(): PressScale {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue: number): void {
    if (!isMotionReduced) {
      Animated.timing(scale, {
        toValue,
        duration: durationsMs.press,
        useNativeDriver: true,
      }).start();
    }
  }

  return {
    scale,
    pressHandlers: {
      onPressIn: () => animateScale(PRESSED_SCALE),
      onPressOut: () => animateScale(1),
    },
  };
}
