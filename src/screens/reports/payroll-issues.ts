import type { TFunction } from 'i18next';
import { formatDateTime } from '../../utils/dates';
import type { ReportSummary } from './report-figures';

/** Something that can still change the month's hours, and the members it concerns. */
export interface PayrollIssue {
  kind: 'unconfirmed' | 'open' | 'unsynced';
  title: string;
  hint: string;
  members: { id: string; name: string; detail?: string }[];
}

export function listPayrollIssues(
  t: TFunction,
  summary: ReportSummary,
): PayrollIssue[] {
  const { totals, members, unsyncedMembers } = summary;
  const issues: PayrollIssue[] = [
    {
      kind: 'unconfirmed',
      title: t('reports.completeness.unconfirmed', {
        count: totals.unconfirmedCount,
        hours: totals.unconfirmedHours,
      }),
      hint: t('reports.completeness.unconfirmedHint'),
      members: members
        .filter(({ figures }) => figures.unconfirmedCount > 0)
        .map(({ id, name, figures }) => ({
          id,
          name,
          detail: t('reports.completeness.memberUnconfirmed', {
            hours: figures.unconfirmedHours,
          }),
        })),
    },
    {
      kind: 'open',
      title: t('reports.completeness.open', { count: totals.openCheckInCount }),
      hint: t('reports.completeness.openHint'),
      members: members.filter(({ figures }) => figures.openCheckInCount > 0),
    },
    {
      kind: 'unsynced',
      title: t('reports.completeness.unsynced', {
        count: unsyncedMembers.length,
      }),
      hint: t('reports.completeness.unsyncedHint'),
      members: unsyncedMembers.map(({ id, name, syncedAt }) => ({
        id,
        name,
        detail: syncedAt
          ? t('reports.completeness.memberSynced', {
              time: formatDateTime(syncedAt),
            })
          : t('reports.completeness.memberNotSignedIn'),
      })),
    },
  ];
  return issues.filter(issue => issue.members.length > 0);
}
