import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { useStoreSelector } from '../../hooks/store';
import { selectHasRole } from '../../redux/selectors/identity';
import {
  selectPausedSeriesCounts,
  selectPendingTaskSeries,
} from '../../redux/selectors/schedules';
import { SeriesCard } from './SeriesCard';

/** The series that have no tasks in the list, because they are unsent or paused. */
export function PendingSeriesList(): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const pendingSeries = useStoreSelector(selectPendingTaskSeries);
  const pausedCounts = useStoreSelector(selectPausedSeriesCounts);

  if (!isManager) {
    return null;
  }
  return (
    <>
      {pausedCounts.map(({ site, count }) => (
        <Notice
          key={site.id}
          tone="warning"
          message={t('taskEditor.series.paused', { count, site: site.name })}
          onPress={() =>
            navigation.navigate('TaskSeriesList', { siteId: site.id })
          }
        />
      ))}
      {pendingSeries.map(series => (
        <SeriesCard
          key={series.id}
          series={series}
          onPress={() =>
            navigation.navigate('TaskEditor', { seriesId: series.id })
          }
        />
      ))}
    </>
  );
}
