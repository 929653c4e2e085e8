import type { JSX } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../inputs/TextField';

export interface FormFieldProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

export interface FormTextFieldProps<TValues extends FieldValues, TOutput>
  extends
    FormFieldProps<TValues, TOutput>,
    Omit<TextFieldProps, 'value' | 'ref'> {}

/** Shows the validation message as is, so schemas must hold translated messages. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<TValues, TOutput>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
