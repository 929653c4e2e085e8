import { createSelector } from '@reduxjs/toolkit';
import { hasSite } from '../../utils/roles';
import type { RootState } from '../store';
import { selectRows } from './tables';

/** Every member by name, deactivated ones included. */
export const selectMembers = createSelector(
  (state: RootState) => selectRows(state, 'members'),
  members => [...members].sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectActiveMembers = createSelector(selectMembers, members =>
  members.filter(member => member.active),
);

/** The members who can be given work at the site. */
export const selectSiteMembers = createSelector(
  [selectActiveMembers, (_state: RootState, siteId: string) => siteId],
  (members, siteId) => members.filter(member => hasSite(member, siteId)),
);

export const selectSiteMemberOptions = createSelector(
  selectSiteMembers,
  members => members.map(member => ({ value: member.id, label: member.name })),
);
