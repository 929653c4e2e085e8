import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '../../utils/collections';
import { hasSite } from '../../utils/roles';
import type { RootState } from '../store';
import { selectCurrentMember } from './identity';
import { selectDraftCount, selectQueueItems } from './sync';
import { selectRows } from './tables';

export const selectMembersByName = createSelector(
  (state: RootState) => selectRows(state, 'members'),
  members => sortBy(members, member => member.name.toLowerCase()),
);

export function selectActiveMemberCount(state: RootState): number {
  return selectRows(state, 'members').filter(member => member.active).length;
}

/** The sites to which the current member can add people. */
export const selectGrantableSites = createSelector(
  (state: RootState) => selectRows(state, 'sites'),
  selectCurrentMember,
  (sites, member) =>
    sortBy(
      sites.filter(
        site => !site.archived && (site.isQueued || hasSite(member, site.id)),
      ),
      site => site.name.toLowerCase(),
    ),
);

/** Queued actions and drafts: what a sign-out leaves on the phone. */
export function selectUnsentWorkCount(state: RootState): number {
  return selectQueueItems(state).length + selectDraftCount(state);
}
