import type { Submission, Table } from '../types/rows';
import { groupBy, sortBy } from './collections';

export interface ReviewSection {
  /** Null for the flagged submissions of every site. */
  siteId: string | null;
  submissions: Submission[];
}

/** Returns flagged work first, then the sites by name. Each section starts with its oldest. */
export function buildReviewSections(
  submissions: readonly Submission[],
  sites: Table<'sites'>,
): ReviewSection[] {
  const groups = groupBy(
    sortBy(submissions, row => Date.parse(row.capturedAt)),
    row => (row.flags.length > 0 ? null : row.siteId),
  );
  const getSortKey = ({ siteId }: ReviewSection) =>
    siteId === null ? '' : (sites[siteId]?.name ?? siteId);
  return [...groups]
    .map(([siteId, rows]) => ({ siteId, submissions: rows }))
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
}

/** Returns the submission after `currentId`, wrapping around to those that were skipped. */
export function findNextSubmission(
  queue: readonly Submission[],
  currentId: string | null,
): Submission | undefined {
  const index = queue.findIndex(row => row.id === currentId);
  return queue[index + 1] ?? queue.find(row => row.id !== currentId);
}
