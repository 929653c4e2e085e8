import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../themes/theme';
import { sizes } from '../../themes/tokens';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon in a theme colour. The adjacent text or control carries the label. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'text',
}: IconProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
