import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import {
  ActivityIndicator,
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme, type ColorName } from '../../themes/theme';
import { radii, sizes, spacing } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { usePressScale } from '../motion/usePressScale';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const ENABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onAccent', fill: 'accent' },
  outline: { content: 'text', border: 'outline' },
  danger: { content: 'danger', fill: 'dangerTint', border: 'danger' },
  text: { content: 'success' },
};

const DISABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'outline', fill: 'neutralTint' },
  outline: { content: 'outline', border: 'divider' },
  danger: { content: 'outline', fill: 'neutralTint' },
  text: { content: 'outline' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): JSX.Element {
  const { colors } = useTheme();
  const { scale, pressHandlers } = usePressScale();
  const { content, fill, border } = (
    disabled ? DISABLED_COLORS : ENABLED_COLORS
  )[variant];
  const isText = variant === 'text';
  const isCompact = size === 'compact';
  const regularLabelVariant = isText ? 'bodyStrong' : 'button';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      {...pressHandlers}
      style={style}
    >
      <Animated.View
        style={[
          styles.button,
          isText ? styles.text : styles[size],
          fill && { backgroundColor: colors[fill] },
          border && [styles.bordered, { borderColor: colors[border] }],
          { transform: [{ scale }] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isLoading && (
          <Icon icon={icon} size={isCompact ? 18 : 20} color={content} />
        )}
        <Typography
          variant={isCompact ? 'control' : regularLabelVariant}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Typography>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.md },
  compact: { paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: spacing.xs },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
