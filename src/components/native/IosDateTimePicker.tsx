import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../services/views/views';
import { useTheme } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { BottomSheet } from '../sheets/BottomSheet';
import { formatPickerValue, parsePickerValue } from './picker-value';

export function IosDateTimePicker({
  mode,
  value,
  title,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): JSX.Element {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onConfirm(formatPickerValue(mode, date))}
        />
      }
    >
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={date}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
