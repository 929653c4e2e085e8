import type { Member, Role, Schemas } from '../../types/rows';
import { normalizeText } from '../../utils/text';

export type Invite = Schemas['InviteRow'];
export type SectionName = Role | 'invited' | 'deactivated';

export type PeopleItem =
  | { type: 'section'; id: SectionName; count: number }
  | { type: 'member'; id: string; member: Member }
  | { type: 'invite'; id: string; invite: Invite };

const ROLES: Role[] = ['owner', 'manager', 'supervisor', 'staff'];

function buildSection(id: SectionName, items: PeopleItem[]): PeopleItem[] {
  return items.length > 0
    ? [{ type: 'section', id, count: items.length }, ...items]
    : [];
}

export function buildPeopleItems(
  members: readonly Member[],
  people: Schemas['PeopleResponse'] | undefined,
  search: string,
): PeopleItem[] {
  const query = normalizeText(search.trim());
  const isMatch = (text = '') => normalizeText(text).includes(query);
  const memberItems = members
    .filter(
      ({ id, name }) => isMatch(name) || isMatch(people?.emailsByMemberId[id]),
    )
    .map(member => ({ type: 'member' as const, id: member.id, member }));
  const inviteItems = (people?.invites ?? [])
    .filter(invite => isMatch(invite.email))
    .map(invite => ({ type: 'invite' as const, id: invite.id, invite }));

  return [
    ...buildSection('invited', inviteItems),
    ...ROLES.flatMap(role =>
      buildSection(
        role,
        memberItems.filter(
          ({ member }) => member.active && member.role === role,
        ),
      ),
    ),
    ...buildSection(
      'deactivated',
      memberItems.filter(({ member }) => !member.active),
    ),
  ];
}
