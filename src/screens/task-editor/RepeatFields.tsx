import type { JSX } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import {
  EVERY_WEEKDAY,
  formatWeekday,
  REPEATS,
  type Repeat,
} from '../../utils/repeats';
import { getIsoWeekday } from '../../utils/wall-clock';
import {
  findChangedWeekdays,
  type EditorContext,
  type ScheduleValues,
} from './schedule-form';

export interface RepeatFieldsProps {
  context: EditorContext<ScheduleValues>;
}

export function RepeatFields({
  context: { target, initialValues },
}: RepeatFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ScheduleValues>();
  const repeat = useController({ control, name: 'repeat' });
  const weekdays = useController({ control, name: 'weekdays' });
  const repeats = REPEATS.filter(value => value !== 'none' || !target.series);
  const changesLaterOccurrences =
    target.series &&
    target.occurrence &&
    findChangedWeekdays(initialValues, getValues());

  function selectRepeat(value: Repeat): void {
    if (value === 'weekly' && weekdays.field.value.length === 0) {
      weekdays.field.onChange([getIsoWeekday(getValues('date'))]);
    }
    repeat.field.onChange(value);
  }

  return (
    <Stack gap="md">
      <ChoiceChips
        label={t('taskEditor.repeat.label')}
        options={repeats.map(value => ({
          value,
          label: t(`taskEditor.repeat.${value}`),
        }))}
        value={repeat.field.value}
        onChange={selectRepeat}
      />
      {repeat.field.value === 'weekly' && (
        <ChoiceChips
          isMultiple
          isSingleRow
          label={t('taskEditor.repeat.days')}
          options={EVERY_WEEKDAY.map(value => ({
            value,
            label: formatWeekday(value, 'dd'),
            description: formatWeekday(value, 'dddd'),
          }))}
          value={weekdays.field.value}
          error={weekdays.fieldState.error?.message}
          onChange={weekdays.field.onChange}
        />
      )}
      {changesLaterOccurrences && (
        <Typography variant="caption" color="textSecondary">
          {t('taskEditor.repeat.laterHint')}
        </Typography>
      )}
    </Stack>
  );
}
