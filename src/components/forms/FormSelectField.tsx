import { useState, type JSX } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '../inputs/option';
import { SelectField, type SelectFieldProps } from '../inputs/SelectField';
import { OptionSheet } from '../sheets/OptionSheet';
import type { FormFieldProps } from './FormTextField';

export interface FormSelectFieldProps<TValues extends FieldValues, TOutput>
  extends
    FormFieldProps<TValues, TOutput>,
    Omit<SelectFieldProps, 'value' | 'onPress' | 'error'> {
  options: readonly Option<OptionValue>[];
}

export function FormSelectField<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  ...fieldProps
}: FormSelectFieldProps<TValues, TOutput>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find(option => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
