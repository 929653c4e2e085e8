import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormTextField } from '../../components/forms/FormTextField';
import { Stepper } from '../../components/inputs/Stepper';
import { Row } from '../../components/layout/Row';
import { FormDateTimeField } from '../../containers/DateTimeField';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectSiteOptions } from '../../redux/selectors/sites';
import type { RouteProps, Routes } from '../../types/routes/routes';
import { HOUR_MS, toMoment } from '../../utils/dates';
import { MAX_PHOTO_COUNT } from '../../utils/task-status';
import { AssignmentFields } from './AssignmentFields';
import { EditorGate } from './EditorGate';
import { EditorScreen } from './EditorScreen';
import { RepeatFields } from './RepeatFields';
import {
  buildTaskOperations,
  buildTaskValues,
  createTaskSchema,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_TITLE_LENGTH,
  type TaskTarget,
  type TaskValues,
} from './task-form';
import { useEditorContext } from './useEditorContext';

const DEFAULT_LEAD_MS = 3 * HOUR_MS;
const DEFAULT_DUE_HOUR = 22;
// On a narrow phone or with large text, the two fields wrap onto separate lines.
const DATE_FIELD_WIDTH = 200;
const TIME_FIELD_WIDTH = 132;

/** On the hour: two to three hours from now, or in the evening of the day at `dayMs`. */
function getDefaultDueMs(dayMs: number | undefined, timeZone: string): number {
  const due = dayMs
    ? toMoment(dayMs + 12 * HOUR_MS, timeZone).hour(DEFAULT_DUE_HOUR)
    : toMoment(Date.now() + DEFAULT_LEAD_MS, timeZone);
  return due.startOf('hour').valueOf();
}

interface TaskFormProps {
  target: TaskTarget;
  params: Routes['TaskEditor'];
}

function TaskForm({ target, params }: TaskFormProps): JSX.Element {
  const { t } = useTranslation();
  const siteOptions = useStoreSelector(selectSiteOptions);
  const context = useEditorContext(target, params, (values, timeZone) =>
    buildTaskValues(
      target,
      params.isRepeating ? { ...values, repeat: 'daily' } : values,
      getDefaultDueMs(params.dueAtMs, timeZone),
      timeZone,
    ),
  );
  const form = useForm<TaskValues>({
    defaultValues: context.initialValues,
    resolver: zodResolver(createTaskSchema(t, context)),
  });
  const { control } = form;
  const { fontScale } = useWindowDimensions();
  const { occurrence, series } = context.target;
  const isNew = !occurrence && !series;
  const isNewSeries = useWatch({ control, name: 'repeat' }) !== 'none' && isNew;

  return (
    <EditorScreen
      entity="task"
      context={context}
      form={form}
      buildOperations={(values, scope) =>
        buildTaskOperations(context, values, scope)
      }
      getSubject={values => values.title}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('taskEditor.title')}
        placeholder={t('taskEditor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <AssignmentFields
        siteLabel={t('taskEditor.site')}
        memberLabel={t('taskEditor.assignee')}
        siteOptions={isNew ? siteOptions : undefined}
      />
      <Row gap="sm" align="flex-start" wrap>
        {(isNew || occurrence) && (
          <View
            style={[styles.date, { minWidth: DATE_FIELD_WIDTH * fontScale }]}
          >
            <FormDateTimeField
              control={control}
              name="date"
              mode="date"
              label={t(
                isNewSeries
                  ? 'taskEditor.repeat.startDate'
                  : 'taskEditor.task.date',
              )}
            />
          </View>
        )}
        <View style={[styles.time, { minWidth: TIME_FIELD_WIDTH * fontScale }]}>
          <FormDateTimeField
            control={control}
            name="time"
            mode="time"
            label={t('taskEditor.task.time')}
          />
        </View>
      </Row>
      <RepeatFields context={context} />
      <Controller
        control={control}
        name="photosRequired"
        render={({ field }) => (
          <Stepper
            label={t('taskEditor.photos')}
            min={1}
            max={MAX_PHOTO_COUNT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('taskEditor.instructions')}
        placeholder={t('taskEditor.instructionsPlaceholder')}
        maxLength={MAX_INSTRUCTIONS_LENGTH}
        multiline
      />
    </EditorScreen>
  );
}

export function TaskEditorScreen({
  route: { params },
}: RouteProps<'TaskEditor'>): JSX.Element {
  const { t } = useTranslation();
  const occurrence = useRow('tasks', params.taskId);
  const series = useRow(
    'taskSeries',
    occurrence?.occurrenceDate ? occurrence.seriesId : params.seriesId,
  );
  const isNew = !params.taskId && !params.seriesId;
  const target = { occurrence, series };
  return (
    <EditorGate
      title={t(
        isNew ? 'taskEditor.task.newTitle' : 'taskEditor.task.editTitle',
      )}
      isNew={isNew}
      target={target}
    >
      <TaskForm target={target} params={params} />
    </EditorGate>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2 },
});
