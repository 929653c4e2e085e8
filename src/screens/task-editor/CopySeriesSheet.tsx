import { zodResolver } from '@hookform/resolvers/zod';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { JSX } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { FormMultiSelectField } from '../../components/forms/FormMultiSelectField';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import type { Option } from '../../components/inputs/option';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useRow } from '../../hooks/useRow';
import {
  enqueueOperations,
  type QueueEntry,
} from '../../redux/thunks/schedules';
import type { TaskSeries } from '../../types/schedules';
import { createId } from '../../utils/ids';
import { formatRepeat, isSameWeekdays } from '../../utils/repeats';
import { trimSeconds } from '../../utils/wall-clock';
import { AssignmentFields } from './AssignmentFields';
import { createAssignmentShape } from './schedule-form';
import { useSiteSeries, useSiteToday } from './useSiteSeries';

export interface CopySeriesSheetProps {
  seriesList: TaskSeries[];
  siteOptions: Option[];
  onClose: () => void;
}

function isSameSeries(a: TaskSeries, b: TaskSeries): boolean {
  return (
    a.title === b.title &&
    trimSeconds(a.dueTime) === trimSeconds(b.dueTime) &&
    isSameWeekdays(a.weekdays, b.weekdays)
  );
}

export function CopySeriesSheet({
  seriesList,
  siteOptions,
  onClose,
}: CopySeriesSheetProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const form = useForm({
    defaultValues: {
      siteId: '',
      memberId: '',
      seriesIds: seriesList.map(series => series.id),
    },
    resolver: zodResolver(
      z.object({ ...createAssignmentShape(t), seriesIds: z.array(z.string()) }),
    ),
  });
  const { siteId, memberId, seriesIds } = form.watch();
  const site = useRow('sites', siteId);
  const startsOn = useSiteToday(siteId);
  const existingSeries = useSiteSeries(siteId);
  const chosenSeries = seriesList.filter(series =>
    seriesIds.includes(series.id),
  );
  const newSeries = chosenSeries.filter(
    series => !existingSeries.some(other => isSameSeries(series, other)),
  );
  const duplicateCount = chosenSeries.length - newSeries.length;

  const copy = useAction(async () => {
    const entries = newSeries.map(
      ({
        title,
        instructions,
        weekdays,
        dueTime,
        photosRequired,
      }): QueueEntry => ({
        subject: title,
        input: {
          entity: 'taskSeries',
          op: 'create',
          entityId: createId(),
          payload: {
            siteId,
            memberId,
            startsOn,
            title,
            instructions,
            weekdays,
            dueTime,
            photosRequired,
          },
        },
      }),
    );
    await dispatch(enqueueOperations(entries));
    onClose();
    showToast({
      message: t('taskEditor.copy.done', {
        count: entries.length,
        site: site?.name,
      }),
    });
  });

  return (
    <BottomSheet
      isVisible
      title={t('taskEditor.copy.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('taskEditor.copy.confirm', { count: newSeries.length })}
          disabled={newSeries.length === 0}
          isLoading={copy.isPending}
          onPress={form.handleSubmit(() => copy.run())}
        />
      }
    >
      <FormProvider {...form}>
        <AssignmentFields
          siteLabel={t('taskEditor.copy.targetSite')}
          memberLabel={t('taskEditor.assignee')}
          siteOptions={siteOptions}
        />
      </FormProvider>
      <FormMultiSelectField
        control={form.control}
        name="seriesIds"
        label={t('taskEditor.copy.tasks')}
        icon={ListChecks}
        options={seriesList.map(series => ({
          value: series.id,
          label: series.title,
          description: `${formatRepeat(t, series.weekdays)} · ${trimSeconds(series.dueTime)}`,
        }))}
      />
      {duplicateCount > 0 && (
        <Notice
          tone="neutral"
          message={t('taskEditor.copy.duplicates', { count: duplicateCount })}
        />
      )}
      <ErrorNotice message={copy.errorMessage} />
    </BottomSheet>
  );
}
