import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectOwnShifts } from '../../redux/selectors/schedules';
import { ShiftCard } from './ShiftCard';

export interface NextShiftsSheetProps {
  onClose: () => void;
}

export function NextShiftsSheet({
  onClose,
}: NextShiftsSheetProps): JSX.Element {
  const { t } = useTranslation();
  const nowMs = useNow();
  const shifts = useStoreSelector(selectOwnShifts).filter(
    shift => Date.parse(shift.endsAt) > nowMs,
  );

  return (
    <BottomSheet isVisible title={t('shifts.next.title')} onClose={onClose}>
      <Stack gap="sm">
        {shifts.map(shift => (
          <ShiftCard key={shift.id} shift={shift} />
        ))}
        {shifts.length === 0 && (
          <Typography variant="paragraph" color="textSecondary">
            {t('checkIn.noShifts')}
          </Typography>
        )}
      </Stack>
    </BottomSheet>
  );
}
