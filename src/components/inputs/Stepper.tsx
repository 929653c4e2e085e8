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
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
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
        onPress={() => onChange(value - 1)}
      />
      <Typography
        variant="heading"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Typography>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingRight: spacing.xs },
  label: { flex: 1, marginVertical: spacing.xs },
  value: { minWidth: spacing.xxl },
});
