import type { JSX } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme, type ColorName } from '../../themes/theme';
import { typography, type TypographyVariant } from '../../themes/tokens';

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
