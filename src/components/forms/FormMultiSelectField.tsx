import { useState, type JSX } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { OptionValue } from '../inputs/option';
import { SelectField } from '../inputs/SelectField';
import { MultiOptionSheet } from '../sheets/MultiOptionSheet';
import type { FormSelectFieldProps } from './FormSelectField';

export function FormMultiSelectField<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  ...fieldProps
}: FormSelectFieldProps<TValues, TOutput>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const values: readonly OptionValue[] = field.value ?? [];
  const selectedLabels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={selectedLabels.join(', ')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <MultiOptionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        values={values}
        onChange={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
