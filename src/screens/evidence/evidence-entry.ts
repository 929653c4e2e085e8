import type { Tone } from '../../themes/theme';
import type { Schemas, Submission } from '../../types/rows';
import { STATUS_TONES } from '../../utils/task-status';
import { capitalize } from '../../utils/text';
import { formatLocalDate } from '../../utils/wall-clock';

/** A submission from the cache, or from the history with the fields that only it carries. */
export type EvidenceEntry = Submission & Partial<Schemas['EvidenceEntry']>;

export const SUBMISSION_TONES: Record<Submission['status'], Tone> = {
  pending: STATUS_TONES.submitted,
  approved: STATUS_TONES.approved,
  rejected: STATUS_TONES.rejected,
};

/** "Tue, 12 Jan 2027" for a `YYYY-MM-DD` date. */
export function formatFullDate(date: string): string {
  return capitalize(formatLocalDate(date, 'ddd, D MMM YYYY'));
}
