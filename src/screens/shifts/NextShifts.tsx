import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectOwnShifts } from '../../redux/selectors/schedules';
import { ShiftCard } from './ShiftCard';

export function NextShifts(): JSX.Element | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const shifts = useStoreSelector(selectOwnShifts).filter(
    shift => Date.parse(shift.endsAt) > nowMs,
  );

  if (shifts.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={t('shifts.next.title')} />
      {shifts.map(shift => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
    </Stack>
  );
}
