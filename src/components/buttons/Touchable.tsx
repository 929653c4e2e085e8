import type { JSX, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../themes/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): JSX.Element {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
