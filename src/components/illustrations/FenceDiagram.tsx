import Building2 from 'lucide-react-native/icons/building-2';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import type { FenceMapProps } from '../../services/views/views';
import { darkPalette, lightPalette } from '../../themes/palettes';
import { Icon } from '../icons/Icon';
import { projectFence } from './fence-projection';

const MAX_PIN_RADIUS = 22;
const MIN_PIN_RADIUS = 12;
const STREET_WIDTH = 12;

// The backdrop is decorative: its blocks do not correspond to real streets.
const COLUMN_EDGES = [
  -520, -420, -310, -220, -120, -20, 80, 190, 280, 390, 500,
];
const ROW_EDGES = [
  -480, -400, -330, -250, -170, -100, -30, 55, 130, 215, 290, 370, 450,
];

function listIntervals(edges: number[]): { start: number; length: number }[] {
  return edges.slice(1).map((end, index) => {
    const start = edges[index] ?? end;
    return { start, length: end - start - STREET_WIDTH };
  });
}

const BLOCKS = listIntervals(ROW_EDGES).flatMap(row =>
  listIntervals(COLUMN_EDGES).map(column => ({
    x: column.start,
    y: row.start,
    width: column.length,
    height: row.length,
  })),
);

export function FenceDiagram({
  center,
  radiusM,
  position,
  accentColor,
  isDark,
  style,
}: FenceMapProps): JSX.Element {
  const { t } = useTranslation();
  const colors = isDark ? darkPalette : lightPalette;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { radiusPx, positionOffsetPx } = projectFence(
    center,
    radiusM,
    position,
    Math.min(width, height),
  );
  const pinRadius = Math.min(
    MAX_PIN_RADIUS,
    Math.max(MIN_PIN_RADIUS, radiusPx * 0.4),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.fenceDiagram')}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.container, { backgroundColor: colors.mapStreet }, style]}
    >
      <Svg width={width} height={height} style={styles.layer}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          <G transform="rotate(-14)">
            {BLOCKS.map(block => (
              <Rect
                key={`${block.x},${block.y}`}
                {...block}
                rx={6}
                fill={colors.mapBlock}
              />
            ))}
          </G>
          <Circle
            r={radiusPx}
            fill={accentColor}
            fillOpacity={0.16}
            stroke={accentColor}
            strokeWidth={1.5}
          />
          {positionOffsetPx &&
            Math.hypot(positionOffsetPx.x, positionOffsetPx.y) > radiusPx && (
              <Line
                x2={positionOffsetPx.x}
                y2={positionOffsetPx.y}
                stroke={colors.warning}
                strokeWidth={2}
                strokeDasharray="2 7"
                strokeLinecap="round"
              />
            )}
          <Circle r={pinRadius} fill={accentColor} />
        </G>
      </Svg>
      <Icon icon={Building2} size={pinRadius} color="onAccent" />
      {positionOffsetPx && (
        <Svg width={width} height={height} style={styles.layer}>
          <G
            transform={`translate(${width / 2 + positionOffsetPx.x} ${height / 2 + positionOffsetPx.y})`}
          >
            <Circle r={24} fill={colors.text} fillOpacity={0.14} />
            <Circle
              r={8}
              fill={colors.text}
              stroke={colors.background}
              strokeWidth={3}
            />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { position: 'absolute', top: 0, left: 0 },
});
