import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { FormTextField } from '../../components/forms/FormTextField';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { FormDateTimeField } from '../../containers/DateTimeField';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { SaveFooter } from '../../containers/SaveFooter';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectCheckInsByMember } from '../../redux/selectors/attendance';
import {
  selectCompany,
  selectCurrentMember,
} from '../../redux/selectors/identity';
import { selectTable } from '../../redux/selectors/tables';
import { enqueueOperation } from '../../redux/thunks/queue';
import type { OperationInput } from '../../types/queue';
import type { RouteProps } from '../../types/routes/routes';
import { canConfirmHours } from '../../utils/attendance';
import { createId } from '../../utils/ids';
import {
  convertToTypedHours,
  isSamePeriod,
  resolveWorkPeriod,
} from '../../utils/typed-hours';
import { getLocalDate } from '../../utils/wall-clock';
import {
  createHoursSchema,
  hasAllTimes,
  MAX_REASON_LENGTH,
  type HoursFormValues,
} from './hours-form';
import { ManualEntryFields } from './ManualEntryFields';
import { WorkPeriodTotal } from './WorkPeriodTotal';

export function HoursEditorScreen({
  route,
}: RouteProps<'HoursEditor'>): JSX.Element {
  const { checkIn: original, memberId = '', date } = route.params;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const editor = useStoreSelector(selectCurrentMember);
  const company = useStoreSelector(selectCompany);
  const members = useStoreSelector(state => selectTable(state, 'members'));
  const sites = useStoreSelector(state => selectTable(state, 'sites'));
  const listMemberCheckIns = useStoreSelector(selectCheckInsByMember);
  const getSiteTimeZone = (siteId: string) =>
    (sites[siteId] ?? company).timeZone;

  const form = useForm<HoursFormValues>({
    resolver: zodResolver(
      createHoursSchema(t, {
        editor,
        original,
        getSiteTimeZone,
        listMemberCheckIns,
      }),
    ),
    defaultValues: original
      ? {
          ...convertToTypedHours(original, getSiteTimeZone(original.siteId)),
          memberId: original.memberId,
          siteId: original.siteId,
          reason: '',
        }
      : {
          memberId,
          siteId: '',
          date: date ?? getLocalDate(Date.now(), company.timeZone),
          inTime: '',
          outTime: '',
          reason: '',
        },
  });
  const { control, handleSubmit, formState } = form;
  const values = form.watch();
  const timeZone = getSiteTimeZone(values.siteId);
  const memberName = members[values.memberId]?.name ?? '';
  const period = hasAllTimes(values)
    ? resolveWorkPeriod(values, timeZone, original)
    : null;
  const canConfirm = canConfirmHours(editor, values.memberId);
  const isConfirming =
    canConfirm && original && period && isSamePeriod(period, original);

  const save = useAction(
    handleSubmit(async ({ reason, ...fields }) => {
      const correction = {
        ...resolveWorkPeriod(fields, timeZone, original),
        reason,
      };
      const input: OperationInput = original
        ? {
            entity: 'checkInCorrection',
            op: 'update',
            entityId: original.id,
            payload: correction,
          }
        : {
            entity: 'manualEntry',
            op: 'create',
            entityId: createId(),
            payload: {
              ...correction,
              memberId: fields.memberId,
              siteId: fields.siteId,
            },
          };
      const baseUpdatedAt =
        original?.history[original.history.length - 1]?.changedAt;
      await dispatch(
        enqueueOperation(input, { subject: memberName, baseUpdatedAt }),
      );
      showToast({ message: t('attendance.editor.saved') });
      setIsSaved(true);
    }),
  );

  const footer = (
    <SaveFooter
      label={t(
        isConfirming ? 'attendance.editor.confirm' : 'attendance.editor.save',
      )}
      action={save}
      isSaved={isSaved}
      onPress={() => save.run()}
    />
  );

  return (
    <StackScreen
      title={t(
        original
          ? 'attendance.editor.correctTitle'
          : 'attendance.editor.addTitle',
      )}
      isScrollable
      footer={footer}
    >
      <Stack gap="lg">
        {original ? (
          <Stack>
            <Typography variant="title">{memberName}</Typography>
            <Typography variant="caption" color="textSecondary">
              {sites[original.siteId]?.name}
            </Typography>
          </Stack>
        ) : (
          <ManualEntryFields form={form} />
        )}
        <FormDateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('attendance.editor.date')}
        />
        <FormDateTimeField
          control={control}
          name="inTime"
          mode="time"
          placeholder={t('attendance.editor.chooseTime')}
          label={t('attendance.editor.inTime')}
        />
        <FormDateTimeField
          control={control}
          name="outTime"
          mode="time"
          placeholder={t('attendance.editor.chooseTime')}
          label={t('attendance.editor.outTime')}
        />
        {period && <WorkPeriodTotal period={period} timeZone={timeZone} />}
        <FormTextField
          control={control}
          name="reason"
          multiline
          maxLength={MAX_REASON_LENGTH}
          label={t('attendance.editor.reason')}
          placeholder={t('attendance.editor.reasonPlaceholder')}
          hint={t('attendance.editor.reasonHint')}
        />
        {!canConfirm && (
          <Notice
            tone="neutral"
            message={t('attendance.detail.needsOtherManager')}
          />
        )}
      </Stack>
      <DiscardGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </StackScreen>
  );
}
