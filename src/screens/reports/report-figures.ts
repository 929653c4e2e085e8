import type { TFunction } from 'i18next';
import type { Schemas } from '../../types/rows';

export type ReportSummary = Schemas['ReportSummary'];
export type ReportRow = Schemas['ReportRow'];
export type Figures = Schemas['Figures'];
export type DayCounts = Schemas['DayCounts'];

export function formatNumber(t: TFunction, value: number): string {
  return t('reports.number', { value });
}

/** A rate is null when its denominator is 0. */
export function formatPercent(t: TFunction, value: number | null): string {
  return value === null ? '—' : t('reports.percent', { value });
}

export function countSubmissions(counts: DayCounts | Figures): number {
  return counts.approvedCount + counts.pendingCount + counts.rejectedCount;
}

/** Any task, submission or check-in gives its member a row. */
export function hasActivity(summary: ReportSummary): boolean {
  return summary.members.length > 0;
}
