import { createSelector } from '@reduxjs/toolkit';
import type { Submission } from '../../types/rows';
import { groupBy, sortBy } from '../../utils/collections';
import {
  createEvidenceMatcher,
  type EvidenceFilter,
} from '../../utils/evidence-filter';
import type { RootState } from '../store';
import { selectCompany } from './identity';
import { selectRows, selectTable } from './tables';
import { selectSubmissionsByTask } from './tasks';

function sortNewestFirst(submissions: Submission[]): Submission[] {
  return sortBy(submissions, row => -Date.parse(row.capturedAt));
}

/** The part of the evidence history that the cache holds. */
export const selectCachedEvidence = createSelector(
  [
    (state: RootState) => selectRows(state, 'submissions'),
    (state: RootState) => selectTable(state, 'sites'),
    selectCompany,
    (_state: RootState, filter: EvidenceFilter) => filter,
  ],
  (submissions, sites, company, filter) => {
    const rowsByTimeZone = groupBy(
      submissions,
      row => (sites[row.siteId] ?? company).timeZone,
    );
    return sortNewestFirst(
      [...rowsByTimeZone].flatMap(([timeZone, rows]) =>
        rows.filter(createEvidenceMatcher(filter, timeZone)),
      ),
    );
  },
);

export const selectCachedAttempts = createSelector(
  (state: RootState, taskId: string) => selectSubmissionsByTask(state)(taskId),
  submissions => sortNewestFirst(submissions.filter(row => row.isComplete)),
);
