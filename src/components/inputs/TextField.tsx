import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type JSX, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../themes/theme';
import { fontFamilies, sizes, spacing, typography } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { FieldLayout } from './FieldLayout';
import { FIELD_BORDER_WIDTH, useFieldBoxStyle } from './useFieldBoxStyle';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` only as the default placeholder. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
  hint?: string;
  isSecure?: boolean;
  /** An IconButton at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const SECURE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  isSecure = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });
  const { multiline, maxLength, value = '', editable = true } = inputProps;
  const counter =
    multiline && maxLength
      ? t('common.characterCount', { used: value.length, limit: maxLength })
      : undefined;

  return (
    <FieldLayout
      label={isLabelHidden ? undefined : label}
      counter={counter}
      error={error}
      hint={hint}
    >
      <View style={boxStyle}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={isSecure && !isRevealed}
          {...(isSecure && SECURE_INPUT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: editable ? colors.text : colors.textSecondary },
            style,
          ]}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailing}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * FIELD_BORDER_WIDTH,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: { marginHorizontal: -10 },
});
