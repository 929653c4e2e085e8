import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectRows } from './tables';

/** The member's sites by name, archived ones included. */
export const selectSites = createSelector(
  (state: RootState) => selectRows(state, 'sites'),
  sites => [...sites].sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectActiveSites = createSelector(selectSites, sites =>
  sites.filter(site => !site.archived),
);

export const selectSiteOptions = createSelector(selectActiveSites, sites =>
  sites.map(site => ({
    value: site.id,
    label: site.name,
    description: site.addressText,
  })),
);
