import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { useEntranceProgress } from './useEntranceProgress';

export interface SuccessTickProps {
  size?: number;
}

export function SuccessTick({ size = 72 }: SuccessTickProps): JSX.Element {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const scale = progress.interpolate({
    inputRange: [0, 0.8, 1],
    outputRange: [0.4, 1.1, 1],
  });
  return (
    <Animated.View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: colors.accent,
          opacity: progress,
          transform: [{ scale }],
        },
      ]}
    >
      <Icon icon={Check} size={size * 0.6} color="onAccent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
