import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';
import { FieldLayout } from './FieldLayout';
import { toggleValue, type Option, type OptionValue } from './option';

interface SingleSelection<TValue> {
  isMultiple?: false;
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
}

interface MultipleSelection<TValue> {
  isMultiple: true;
  value: readonly TValue[];
  onChange: (values: TValue[]) => void;
}

export type ChoiceChipsProps<TValue extends OptionValue> = {
  /** An option's `description` is its accessible name, such as "Monday" for "Mo". */
  options: readonly Option<TValue>[];
  label?: string;
  error?: string;
  /** Spreads circular chips across one row, for short labels such as weekdays. */
  isSingleRow?: boolean;
} & (SingleSelection<TValue> | MultipleSelection<TValue>);

export function ChoiceChips<TValue extends OptionValue>(
  props: ChoiceChipsProps<TValue>,
): JSX.Element {
  const { colors } = useTheme();
  const { options, label, error, isMultiple, isSingleRow } = props;

  function selectValue(value: TValue): void {
    if (props.isMultiple) {
      props.onChange(toggleValue(props.value, value));
    } else {
      props.onChange(value);
    }
  }

  return (
    <FieldLayout label={label} error={error}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={[styles.group, isSingleRow && styles.singleRow]}
      >
        {options.map(option => {
          const isSelected = props.isMultiple
            ? props.value.includes(option.value)
            : props.value === option.value;
          return (
            <Touchable
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={option.description ?? option.label}
              onPress={() => selectValue(option.value)}
              style={[
                styles.chip,
                isSingleRow && styles.circle,
                {
                  backgroundColor: isSelected
                    ? colors.accent
                    : colors.neutralTint,
                },
              ]}
            >
              <Typography
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                align="center"
                maxFontSizeMultiplier={isSingleRow ? 1.3 : undefined}
              >
                {option.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  singleRow: { flexWrap: 'nowrap', justifyContent: 'space-between', gap: 0 },
  circle: { paddingHorizontal: 0 },
});
