/** Builders of server rows for tests. Every row belongs to `SITE` and `STAFF` by default. */
import { randomUUID } from 'node:crypto';
import type {
  Company,
  Member,
  Site,
  Submission,
  Task,
} from '../../src/types/rows';
import { DAY_MS, HOUR_MS, toIsoString } from '../../src/utils/dates';
import { MAIN_SITE_PIN } from '../stand-ins/controlled-location';

const TIME_ZONE = 'America/New_York';

export function buildCompany(overrides: Partial<Company> = {}): Company {
  const trialEndsAt = toIsoString(Date.now() + 7 * DAY_MS);
  return {
    id: 'c0000000-0000-4000-8000-000000000000',
    name: 'Brightway Cleaning',
    timeZone: TIME_ZONE,
    createdAt: toIsoString(Date.now()),
    trialEndsAt,
    planId: null,
    seatLimit: 30,
    paidUntil: null,
    expiresAt: trialEndsAt,
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: randomUUID(),
    name: 'Harbor Point Offices',
    addressText: '40 Wharf Road',
    ...MAIN_SITE_PIN,
    radiusM: 100,
    timeZone: TIME_ZONE,
    archived: false,
    updatedAt: toIsoString(Date.now()),
    ...overrides,
  };
}

export const SITE = buildSite();

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: randomUUID(),
    name: 'Ana Ruiz',
    role: 'staff',
    siteIds: [SITE.id],
    active: true,
    ...overrides,
  };
}

export const STAFF = buildMember();
export const SUPERVISOR = buildMember({
  name: 'Dana Kowalski',
  role: 'supervisor',
});
export const MANAGER = buildMember({ name: 'Priya Shah', role: 'manager' });
export const OWNER = buildMember({
  name: 'Jordan Wells',
  role: 'owner',
  siteIds: [],
});

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    siteId: SITE.id,
    title: 'Level 2 washrooms',
    instructions: '',
    assigneeId: STAFF.id,
    dueAt: toIsoString(Date.now() + HOUR_MS),
    photosRequired: 2,
    status: 'open',
    seriesId: null,
    occurrenceDate: null,
    deleted: false,
    updatedAt: toIsoString(Date.now()),
    ...overrides,
  };
}

export function buildSubmission(
  task: Task,
  overrides: Partial<Submission> = {},
): Submission {
  const capturedAt = toIsoString(Date.now());
  return {
    id: randomUUID(),
    taskId: task.id,
    siteId: task.siteId,
    memberId: task.assigneeId,
    taskTitle: task.title,
    taskDueAt: task.dueAt,
    note: '',
    capturedAt,
    ...MAIN_SITE_PIN,
    accuracyM: 10,
    distanceM: 12,
    flags: [],
    photos: [
      { id: randomUUID(), takenAt: capturedAt, width: 1200, height: 1600 },
    ],
    isComplete: true,
    deleted: false,
    status: 'pending',
    reviewerId: null,
    reviewedAt: null,
    rejectReason: null,
    ...overrides,
  };
}
