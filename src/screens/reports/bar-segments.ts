import type { Tone } from '../../themes/theme';
import type { DayCounts } from './report-figures';

export const CHART_HEIGHT = 88;
const SEGMENT_GAP = 1;
/** Keeps one rejection visible on a day with hundreds of approvals. */
const MIN_SEGMENT_HEIGHT = 2;
/** Leaves room for the gaps and minimum heights of two more segments. */
const MAX_BAR_HEIGHT = CHART_HEIGHT - 2 * (SEGMENT_GAP + MIN_SEGMENT_HEIGHT);

export interface BarSegment {
  tone: Tone;
  y: number;
  height: number;
}

/** Stacks a day's counts from the baseline. A day with none gets a neutral stub. */
export function buildBarSegments(
  day: DayCounts,
  maxCount: number,
): BarSegment[] {
  const counts: [Tone, number][] = [
    ['success', day.approvedCount],
    ['warning', day.pendingCount],
    ['danger', day.rejectedCount],
  ];
  const segments: BarSegment[] = [];
  let bottom = CHART_HEIGHT;
  for (const [tone, count] of counts) {
    if (count > 0) {
      const height = Math.max(
        (count / maxCount) * MAX_BAR_HEIGHT,
        MIN_SEGMENT_HEIGHT,
      );
      segments.push({ tone, y: bottom - height, height });
      bottom -= height + SEGMENT_GAP;
    }
  }
  return segments.length > 0
    ? segments
    : [{ tone: 'neutral', y: CHART_HEIGHT - 1, height: 1 }];
}
