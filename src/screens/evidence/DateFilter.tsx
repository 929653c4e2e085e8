import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { FilterButton } from '../../components/buttons/FilterButton';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { DateTimeField } from '../../containers/DateTimeField';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectCompany } from '../../redux/selectors/identity';
import {
  DATE_PRESETS,
  formatDateRange,
  getPresetRange,
  moveBound,
  type DatePreset,
  type DateRange,
} from '../../utils/evidence-filter';
import { getLocalDate } from '../../utils/wall-clock';

export interface DateFilterProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

export function DateFilter({ value, onChange }: DateFilterProps): JSX.Element {
  const { t } = useTranslation();
  const { timeZone } = useStoreSelector(selectCompany);
  const today = getLocalDate(useNow(), timeZone);
  // The range that the open sheet edits.
  const [draft, setDraft] = useState<DateRange | null>(null);
  const activePreset = DATE_PRESETS.find(preset =>
    shallowEqual(getPresetRange(preset, today), value),
  );

  function applyRange(range: DateRange | undefined): void {
    setDraft(null);
    onChange(range);
  }

  function applyPreset(preset: DatePreset | 'any'): void {
    applyRange(preset === 'any' ? undefined : getPresetRange(preset, today));
  }

  function getLabel(): string {
    if (activePreset) {
      return t(`review.filter.presets.${activePreset}`);
    }
    return value ? formatDateRange(value, today) : t('review.filter.date');
  }

  return (
    <>
      <FilterButton
        label={getLabel()}
        isActive={value !== undefined}
        onPress={() => setDraft(value ?? getPresetRange('lastWeek', today))}
      />
      {draft && (
        <BottomSheet
          isVisible
          title={t('review.filter.date')}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label={t('review.filter.apply')}
              onPress={() => applyRange(draft)}
            />
          }
        >
          <ChoiceChips<DatePreset | 'any'>
            value={value ? activePreset : 'any'}
            onChange={applyPreset}
            options={[
              { value: 'any', label: t('review.filter.allDates') },
              ...DATE_PRESETS.map(preset => ({
                value: preset,
                label: t(`review.filter.presets.${preset}`),
              })),
            ]}
          />

          {(['startDate', 'endDate'] as const).map(bound => (
            <DateTimeField
              key={bound}
              mode="date"
              label={t(`review.filter.${bound}`)}
              value={draft[bound]}
              onChange={date => setDraft(moveBound(draft, bound, date))}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
