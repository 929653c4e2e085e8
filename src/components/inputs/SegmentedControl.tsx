import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';
import type { Option, OptionValue } from './option';

export interface SegmentedControlProps<TValue extends OptionValue> {
  options: readonly Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
  /** The accessible name of the group. */
  label?: string;
}

export function SegmentedControl<TValue extends OptionValue>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<TValue>): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.selected },
              ]}
            >
              <Typography
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - 2,
  },
  label: { fontSize: 14 },
});
