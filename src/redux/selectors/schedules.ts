import { createSelector } from '@reduxjs/toolkit';
import type { Shift } from '../../types/schedules';
import { sortBy } from '../../utils/collections';
import type { RootState } from '../store';
import { selectMemberId } from './identity';
import { createRowIndex } from './tables';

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
