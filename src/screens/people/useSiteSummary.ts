import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { selectTable } from '../../redux/selectors/tables';
import type { Member } from '../../types/rows';

const MAX_NAME_COUNT = 2;

/** Names a person's sites, and counts those that do not fit or that this phone does not have. */
export function useSiteSummary({
  role,
  siteIds,
}: Pick<Member, 'role' | 'siteIds'>): string {
  const { t } = useTranslation();
  const sites = useStoreSelector(state => selectTable(state, 'sites'));
  const currentIds = siteIds.filter(id => !sites[id]?.archived);
  const shownNames = currentIds
    .flatMap(id => sites[id]?.name ?? [])
    .sort()
    .slice(0, MAX_NAME_COUNT);
  const names = shownNames.join(', ');
  const count = currentIds.length - shownNames.length;

  if (role === 'owner') {
    return t('people.sites.all');
  }
  if (count === 0) {
    return names || t('people.sites.none');
  }
  return names
    ? t('people.sites.andMore', { names, count })
    : t('people.sites.others', { count });
}
