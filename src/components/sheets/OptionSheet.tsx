import type { JSX } from 'react';
import type { Option, OptionValue } from '../inputs/option';
import { BottomSheet } from './BottomSheet';
import { OptionList } from './OptionList';

export interface OptionSheetProps<TValue extends OptionValue> {
  isVisible: boolean;
  title: string;
  options: readonly Option<TValue>[];
  value: TValue | null | undefined;
  /** Called after `onClose`. */
  onSelect: (value: TValue) => void;
  onClose: () => void;
}

export function OptionSheet<TValue extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<TValue>): JSX.Element {
  function selectOption(selectedValue: TValue): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <OptionList
        options={options}
        selectedValues={[value]}
        optionRole="radio"
        onPress={selectOption}
      />
    </BottomSheet>
  );
}
