import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type JSX } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '../components/forms/FormTextField';
import {
  SelectField,
  type SelectFieldProps,
} from '../components/inputs/SelectField';
import { useServices } from '../hooks/contexts';
import { moment } from '../utils/dates';
import { capitalize } from '../utils/text';
import { formatLocalDate } from '../utils/wall-clock';

const PICKER_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function formatFieldDate(date: string): string {
  const isThisYear = date.startsWith(String(new Date().getFullYear()));
  return capitalize(
    formatLocalDate(date, isThisYear ? undefined : 'D MMM YYYY'),
  );
}

export interface DateTimeFieldProps extends Pick<
  SelectFieldProps,
  'label' | 'placeholder' | 'error' | 'hint' | 'disabled'
> {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or empty while unset. `resolveInstant` places it in a time zone. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): JSX.Element {
  const { DateTimePicker } = useServices().views;
  const [isPicking, setIsPicking] = useState(false);

  function confirmValue(pickedValue: string): void {
    setIsPicking(false);
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? Calendar : Clock}
        value={mode === 'date' && value ? formatFieldDate(value) : value}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode={mode}
          value={value || moment().format(PICKER_FORMATS[mode])}
          title={fieldProps.label}
          onConfirm={confirmValue}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export interface FormDateTimeFieldProps<TValues extends FieldValues, TOutput>
  extends
    FormFieldProps<TValues, TOutput>,
    Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'> {}

export function FormDateTimeField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<TValues, TOutput>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
