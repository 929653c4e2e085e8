import type { Company, Member, Role } from '../../types/rows';
import { hasRole } from '../../utils/roles';
import type { RootState } from '../store';
import { selectRow } from './tables';

export function selectMemberId(state: RootState): string {
  return state.identity.member.id;
}

export function selectCurrentMember(state: RootState): Member {
  return (
    selectRow(state, 'members', selectMemberId(state)) ?? state.identity.member
  );
}

export function selectCompany(state: RootState): Company {
  return (
    selectRow(state, 'companies', state.identity.company.id) ??
    state.identity.company
  );
}

export function selectHasRole(state: RootState, minimumRole: Role): boolean {
  return hasRole(selectCurrentMember(state), minimumRole);
}

export function selectSiteTimeZone(state: RootState, siteId: string): string {
  return (selectRow(state, 'sites', siteId) ?? selectCompany(state)).timeZone;
}
