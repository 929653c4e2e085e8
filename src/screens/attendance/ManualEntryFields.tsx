import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import { useEffect, useMemo, type JSX } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import {
  selectCheckInSites,
  selectSiteColleagues,
} from '../../redux/selectors/attendance';
import { hasSite } from '../../utils/roles';
import { getDefaultSiteId } from '../task-editor/schedule-form';
import type { HoursFormValues } from './hours-form';

export interface ManualEntryFieldsProps {
  form: UseFormReturn<HoursFormValues>;
}

/** The person, and one of that person's sites. */
export function ManualEntryFields({
  form: { control, getValues, resetField },
}: ManualEntryFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const colleagues = useStoreSelector(selectSiteColleagues);
  const activeSites = useStoreSelector(selectCheckInSites);
  const member = useRow('members', useWatch({ control, name: 'memberId' }));
  const sites = useMemo(
    () => activeSites.filter(site => !member || hasSite(member, site.id)),
    [activeSites, member],
  );

  useEffect(() => {
    if (!sites.some(site => site.id === getValues('siteId'))) {
      resetField('siteId', { defaultValue: getDefaultSiteId(sites) });
    }
  }, [sites, getValues, resetField]);

  return (
    <>
      <FormSelectField
        control={control}
        name="memberId"
        icon={User}
        label={t('attendance.editor.person')}
        placeholder={t('attendance.day.choosePerson')}
        options={colleagues.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormSelectField
        control={control}
        name="siteId"
        icon={Building2}
        label={t('attendance.editor.site')}
        placeholder={t('checkIn.chooseSite')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </>
  );
}
