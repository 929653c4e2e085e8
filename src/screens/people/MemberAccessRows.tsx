import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { MultiOptionSheet } from '../../components/sheets/MultiOptionSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useStoreSelector } from '../../hooks/store';
import { selectSiteOptions } from '../../redux/selectors/sites';
import type { Member, Schemas } from '../../types/rows';
import { useRoleOptions } from './useMemberOptions';
import { useSiteSummary } from './useSiteSummary';

export interface MemberAccessRowProps {
  member: Member;
  isEditable: boolean;
  onChange: (changes: Schemas['MemberChanges']) => void;
}

export function RoleRow({
  member,
  isEditable,
  onChange,
}: MemberAccessRowProps): JSX.Element {
  const { t } = useTranslation();
  const options = useRoleOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={t('people.role')}
        subtitle={t(`people.roles.${member.role}`)}
        onPress={isEditable ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('people.role')}
        options={options}
        value={options.find(option => option.value === member.role)?.value}
        onSelect={role => role !== member.role && onChange({ role })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface SiteSelection {
  initialIds: string[];
  selectedIds: string[];
}

/** Closing the sheet saves the selection. */
export function SitesRow({
  member,
  isEditable,
  onChange,
}: MemberAccessRowProps): JSX.Element {
  const { t } = useTranslation();
  const options = useStoreSelector(selectSiteOptions);
  const summary = useSiteSummary(member);
  const [selection, setSelection] = useState<SiteSelection | null>(null);
  const { initialIds = [], selectedIds = [] } = selection ?? {};

  function openSheet(): void {
    setSelection({ initialIds: member.siteIds, selectedIds: member.siteIds });
  }

  function saveSelection(): void {
    const addedSiteIds = selectedIds.filter(id => !initialIds.includes(id));
    const removedSiteIds = initialIds.filter(id => !selectedIds.includes(id));
    setSelection(null);
    if (addedSiteIds.length + removedSiteIds.length > 0) {
      onChange({ addedSiteIds, removedSiteIds });
    }
  }

  return (
    <>
      <ListRow
        icon={MapPin}
        title={t('people.sites.label')}
        subtitle={summary}
        onPress={isEditable ? openSheet : undefined}
      />
      <MultiOptionSheet
        isVisible={selection !== null}
        title={t('people.sites.label')}
        options={options}
        values={selectedIds}
        onChange={ids => setSelection({ initialIds, selectedIds: ids })}
        onClose={saveSelection}
      />
    </>
  );
}
