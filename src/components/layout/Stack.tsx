import type { JSX, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../themes/tokens';

export interface StackProps {
  gap?: SpacingName;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Stack({ gap, children, style }: StackProps): JSX.Element {
  return <View style={[gap && { gap: spacing[gap] }, style]}>{children}</View>;
}
