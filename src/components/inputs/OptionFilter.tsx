import { useState, type JSX } from 'react';
import { FilterButton } from '../buttons/FilterButton';
import type { Option } from './option';
import { OptionSheet } from '../sheets/OptionSheet';

const ANY_VALUE = '';

export interface OptionFilterProps<TValue extends string> {
  title: string;
  /** Names the option that turns the filter off. */
  anyLabel: string;
  /** The button's label while the filter is off. Defaults to `title`. */
  placeholder?: string;
  options: Option<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue | undefined) => void;
}

export function OptionFilter<TValue extends string>({
  title,
  anyLabel,
  placeholder = title,
  options,
  value,
  onChange,
}: OptionFilterProps<TValue>): JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterButton
        label={
          options.find(option => option.value === value)?.label ?? placeholder
        }
        isActive={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<TValue | typeof ANY_VALUE>
        isVisible={isOpen}
        title={title}
        options={[{ value: ANY_VALUE, label: anyLabel }, ...options]}
        value={value ?? ANY_VALUE}
        onSelect={selected =>
          onChange(selected === ANY_VALUE ? undefined : selected)
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
