import { createSelector } from '@reduxjs/toolkit';
import {
  isUnconfirmed,
  isVerifiedOnSite,
  sumWorkedMs,
  type CheckIn,
} from '../../utils/attendance';
import { groupBy, sortBy } from '../../utils/collections';
import { toMoment } from '../../utils/dates';
import { hasRole, hasSite } from '../../utils/roles';
import {
  buildSiteStatus,
  listOpenCheckIns,
  sortWorstFirst,
  type SiteStatus,
} from '../../utils/site-status';
import type { RootState } from '../store';
import { selectCompany, selectCurrentMember, selectMemberId } from './identity';
import { selectActiveMembers, selectMembers } from './members';
import { LATEST_RESULTS } from './memoization';
import { selectSites } from './sites';
import { createRowIndex, selectRows, selectTable } from './tables';
import { selectTodayTasks } from './tasks';

const selectNow = (_state: RootState, nowMs: number) => nowMs;

export const selectCheckInsByMember = createRowIndex(
  'checkIns',
  row => row.memberId,
);
const selectCheckInsBySite = createRowIndex('checkIns', row => row.siteId);

export function selectOwnCheckIns(state: RootState): readonly CheckIn[] {
  return selectCheckInsByMember(state)(selectMemberId(state));
}

export function selectOpenCheckIn(state: RootState): CheckIn | undefined {
  return selectOwnCheckIns(state).find(checkIn => !checkIn.outAt);
}

/** The closed check-ins since Monday, in the company's time zone. */
export const selectOwnWeekMs = createSelector(
  [
    selectOwnCheckIns,
    (state: RootState) => selectCompany(state).timeZone,
    selectNow,
  ],
  (checkIns, timeZone, nowMs) => {
    const weekStartMs = toMoment(nowMs, timeZone).startOf('isoWeek').valueOf();
    return sumWorkedMs(
      checkIns.filter(checkIn => Date.parse(checkIn.inAt) >= weekStartMs),
    );
  },
  LATEST_RESULTS,
);

export const selectUnconfirmedCheckIns = createSelector(
  (state: RootState) => selectRows(state, 'checkIns'),
  checkIns =>
    sortBy(
      checkIns.filter(isUnconfirmed),
      checkIn => -Date.parse(checkIn.inAt),
    ),
);

const selectOwnSites = createSelector(
  selectSites,
  selectCurrentMember,
  (sites, member) => sites.filter(site => hasSite(member, site.id)),
);

export const selectCheckInSites = createSelector(selectOwnSites, sites =>
  sites.filter(site => !site.archived),
);

/** Nobody is expected for the shift of a deactivated member or at an archived site. */
export const selectExpectedShifts = createSelector(
  (state: RootState) => selectRows(state, 'shifts'),
  (state: RootState) => selectTable(state, 'members'),
  (state: RootState) => selectTable(state, 'sites'),
  (shifts, members, sites) =>
    shifts.filter(
      shift =>
        !shift.deleted &&
        members[shift.memberId]?.active &&
        !sites[shift.siteId]?.archived,
    ),
);

/** Worst first, then by name. */
export const selectSiteStatuses = createSelector(
  [
    selectOwnSites,
    selectCheckInsBySite,
    selectExpectedShifts,
    (state: RootState) => selectRows(state, 'shiftAlerts'),
    (state: RootState, nowMs: number) =>
      selectTodayTasks(state, 'team', nowMs).today,
    selectNow,
  ],
  (sites, getCheckIns, shifts, alerts, tasks, nowMs): SiteStatus[] => {
    const shiftsBySite = groupBy(shifts, shift => shift.siteId);
    const tasksBySite = groupBy(tasks, ({ task }) => task.siteId);
    const statuses = sites.map(site => {
      const rows = {
        checkIns: getCheckIns(site.id),
        shifts: shiftsBySite.get(site.id) ?? [],
        tasks: tasksBySite.get(site.id) ?? [],
        alerts,
      };
      return buildSiteStatus(site, rows, nowMs);
    });
    return sortWorstFirst(statuses);
  },
  LATEST_RESULTS,
);

/** Unlike `selectSiteStatuses` it reads no tasks, so a submission or a review does not rerun it. */
export const selectOnSiteCount = createSelector(
  [selectOwnSites, selectCheckInsBySite, selectNow],
  (sites, getCheckIns, nowMs) =>
    sites
      .flatMap(site => listOpenCheckIns(getCheckIns(site.id), nowMs))
      .filter(isVerifiedOnSite).length,
  LATEST_RESULTS,
);

/** The members who share a site with this one. Deactivated members keep their hours. */
export const selectSiteColleagues = createSelector(
  selectMembers,
  selectCurrentMember,
  (members, viewer) =>
    members.filter(
      member =>
        viewer.role === 'owner' ||
        viewer.siteIds.some(siteId => hasSite(member, siteId)),
    ),
);

/** The members whose sites this one may change. Only the Owner assigns a Manager. */
export const selectAssignableMembers = createSelector(
  selectActiveMembers,
  selectCurrentMember,
  (members, editor) => members.filter(member => !hasRole(member, editor.role)),
);
