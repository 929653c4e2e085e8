import { createSelector } from '@reduxjs/toolkit';
import type { Shift } from '../../types/schedules';
import { sortBy } from '../../utils/collections';
import { canWorkAt } from '../../utils/schedules';
import type { RootState } from '../store';
import { selectMemberId } from './identity';
import { selectActiveSites } from './sites';
import { createRowIndex, selectRows, selectTable } from './tables';

/** These indexes include deleted shifts and ended series. */
export const selectShiftsByMember = createRowIndex(
  'shifts',
  row => row.memberId,
);
export const selectShiftsBySite = createRowIndex('shifts', row => row.siteId);
export const selectShiftSeriesBySite = createRowIndex(
  'shiftSeries',
  row => row.siteId,
);
export const selectTaskSeriesBySite = createRowIndex(
  'taskSeries',
  row => row.siteId,
);

/** The member's shifts, past ones included, by start time. */
export const selectOwnShifts = createSelector(
  (state: RootState) => selectShiftsByMember(state)(selectMemberId(state)),
  (shifts): Shift[] =>
    sortBy(
      shifts.filter(shift => !shift.deleted),
      shift => Date.parse(shift.startsAt),
    ),
);

/** True until the server has created the series and its occurrences. */
export function selectIsSeriesPending(
  state: RootState,
  seriesId: string,
): boolean {
  const { taskSeries, shiftSeries } = state.cache.tables;
  return !taskSeries?.[seriesId] && !shiftSeries?.[seriesId];
}

export const selectPendingTaskSeries = createSelector(
  (state: RootState) => selectRows(state, 'taskSeries'),
  (state: RootState) => state.cache.tables.taskSeries,
  (seriesList, cached) =>
    seriesList.filter(series => !cached?.[series.id] && !series.endsOn),
);

/** The sites with task series whose member can no longer work there. */
export const selectPausedSeriesCounts = createSelector(
  selectActiveSites,
  selectTaskSeriesBySite,
  (state: RootState) => selectTable(state, 'members'),
  (sites, getSeries, members) =>
    sites
      .map(site => ({
        site,
        count: getSeries(site.id).filter(
          series =>
            !series.endsOn && !canWorkAt(members[series.memberId], site),
        ).length,
      }))
      .filter(({ count }) => count > 0),
);

export const selectHasShifts = createSelector(
  (state: RootState) => selectRows(state, 'shifts'),
  (state: RootState) => selectRows(state, 'shiftSeries'),
  (shifts, seriesList) =>
    shifts.some(shift => !shift.deleted) ||
    seriesList.some(series => !series.endsOn),
);
