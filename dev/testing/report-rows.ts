import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/types/rows';
import { MANAGER, SITE, STAFF } from './rows';

export function buildFigures(
  overrides: Partial<Schemas['Figures']> = {},
): Schemas['Figures'] {
  return {
    approvedCount: 3,
    rejectedCount: 1,
    pendingCount: 0,
    approvalPercent: 75,
    dueCount: 4,
    completedCount: 3,
    missedCount: 0,
    lateCount: 0,
    completionPercent: 75,
    hours: 1284.5,
    unconfirmedHours: 0,
    unconfirmedCount: 0,
    openCheckInCount: 0,
    ...overrides,
  };
}

/** A finished month in which `STAFF` did all the work at `SITE`. */
export function buildReportSummary(
  overrides: Partial<Schemas['ReportSummary']> = {},
): Schemas['ReportSummary'] {
  const figures = overrides.totals ?? buildFigures();
  return {
    month: '2026-12',
    companyName: 'Brightway Cleaning',
    siteName: null,
    generatedOn: '2027-01-10',
    totals: figures,
    days: [
      {
        date: '2026-12-01',
        approvedCount: 3,
        rejectedCount: 1,
        pendingCount: 0,
      },
    ],
    sites: [{ id: SITE.id, name: SITE.name, isActive: true, figures }],
    members: [{ id: STAFF.id, name: STAFF.name, isActive: true, figures }],
    hasMonthEnded: true,
    unsyncedMembers: [],
    ...overrides,
  };
}

export function buildProofLink(): Schemas['ProofLinkRow'] {
  return {
    id: randomUUID(),
    siteId: SITE.id,
    creatorId: MANAGER.id,
    startDate: '2026-12-01',
    endDate: '2026-12-31',
    createdAt: '2027-01-10T12:00:00Z',
    expiresAt: '2027-02-09T12:00:00Z',
  };
}
