import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

export interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** A gradient to the background colour at one edge of its parent, behind text on a photo or a map. */
export function EdgeFade({ edge, height }: EdgeFadeProps): JSX.Element {
  const { colors } = useTheme();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={0}
              stopColor={colors.background}
              stopOpacity={isTop ? 1 : 0}
            />
            <Stop
              offset={1}
              stopColor={colors.background}
              stopOpacity={isTop ? 0 : 1}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
