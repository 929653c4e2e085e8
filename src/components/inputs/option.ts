export type OptionValue = string | number;

export interface Option<TValue extends OptionValue = string> {
  value: TValue;
  label: string;
  description?: string;
}

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<TValue>(
  values: readonly TValue[],
  value: TValue,
): TValue[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
