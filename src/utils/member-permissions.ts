/** Which controls People shows. The server enforces the same rules. */
import type { Member, Role, Schemas } from '../types/rows';
import { hasSite } from './roles';

export type GrantableRole = Schemas['NewInvites']['role'];

const GRANTABLE_ROLES: Record<Role, GrantableRole[]> = {
  owner: ['staff', 'supervisor', 'manager'],
  manager: ['staff', 'supervisor'],
  supervisor: [],
  staff: [],
};

export function listGrantableRoles(manager: Member): GrantableRole[] {
  return GRANTABLE_ROLES[manager.role];
}

export function canManageRole(manager: Member, role: Role): boolean {
  return listGrantableRoles(manager).some(grantable => grantable === role);
}

/** A role change or a deactivation affects every site of `member`. */
export function canManageMember(manager: Member, member: Member): boolean {
  return (
    canManageRole(manager, member.role) &&
    member.siteIds.every(siteId => hasSite(manager, siteId))
  );
}

export function listSuccessors(
  manager: Member,
  member: Member,
  members: readonly Member[],
): Member[] {
  return members.filter(
    other =>
      other.active &&
      other.id !== member.id &&
      (other.id === manager.id || canManageRole(manager, other.role)),
  );
}
