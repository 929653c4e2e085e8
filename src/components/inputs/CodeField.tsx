import { useEffect, useRef, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useTheme } from '../../themes/theme';
import { radii, sizes, spacing, typography } from '../../themes/tokens';
import { useReducedMotion } from '../motion/useReducedMotion';
import { FieldLayout } from './FieldLayout';
import { FIELD_BORDER_WIDTH } from './useFieldBoxStyle';

export interface CodeFieldProps {
  length: number;
  value?: string;
  onChange: (code: string) => void;
  error?: string;
  label: string;
  autoFocus?: boolean;
}

function normalizeCode(text: string, length: number): string {
  return text
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase()
    .slice(0, length);
}

export function CodeField({
  length,
  value,
  onChange,
  error,
  label,
  autoFocus = true,
}: CodeFieldProps): JSX.Element {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput has no `value` prop.
  useEffect(() => {
    if (value !== undefined) {
      inputRef.current?.setValue(normalizeCode(value, length));
    }
  }, [length, value]);

  function handleChangeText(text: string): void {
    const code = normalizeCode(text, length);
    inputRef.current?.setValue(code);
    onChange(code);
  }

  return (
    <FieldLayout label={label} error={error}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={length}
        type="alphanumeric"
        autoFocus={autoFocus}
        hideStick={isMotionReduced}
        focusColor={error ? colors.danger : colors.success}
        textProps={{ maxFontSizeMultiplier: 1.2 }}
        textInputProps={{
          'aria-label': label,
          autoCapitalize: 'characters',
          autoCorrect: false,
          keyboardAppearance: isDark ? 'dark' : 'light',
          // The library's handler and maxLength would reject pasted text that contains separators.
          maxLength: undefined,
          onChangeText: handleChangeText,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: {
            ...styles.cell,
            backgroundColor: colors.field,
            borderColor: error ? colors.danger : colors.field,
          },
          pinCodeTextStyle: { ...typography.title, color: colors.text },
          focusStickStyle: styles.caret,
        }}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    width: 'auto',
    height: sizes.control,
    borderWidth: FIELD_BORDER_WIDTH,
    borderRadius: radii.card,
  },
  caret: { height: 24 },
});
