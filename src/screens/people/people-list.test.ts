import { buildMember, OWNER, STAFF } from '../../../dev/testing/rows';
import { buildPeopleItems } from './people-list';

const PEOPLE = {
  emailsByMemberId: { [STAFF.id]: 'night.crew@example.com' },
  invites: [
    {
      id: 'invite-id',
      email: 'ben@example.com',
      role: 'staff' as const,
      siteIds: [],
      expiresAt: '2027-01-17T00:00:00Z',
    },
  ],
  usedSeatCount: 3,
  seatLimit: 30,
};

function listIds(...parameters: Parameters<typeof buildPeopleItems>) {
  return buildPeopleItems(...parameters).map(item => item.id);
}

test('orders invites, roles and deactivated members, without empty sections', () => {
  const former = buildMember({ active: false });

  expect(listIds([former, STAFF, OWNER], PEOPLE, '')).toEqual([
    ...['invited', 'invite-id'],
    ...['owner', OWNER.id],
    ...['staff', STAFF.id],
    ...['deactivated', former.id],
  ]);
});

test('search ignores case, accents and surrounding spaces', () => {
  const member = buildMember({ name: 'José Núñez' });

  expect(listIds([member, OWNER], PEOPLE, ' NUNEZ ')).toEqual([
    'staff',
    member.id,
  ]);
});

test('search matches an email', () => {
  expect(listIds([STAFF, OWNER], PEOPLE, 'night')).toEqual(['staff', STAFF.id]);
});
