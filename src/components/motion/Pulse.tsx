import { useEffect, useState, type JSX } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const PERIOD_MS = 1400;

/** A view whose opacity oscillates, for loading placeholders. */
export function Pulse({ style, ...viewProps }: ViewProps): JSX.Element {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PERIOD_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.5, 1],
  });
  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
