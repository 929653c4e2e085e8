import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii } from '../../themes/tokens';
import { Typography } from '../text/Typography';

export interface AvatarProps {
  name: string;
  size?: 'small' | 'medium' | 'large';
  isRingActive?: boolean;
}

export const AVATAR_METRICS = {
  small: { diameter: 34, ringWidth: 2, ringGap: 1.5, fontSize: 11 },
  medium: { diameter: 42, ringWidth: 2, ringGap: 2, fontSize: 13 },
  large: { diameter: 104, ringWidth: 4, ringGap: 4, fontSize: 34 },
} as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, so a surrogate pair stays whole.
  return outerWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Decorative: the member's name is expected in the adjacent text. */
export function Avatar({
  name,
  size = 'medium',
  isRingActive = false,
}: AvatarProps): JSX.Element {
  const { colors } = useTheme();
  const { diameter, ringWidth, ringGap, fontSize } = AVATAR_METRICS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.ring,
        {
          width: diameter,
          height: diameter,
          padding: ringGap,
          borderWidth: ringWidth,
          borderColor: isRingActive ? colors.accent : colors.outline,
          backgroundColor: colors.background,
        },
      ]}
    >
      <View style={[styles.face, { backgroundColor: colors.selected }]}>
        <Typography
          variant="label"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {getInitials(name)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
