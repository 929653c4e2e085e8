import type { JSX } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../themes/theme';

/** Forwards every prop, because ScrollView injects `style` and `children` on Android. */
export function ThemedRefreshControl(props: RefreshControlProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.success}
      colors={[colors.success]}
      progressBackgroundColor={colors.surface}
    />
  );
}
