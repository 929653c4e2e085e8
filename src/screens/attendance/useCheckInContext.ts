import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectSiteTimeZone } from '../../redux/selectors/identity';

export interface CheckInContext {
  memberName: string;
  siteName: string;
  timeZone: string;
}

/** A member keeps their check-ins at a site whose row they no longer receive. */
export function useCheckInContext({
  memberId,
  siteId,
}: {
  memberId: string;
  siteId: string;
}): CheckInContext {
  const { t } = useTranslation();
  return {
    memberName: useRow('members', memberId)?.name ?? '',
    siteName: useRow('sites', siteId)?.name ?? t('tasks.formerSite'),
    timeZone: useStoreSelector(state => selectSiteTimeZone(state, siteId)),
  };
}
