import { zodResolver } from '@hookform/resolvers/zod';
import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { FormSelectField } from '../../components/forms/FormSelectField';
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
import {
  selectCheckInsByMember,
  selectCheckInSites,
  selectSiteColleagues,
} from '../../redux/selectors/attendance';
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
import { hasSite } from '../../utils/roles';
import {
  convertToTypedHours,
  isSamePeriod,
  resolveWorkPeriod,
} from '../../utils/typed-hours';
import { getLocalDate } from '../../utils/wall-clock';
import { getDefaultSiteId } from '../task-editor/schedule-form';
import {
  createHoursSchema,
  hasAllTimes,
  MAX_REASON_LENGTH,
  type HoursFormValues,
} from './hours-form';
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
  const colleagues = useStoreSelector(selectSiteColleagues);
  const activeSites = useStoreSelector(selectCheckInSites);
  const listMemberCheckIns = useStoreSelector(selectCheckInsByMember);
  const getSiteTimeZone = (siteId: string) =>
    (sites[siteId] ?? company).timeZone;

  function listMemberSites(id: string): typeof activeSites {
    const member = members[id];
    return activeSites.filter(site => !member || hasSite(member, site.id));
  }

  const { control, handleSubmit, watch, formState } = useForm<HoursFormValues>({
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
          siteId: getDefaultSiteId(listMemberSites(memberId)),
          date: date ?? getLocalDate(Date.now(), company.timeZone),
          inTime: '',
          outTime: '',
          reason: '',
        },
  });
  const values = watch();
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
          <>
            <FormSelectField
              control={control}
              name="memberId"
              icon={User}
              label={t('attendance.editor.person')}
              placeholder={t('attendance.day.choosePerson')}
              options={colleagues
                .filter(
                  member => !values.siteId || hasSite(member, values.siteId),
                )
                .map(({ id, name }) => ({ value: id, label: name }))}
            />
            <FormSelectField
              control={control}
              name="siteId"
              icon={Building2}
              label={t('attendance.editor.site')}
              placeholder={t('checkIn.chooseSite')}
              options={listMemberSites(values.memberId).map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
            />
          </>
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
