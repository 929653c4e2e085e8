import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Replaces the displayed number, for example to add a unit. */
  valueText?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText,
  onChange,
}: StepperProps): JSX.Element {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ hasError: false });
  return (
    <View role="group" aria-label={label} style={[boxStyle, styles.box]}>
      <Typography style={styles.label}>{label}</Typography>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Typography
        variant="heading"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {valueText ?? value}
      </Typography>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingRight: spacing.xs },
  label: { flex: 1, marginVertical: spacing.xs },
  value: { minWidth: spacing.xxl },
});
