import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

export interface TabBarBackgroundProps {
  width: number;
  height: number;
  notchCenterX: number | null;
}

const NOTCH_RADIUS = 38;
const SHOULDER_RADIUS = 12;

/** Builds a circular notch centred on the top edge, with a tangent shoulder arc on each side. */
function buildNotchPath(centerX: number): string {
  const centerDistance = NOTCH_RADIUS + SHOULDER_RADIUS;
  const shoulderX = Math.sqrt(centerDistance ** 2 - SHOULDER_RADIUS ** 2);
  const tangentX = (shoulderX * NOTCH_RADIUS) / centerDistance;
  const tangentY = (SHOULDER_RADIUS * NOTCH_RADIUS) / centerDistance;
  const shoulderArc = `A${SHOULDER_RADIUS} ${SHOULDER_RADIUS} 0 0 1`;
  return [
    `H${centerX - shoulderX}`,
    `${shoulderArc} ${centerX - tangentX} ${tangentY}`,
    `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${centerX + tangentX} ${tangentY}`,
    `${shoulderArc} ${centerX + shoulderX} 0.5`,
  ].join(' ');
}

export function TabBarBackground({
  width,
  height,
  notchCenterX,
}: TabBarBackgroundProps): JSX.Element {
  const { colors } = useTheme();
  const notchPath = notchCenterX === null ? '' : buildNotchPath(notchCenterX);
  // Three edges lie outside the viewport, so only the top edge shows its stroke.
  const outlinePath = `M-1 0.5 ${notchPath} H${width + 1} V${height + 1} H-1 Z`;
  return (
    <View
      aria-hidden
      style={[styles.background, { backgroundColor: colors.background }]}
    >
      <Svg width={width} height={height}>
        <Path d={outlinePath} fill={colors.tabBar} stroke={colors.divider} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', left: 0, bottom: 0 },
});
