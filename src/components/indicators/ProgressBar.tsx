import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_FILLS, useTheme, type Tone } from '../../themes/theme';
import { radii } from '../../themes/tokens';

export interface ProgressSegment {
  value: number;
  tone: Tone;
}

export interface ProgressBarProps {
  segments: readonly ProgressSegment[];
  total: number;
  label: string;
}

export function ProgressBar({
  segments,
  total,
  label,
}: ProgressBarProps): JSX.Element {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const filledValue = visibleSegments.reduce(
    (sum, segment) => sum + segment.value,
    0,
  );
  const maxValue = Math.max(total, filledValue, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((filledValue / maxValue) * 100)}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      {visibleSegments.map(({ value, tone }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              width: `${(value / maxValue) * 100}%`,
              backgroundColor: colors[TONE_FILLS[tone]],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1 },
});
