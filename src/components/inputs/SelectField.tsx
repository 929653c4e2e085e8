import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';
import { FieldLayout } from './FieldLayout';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface SelectFieldProps {
  label: string;
  /** The display text of the current selection. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  error?: string;
  hint?: string;
  disabled?: boolean;
}

export function SelectField({
  label,
  value,
  placeholder = '',
  icon,
  onPress,
  error,
  hint,
  disabled = false,
}: SelectFieldProps): JSX.Element {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  const displayText = value || placeholder;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout label={label} error={error} hint={hint}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: displayText })}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        onPress={handlePress}
        style={boxStyle}
      >
        {icon && (
          <Icon icon={icon} color={disabled ? 'textSecondary' : 'text'} />
        )}
        <Typography
          color={value && !disabled ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {displayText}
        </Typography>
        {!disabled && (
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        )}
      </Touchable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.xs },
});
