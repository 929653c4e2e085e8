import { randomUUID } from 'node:crypto';
import type { Announcement } from '../../src/redux/selectors/announcements';
import type { Plan } from '../../src/types/subscription';
import { toIsoString } from '../../src/utils/dates';
import { OWNER } from './rows';

export const PLANS: Plan[] = [
  { id: 'crew', name: 'Crew', seatLimit: 10, monthlyPriceUsd: 39 },
  { id: 'team', name: 'Team', seatLimit: 30, monthlyPriceUsd: 99 },
  { id: 'business', name: 'Business', seatLimit: 100, monthlyPriceUsd: 249 },
];

export function buildAnnouncement(
  overrides: Partial<Announcement> = {},
): Announcement {
  return {
    id: randomUUID(),
    authorId: OWNER.id,
    title: 'New gate code',
    body: 'Ask at reception.',
    sentAt: toIsoString(Date.now()),
    ...overrides,
  };
}
