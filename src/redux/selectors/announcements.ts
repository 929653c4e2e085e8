import { createSelector } from '@reduxjs/toolkit';
import type { TableRow } from '../../types/rows';
import { sortBy } from '../../utils/collections';
import type { RootState } from '../store';
import { selectMemberId } from './identity';
import { selectRows } from './tables';

export type Announcement = TableRow<'announcements'>;

/** The number of announcements in a snapshot, and in each older page. */
export const ANNOUNCEMENT_PAGE_SIZE = 30;

/** Newest first. */
export const selectAnnouncements = createSelector(
  (state: RootState) => selectRows(state, 'announcements'),
  announcements => sortBy(announcements, ({ sentAt }) => -Date.parse(sentAt)),
);

const selectReadIds = createSelector(
  (state: RootState) => selectRows(state, 'announcementReads'),
  reads => new Set(reads.map(read => read.announcementId)),
);

export function selectIsUnread(
  state: RootState,
  { id, authorId }: Announcement,
): boolean {
  return authorId !== selectMemberId(state) && !selectReadIds(state).has(id);
}

/** Counts the newest page only, so that scrolling to older pages does not raise the badge. */
export function selectUnreadAnnouncementCount(state: RootState): number {
  return selectAnnouncements(state)
    .slice(0, ANNOUNCEMENT_PAGE_SIZE)
    .filter(announcement => selectIsUnread(state, announcement)).length;
}
