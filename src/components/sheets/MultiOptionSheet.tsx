import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { toggleValue, type Option, type OptionValue } from '../inputs/option';
import { BottomSheet } from './BottomSheet';
import { OptionList } from './OptionList';

export interface MultiOptionSheetProps<TValue extends OptionValue> {
  isVisible: boolean;
  title: string;
  options: readonly Option<TValue>[];
  values: readonly TValue[];
  /** Called on every toggle, so closing the sheet loses nothing. */
  onChange: (values: TValue[]) => void;
  onClose: () => void;
}

export function MultiOptionSheet<TValue extends OptionValue>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<TValue>): JSX.Element {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <OptionList
        options={options}
        selectedValues={values}
        optionRole="checkbox"
        onPress={value => onChange(toggleValue(values, value))}
      />
    </BottomSheet>
  );
}
