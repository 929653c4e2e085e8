import {
  buildMember,
  MANAGER,
  OWNER,
  SITE,
  STAFF,
  SUPERVISOR,
} from '../../dev/testing/rows';
import {
  canManageMember,
  listGrantableRoles,
  listSuccessors,
} from './member-permissions';

test('only the Owner grants the Manager role', () => {
  expect(listGrantableRoles(OWNER)).toContain('manager');
  expect(listGrantableRoles(MANAGER)).toEqual(['staff', 'supervisor']);
});

test.each([OWNER, MANAGER])('the $role cannot manage themselves', member => {
  expect(canManageMember(member, member)).toBe(false);
});

test('a Manager manages a member only when they have all of their sites', () => {
  const sharedMember = buildMember({ siteIds: [SITE.id, 'other-site'] });

  expect(canManageMember(MANAGER, STAFF)).toBe(true);
  expect(canManageMember(MANAGER, sharedMember)).toBe(false);
});

test("a Manager's successors are themselves and active members of lower roles", () => {
  const members = [
    OWNER,
    MANAGER,
    SUPERVISOR,
    STAFF,
    buildMember({ active: false }),
    buildMember({ role: 'manager' }),
  ];

  expect(listSuccessors(MANAGER, STAFF, members)).toEqual([
    MANAGER,
    SUPERVISOR,
  ]);
});
