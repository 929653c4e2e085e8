import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import {
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme, type ColorName } from '../../themes/theme';
import { radii, sizes } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { usePressScale } from '../motion/usePressScale';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'plain' | 'accent' | 'surface' | 'overlay';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  diameter: number;
  iconSize: number;
}

const APPEARANCES: Record<IconButtonVariant, Appearance> = {
  plain: { content: 'text', diameter: sizes.touchTarget, iconSize: 24 },
  accent: {
    content: 'onAccent',
    fill: 'accent',
    diameter: sizes.touchTarget,
    iconSize: sizes.icon,
  },
  surface: {
    content: 'text',
    fill: 'neutralTint',
    diameter: sizes.touchTarget,
    iconSize: 20,
  },
  overlay: {
    content: 'onOverlay',
    fill: 'overlay',
    diameter: 34,
    iconSize: 20,
  },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled = false,
  style,
}: IconButtonProps): JSX.Element {
  const { colors } = useTheme();
  const { scale, pressHandlers } = usePressScale();
  const { content, fill, diameter, iconSize } = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      {...pressHandlers}
      style={[styles.circle, styles.target, disabled && styles.disabled, style]}
    >
      <Animated.View
        style={[
          styles.circle,
          { width: diameter, height: diameter, transform: [{ scale }] },
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        <Icon icon={icon} size={iconSize} color={content} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  disabled: { opacity: 0.35 },
});
