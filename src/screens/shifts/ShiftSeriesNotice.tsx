import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectIsSeriesPending } from '../../redux/selectors/schedules';
import type { Site } from '../../types/rows';
import type { ShiftSeries } from '../../types/schedules';
import { formatRepeat } from '../../utils/repeats';
import { canWorkAt } from '../../utils/schedules';
import { trimSeconds } from '../../utils/wall-clock';

export interface ShiftSeriesNoticeProps {
  series: ShiftSeries;
  site: Site;
}

/** Stands in for a series that has no shifts in the roster, because it is unsent or paused. */
export function ShiftSeriesNotice({
  series,
  site,
}: ShiftSeriesNoticeProps): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useRow('members', series.memberId);
  const isPending = useStoreSelector(state =>
    selectIsSeriesPending(state, series.id),
  );
  const isPaused = !canWorkAt(member, site);

  if (series.endsOn || !(isPending || isPaused)) {
    return null;
  }
  const period = t('shifts.period', {
    start: trimSeconds(series.startTime),
    end: trimSeconds(series.endTime),
  });
  return (
    <Notice
      tone={isPaused ? 'danger' : 'warning'}
      icon={Repeat}
      title={t(
        isPaused ? 'taskEditor.series.needsMember' : 'tasks.card.waitingToSend',
      )}
      message={[member?.name, formatRepeat(t, series.weekdays), period].join(
        ' · ',
      )}
      onPress={() =>
        navigation.navigate('ShiftEditor', { seriesId: series.id })
      }
    />
  );
}
