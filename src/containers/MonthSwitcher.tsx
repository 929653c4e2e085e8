import type { JSX } from 'react';
import { PeriodSwitcher } from '../components/inputs/PeriodSwitcher';
import { useStoreSelector } from '../hooks/store';
import { useNow } from '../hooks/useNow';
import { selectCompany } from '../redux/selectors/identity';
import {
  formatCalendarPeriod,
  getCalendarPeriod,
} from '../utils/calendar-period';
import { capitalize } from '../utils/text';

export interface MonthSwitcherProps {
  /** 0 is the current month in the company's time zone, and -1 the one before. */
  monthOffset: number;
  onChange: (monthOffset: number) => void;
}

export function MonthSwitcher({
  monthOffset,
  onChange,
}: MonthSwitcherProps): JSX.Element {
  const nowMs = useNow();
  const { timeZone } = useStoreSelector(selectCompany);
  const formatMonth = (offset: number, format: string) =>
    capitalize(
      formatCalendarPeriod(
        getCalendarPeriod('month', nowMs, timeZone, offset),
        format,
      ),
    );

  return (
    <PeriodSwitcher
      label={formatMonth(monthOffset, 'MMMM YYYY')}
      previousLabel={formatMonth(monthOffset - 1, 'MMM')}
      nextLabel={formatMonth(monthOffset + 1, 'MMM')}
      onPrevious={() => onChange(monthOffset - 1)}
      onNext={monthOffset < 0 ? () => onChange(monthOffset + 1) : undefined}
    />
  );
}
