import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/inputs/option';
import { useStoreSelector } from '../../hooks/store';
import { selectSites } from '../../redux/selectors/sites';
import { sortBy } from '../../utils/collections';

/** Archived sites come last: their past work can still be listed and reported. */
export function useSiteOptions(): Option[] {
  const { t } = useTranslation();
  const sites = useStoreSelector(selectSites);
  return useMemo(
    () =>
      sortBy(sites, site => Number(site.archived)).map(site => ({
        value: site.id,
        label: site.name,
        description: site.archived
          ? t('review.filter.archived')
          : site.addressText,
      })),
    [sites, t],
  );
}
