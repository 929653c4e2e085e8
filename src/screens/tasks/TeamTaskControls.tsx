import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from '../../components/inputs/PeriodSwitcher';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectCompany } from '../../redux/selectors/identity';
import type { TaskFilter } from '../../redux/selectors/tasks';
import { formatDay, formatShortDate, getDayRange } from '../../utils/dates';

export interface TeamTaskControlsProps {
  filter: TaskFilter;
  dayOffset: number;
  onFilterChange: (filter: TaskFilter) => void;
  onDayOffsetChange: (dayOffset: number) => void;
}

export function TeamTaskControls({
  filter,
  dayOffset,
  onFilterChange,
  onDayOffsetChange,
}: TeamTaskControlsProps): JSX.Element {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { timeZone } = useStoreSelector(selectCompany);
  const getDayMs = (offset: number) =>
    getDayRange(nowMs, timeZone, offset).startMs;

  return (
    <>
      <SegmentedControl
        label={t('tasks.list.filter')}
        value={filter}
        onChange={onFilterChange}
        options={[
          { value: 'team', label: t('tasks.list.team') },
          { value: 'mine', label: t('tasks.list.mine') },
        ]}
      />
      <PeriodSwitcher
        label={
          dayOffset === 0
            ? t('tasks.list.today')
            : formatDay(getDayMs(dayOffset), timeZone)
        }
        previousLabel={formatShortDate(getDayMs(dayOffset - 1), timeZone)}
        nextLabel={formatShortDate(getDayMs(dayOffset + 1), timeZone)}
        onPrevious={() => onDayOffsetChange(dayOffset - 1)}
        onNext={() => onDayOffsetChange(dayOffset + 1)}
      />
    </>
  );
}
