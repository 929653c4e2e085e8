import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { FormDateTimeField } from '../../containers/DateTimeField';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectShiftsBySite } from '../../redux/selectors/schedules';
import { selectSiteOptions } from '../../redux/selectors/sites';
import { selectTable } from '../../redux/selectors/tables';
import type { RouteProps, Routes } from '../../types/routes/routes';
import { getLocalDate } from '../../utils/wall-clock';
import { AssignmentFields } from '../task-editor/AssignmentFields';
import { EditorGate } from '../task-editor/EditorGate';
import { EditorScreen } from '../task-editor/EditorScreen';
import { RepeatFields } from '../task-editor/RepeatFields';
import { useEditorContext } from '../task-editor/useEditorContext';
import {
  buildShiftOperations,
  createShiftSchema,
  getInitialPeriod,
  type ShiftTarget,
  type ShiftValues,
} from './shift-form';

interface ShiftFormProps {
  target: ShiftTarget;
  params: Routes['ShiftEditor'];
}

function ShiftForm({ target, params }: ShiftFormProps): JSX.Element {
  const { t } = useTranslation();
  const siteOptions = useStoreSelector(selectSiteOptions);
  const members = useStoreSelector(state => selectTable(state, 'members'));
  const getSiteShifts = useStoreSelector(selectShiftsBySite);
  const context = useEditorContext(target, params, (values, timeZone) => {
    const shifts = getSiteShifts(values.siteId).filter(shift => !shift.deleted);
    const template =
      shifts.find(shift => shift.memberId === values.memberId) ?? shifts[0];
    const date = params.date ?? getLocalDate(Date.now(), timeZone);
    return { ...values, ...getInitialPeriod(target, date, template, timeZone) };
  });
  const form = useForm<ShiftValues>({
    defaultValues: context.initialValues,
    resolver: zodResolver(createShiftSchema(t, context)),
  });
  const { control } = form;
  const [repeat, startTime, endTime] = useWatch({
    control,
    name: ['repeat', 'startTime', 'endTime'],
  });
  const { occurrence, series } = context.target;
  const isNew = !occurrence && !series;

  return (
    <EditorScreen
      entity="shift"
      context={context}
      form={form}
      buildOperations={(values, scope) =>
        buildShiftOperations(context, values, scope)
      }
      getSubject={values =>
        members[values.memberId]?.name ?? t('shifts.week.needsCover')
      }
    >
      <AssignmentFields
        siteLabel={t('taskEditor.site')}
        memberLabel={t('shifts.member')}
        siteOptions={isNew ? siteOptions : undefined}
      />
      {(isNew || occurrence) && (
        <FormDateTimeField
          control={control}
          name="date"
          mode="date"
          label={t(
            isNew && repeat !== 'none'
              ? 'taskEditor.repeat.startDate'
              : 'shifts.editor.date',
          )}
        />
      )}
      <Row gap="sm" align="flex-start">
        <View style={styles.time}>
          <FormDateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t('shifts.startTime')}
          />
        </View>
        <View style={styles.time}>
          <FormDateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t('shifts.endTime')}
            hint={endTime < startTime ? t('shifts.nextDay') : undefined}
          />
        </View>
      </Row>
      <RepeatFields context={context} />
    </EditorScreen>
  );
}

export function ShiftEditorScreen({
  route: { params },
}: RouteProps<'ShiftEditor'>): JSX.Element {
  const { t } = useTranslation();
  const occurrence = useRow('shifts', params.shiftId);
  const series = useRow(
    'shiftSeries',
    occurrence?.occurrenceDate ? occurrence.seriesId : params.seriesId,
  );
  const isNew = !params.shiftId && !params.seriesId;
  const target = { occurrence, series };
  return (
    <EditorGate
      title={t(isNew ? 'shifts.editor.newTitle' : 'shifts.editor.editTitle')}
      isNew={isNew}
      target={target}
    >
      <ShiftForm target={target} params={params} />
    </EditorGate>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
