import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Stack } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/text/Typography';
import { FormDateTimeField } from '../../containers/DateTimeField';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectShiftsByMember } from '../../redux/selectors/schedules';
import { enqueueOperation } from '../../redux/thunks/queue';
import { isCheckInForShift, type CheckIn } from '../../utils/attendance';
import { formatDay, formatTime } from '../../utils/dates';
import { resolveOutAt } from '../../utils/typed-hours';
import { useCheckInContext } from './useCheckInContext';
import { WorkPeriodTotal } from './WorkPeriodTotal';

export interface CheckOutEstimateSheetProps {
  checkIn: CheckIn;
  onClose: () => void;
}

/** Asks when the member left. The end of their shift is the suggested answer. */
export function CheckOutEstimateSheet({
  checkIn,
  onClose,
}: CheckOutEstimateSheetProps): JSX.Element {
  const { id, inAt, outAt } = checkIn;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const { siteName, timeZone } = useCheckInContext(checkIn);
  const shift = useStoreSelector(state =>
    selectShiftsByMember(state)(checkIn.memberId).find(
      row => !row.deleted && isCheckInForShift(checkIn, row),
    ),
  );
  const latestOutMs = outAt ? Date.parse(outAt) : Date.now();

  const schema = z.object({
    outTime: z
      .string()
      .min(1, { error: t('checkIn.forgotten.timeRequired'), abort: true })
      .refine(
        time => Date.parse(resolveOutAt(inAt, time, timeZone)) <= latestOutMs,
        t('checkIn.forgotten.timeTooLate', {
          time: formatTime(latestOutMs, timeZone),
        }),
      ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { outTime: shift ? formatTime(shift.endsAt, timeZone) : '' },
  });
  const outTime = useWatch({ control, name: 'outTime' });

  const save = useAction(
    handleSubmit(async values => {
      const payload = { outAt: resolveOutAt(inAt, values.outTime, timeZone) };
      await dispatch(
        enqueueOperation(
          { entity: 'checkOutEstimate', op: 'update', entityId: id, payload },
          { subject: siteName },
        ),
      );
      showToast({ message: t('checkIn.forgotten.saved') });
      onClose();
    }),
  );

  return (
    <BottomSheet
      isVisible
      title={t('checkIn.forgotten.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => save.run()} />}
    >
      <Stack gap="md">
        <Typography variant="paragraph" color="textSecondary">
          {t('checkIn.forgotten.message', {
            site: siteName,
            day: formatDay(inAt, timeZone),
            time: formatTime(inAt, timeZone),
          })}
        </Typography>
        <FormDateTimeField
          control={control}
          name="outTime"
          mode="time"
          placeholder={t('attendance.editor.chooseTime')}
          label={t('checkIn.forgotten.leftAt')}
        />
        {outTime !== '' && (
          <WorkPeriodTotal
            period={{ inAt, outAt: resolveOutAt(inAt, outTime, timeZone) }}
            timeZone={timeZone}
          />
        )}
        <ErrorNotice message={save.errorMessage} />
      </Stack>
    </BottomSheet>
  );
}
