import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/inputs/option';
import { useStoreSelector } from '../../hooks/store';
import { selectCurrentMember } from '../../redux/selectors/identity';
import { selectMembers } from '../../redux/selectors/members';
import type { Member } from '../../types/rows';
import {
  listGrantableRoles,
  listSuccessors,
  type GrantableRole,
} from '../../utils/member-permissions';

export function useRoleOptions(): Option<GrantableRole>[] {
  const { t } = useTranslation();
  const currentMember = useStoreSelector(selectCurrentMember);
  return listGrantableRoles(currentMember).map(role => ({
    value: role,
    label: t(`people.roles.${role}`),
    description: t(`people.roleDescriptions.${role}`),
  }));
}

export function useSuccessorOptions(member: Member): Option[] {
  const { t } = useTranslation();
  const currentMember = useStoreSelector(selectCurrentMember);
  const members = useStoreSelector(selectMembers);
  return listSuccessors(currentMember, member, members).map(successor => ({
    value: successor.id,
    label: successor.name,
    description: t(`people.roles.${successor.role}`),
  }));
}
