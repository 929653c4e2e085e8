import { useMemo } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import { selectTaskSeriesBySite } from '../../redux/selectors/schedules';
import type { TaskSeries } from '../../types/schedules';
import { sortBy } from '../../utils/collections';
import { hasEnded } from '../../utils/schedules';
import { getLocalDate } from '../../utils/wall-clock';

export function useSiteToday(siteId: string): string {
  const timeZone = useStoreSelector(state => selectSiteTimeZone(state, siteId));
  return getLocalDate(useNow(), timeZone);
}

/** The site's task series that have not ended, by due time. */
export function useSiteSeries(siteId: string): TaskSeries[] {
  const seriesList = useStoreSelector(state =>
    selectTaskSeriesBySite(state)(siteId),
  );
  const today = useSiteToday(siteId);
  return useMemo(
    () =>
      sortBy(
        seriesList.filter(series => !hasEnded(series, today)),
        series => series.dueTime,
      ),
    [seriesList, today],
  );
}
