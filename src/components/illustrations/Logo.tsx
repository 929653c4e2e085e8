import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

const SIZE = 88;

export function Logo(): JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={24} fill={colors.accent} />
        <Path
          d="M20 33v-6a7 7 0 0 1 7-7h7M54 20h7a7 7 0 0 1 7 7v6M68 55v6a7 7 0 0 1-7 7h-7M34 68h-7a7 7 0 0 1-7-7v-6M32 45l9 9 16-19"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
