import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from '../components/inputs/PeriodSwitcher';
import { useStoreSelector } from '../hooks/store';
import { useNow } from '../hooks/useNow';
import { selectCompany } from '../redux/selectors/identity';
import { capitalize } from '../utils/text';
import { addDays, formatLocalDate, getLocalDate } from '../utils/wall-clock';

export interface DaySwitcherProps {
  /** 0 is today in the company's time zone, and -1 yesterday. */
  dayOffset: number;
  maxDayOffset?: number;
  onChange: (dayOffset: number) => void;
}

export function DaySwitcher({
  dayOffset,
  maxDayOffset = Infinity,
  onChange,
}: DaySwitcherProps): JSX.Element {
  const { t } = useTranslation();
  const { timeZone } = useStoreSelector(selectCompany);
  const date = addDays(getLocalDate(useNow(), timeZone), dayOffset);

  return (
    <PeriodSwitcher
      label={
        dayOffset === 0
          ? t('tasks.list.today')
          : capitalize(formatLocalDate(date))
      }
      previousLabel={formatLocalDate(addDays(date, -1), 'D MMM')}
      nextLabel={formatLocalDate(addDays(date, 1), 'D MMM')}
      onPrevious={() => onChange(dayOffset - 1)}
      onNext={
        dayOffset < maxDayOffset ? () => onChange(dayOffset + 1) : undefined
      }
    />
  );
}
