import { selectMemberId } from './identity';
import type { RootState } from '../store';
import { createRowIndex } from './tables';

const selectSubmissionsByStatus = createRowIndex('submissions', row =>
  row.isComplete ? row.status : null,
);

export function selectReviewQueueCount(state: RootState): number {
  const memberId = selectMemberId(state);
  return selectSubmissionsByStatus(state)('pending').filter(
    row => row.memberId !== memberId,
  ).length;
}
