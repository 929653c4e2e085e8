import type { Member } from '../../types/rows';
import type { Shift } from '../../types/schedules';
import { sortBy } from '../../utils/collections';
import { hasRole, hasSite } from '../../utils/roles';

export interface CoverCandidate {
  member: Member;
  isAtSite: boolean;
  overlappingShift: Shift | undefined;
}

function isOverlapping(a: Shift, b: Shift): boolean {
  return (
    Date.parse(a.startsAt) < Date.parse(b.endsAt) &&
    Date.parse(b.startsAt) < Date.parse(a.endsAt)
  );
}

/** Orders free members before busy ones, cleaners before managers, then by access to the site. */
export function listCoverCandidates(
  shift: Shift,
  activeMembers: readonly Member[],
  actor: Member,
  getMemberShifts: (memberId: string) => readonly Shift[],
): CoverCandidate[] {
  const candidates = activeMembers
    .filter(member => member.id !== shift.memberId)
    .map(member => ({
      member,
      isAtSite: hasSite(member, shift.siteId),
      overlappingShift: getMemberShifts(member.id).find(
        other => !other.deleted && isOverlapping(shift, other),
      ),
    }))
    // Only an Owner can give a site to a Manager.
    .filter(
      ({ member, isAtSite }) =>
        isAtSite || actor.role === 'owner' || !hasRole(member, 'manager'),
    );
  return sortBy(candidates, ({ member, isAtSite, overlappingShift }) =>
    [!!overlappingShift, hasRole(member, 'manager'), !isAtSite]
      .map(Number)
      .join(),
  );
}
