import Repeat from 'lucide-react-native/icons/repeat';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/indicators/Chip';
import { useRow } from '../../hooks/useRow';
import { formatRepeat } from '../../utils/repeats';

export interface RepeatChipProps {
  seriesId: string;
}

export function RepeatChip({ seriesId }: RepeatChipProps): JSX.Element {
  const { t } = useTranslation();
  const taskSeries = useRow('taskSeries', seriesId);
  const shiftSeries = useRow('shiftSeries', seriesId);
  // A member who covers one occurrence does not receive its series.
  const series = taskSeries ?? shiftSeries;
  return (
    <Chip
      icon={Repeat}
      label={
        series
          ? formatRepeat(t, series.weekdays)
          : t('taskEditor.repeat.unknown')
      }
    />
  );
}
