import { createSelector } from '@reduxjs/toolkit';
import { buildReviewSections } from '../../utils/review-queue';
import type { RootState } from '../store';
import { selectMemberId } from './identity';
import { selectQueueItems } from './sync';
import { createRowIndex, selectTable } from './tables';

const selectSubmissionsByStatus = createRowIndex('submissions', row =>
  row.isComplete ? row.status : null,
);

const selectPendingSubmissions = (state: RootState) =>
  selectSubmissionsByStatus(state)('pending');

const selectReviewableSubmissions = createSelector(
  [selectPendingSubmissions, selectMemberId],
  (submissions, memberId) =>
    submissions.filter(row => row.memberId !== memberId),
);

export const selectReviewSections = createSelector(
  [
    selectReviewableSubmissions,
    (state: RootState) => selectTable(state, 'sites'),
  ],
  buildReviewSections,
);

/** The reviewable submissions in the order of the list. */
export const selectReviewQueue = createSelector(
  selectReviewSections,
  sections => sections.flatMap(section => section.submissions),
);

export function selectReviewQueueCount(state: RootState): number {
  return selectReviewableSubmissions(state).length;
}

export function selectOwnPendingCount(state: RootState): number {
  return selectPendingSubmissions(state).length - selectReviewQueueCount(state);
}

/** This phone's decisions that reached the server after another reviewer's. */
export const selectSupersededDecisions = createSelector(
  selectQueueItems,
  items => items.filter(item => item.lastError === 'already_reviewed'),
);
