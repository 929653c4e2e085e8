import type { Member, Role } from '../types/rows';

const ROLE_RANKS: Record<Role, number> = {
  staff: 0,
  supervisor: 1,
  manager: 2,
  owner: 3,
};

export function hasRole(
  member: Pick<Member, 'role'>,
  minimumRole: Role,
): boolean {
  return ROLE_RANKS[member.role] >= ROLE_RANKS[minimumRole];
}

export function hasSite(member: Member, siteId: string): boolean {
  return member.role === 'owner' || member.siteIds.includes(siteId);
}
