import { useState, type CSSProperties, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../src/components/buttons/Button';
import { BottomSheet } from '../../../src/components/sheets/BottomSheet';
import type { DateTimePickerProps } from '../../../src/services/views/views';
import { useTheme } from '../../../src/themes/theme';
import { fontFamilies, radii, spacing } from '../../../src/themes/tokens';

export function InputDateTimePicker({
  mode,
  value,
  title,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): JSX.Element {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [inputValue, setInputValue] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={
        <View testID="picker-footer">
          <Button
            label={t('common.done')}
            disabled={inputValue === ''}
            onPress={() => onConfirm(inputValue)}
          />
        </View>
      }
    >
      <input
        type={mode}
        data-testid="picker-input"
        aria-label={title}
        value={inputValue}
        onChange={event => setInputValue(event.target.value)}
        style={{
          ...inputStyle,
          ...(isDark && darkInputStyle),
          background: colors.field,
          color: colors.text,
        }}
      />
    </BottomSheet>
  );
}

const inputStyle: CSSProperties = {
  height: 72,
  padding: `0 ${spacing.xl}px`,
  border: 0,
  borderRadius: radii.card,
  fontFamily: fontFamilies.medium,
  fontSize: 26,
};

const darkInputStyle: CSSProperties = { colorScheme: 'dark' };
