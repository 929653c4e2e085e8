import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '../../components/buttons/FilterButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { Site } from '../../types/rows';
import { useSiteOptions } from './useSiteOptions';

export interface SiteFilterProps {
  /** Undefined stands for all sites. */
  site: Site | undefined;
  onChange: (siteId: string | undefined) => void;
}

const ALL_SITES = 'all';

export function SiteFilter({ site, onChange }: SiteFilterProps): JSX.Element {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [
    { value: ALL_SITES, label: t('reports.allSites') },
    ...useSiteOptions(),
  ];

  return (
    <>
      <FilterButton
        label={site?.name ?? t('reports.allSites')}
        isActive={site !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('reports.chooseSite')}
        options={options}
        value={site?.id ?? ALL_SITES}
        onSelect={value => onChange(value === ALL_SITES ? undefined : value)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
