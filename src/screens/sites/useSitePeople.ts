import { useStoreSelector } from '../../hooks/store';
import { selectSiteColleagues } from '../../redux/selectors/attendance';
import type { Member } from '../../types/rows';
import { isVerifiedOnSite } from '../../utils/attendance';
import type { SiteStatus } from '../../utils/site-status';

export interface SitePerson extends Member {
  isRingActive: boolean;
}

/** The site's assigned members, and an Owner who is on site. */
export function useSitePeople({
  site,
  openCheckIns,
}: SiteStatus): SitePerson[] {
  return useStoreSelector(selectSiteColleagues)
    .filter(member => member.active)
    .map(member => ({
      ...member,
      isRingActive: openCheckIns.some(
        checkIn => checkIn.memberId === member.id && isVerifiedOnSite(checkIn),
      ),
    }))
    .filter(person => person.isRingActive || person.siteIds.includes(site.id));
}
