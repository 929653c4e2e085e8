import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useEffect, type JSX } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/forms/FormSelectField';
import type { Option } from '../../components/inputs/option';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import {
  selectSiteMemberOptions,
  selectSiteMembers,
} from '../../redux/selectors/members';
import { moment } from '../../utils/dates';
import { getDefaultMemberId, type ScheduleValues } from './schedule-form';

export interface AssignmentFieldsProps {
  siteLabel: string;
  memberLabel: string;
  /** Omit when the site cannot change. */
  siteOptions?: Option[];
}

/** The `siteId` and `memberId` fields of the enclosing form. */
export function AssignmentFields({
  siteLabel,
  memberLabel,
  siteOptions,
}: AssignmentFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { control, getValues, setValue, formState } =
    useFormContext<Pick<ScheduleValues, 'siteId' | 'memberId'>>();
  const siteId = useWatch({ control, name: 'siteId' });
  const site = useRow('sites', siteId);
  const members = useStoreSelector(state => selectSiteMembers(state, siteId));
  const memberOptions = useStoreSelector(state =>
    selectSiteMemberOptions(state, siteId),
  );
  const isSiteChosen = !!site && !!siteOptions;
  const { isSubmitted } = formState;

  useEffect(() => {
    if (
      isSiteChosen &&
      !members.some(member => member.id === getValues('memberId'))
    ) {
      setValue('memberId', getDefaultMemberId(members), {
        shouldValidate: isSubmitted,
      });
    }
  }, [isSiteChosen, members, getValues, setValue, isSubmitted]);

  const isInOtherZone =
    site && moment.tz(site.timeZone).utcOffset() !== moment().utcOffset();
  return (
    <>
      <FormSelectField
        control={control}
        name="siteId"
        label={siteLabel}
        icon={MapPin}
        placeholder={t('taskEditor.chooseSite')}
        options={siteOptions ?? [{ value: siteId, label: site?.name ?? '' }]}
        hint={
          isInOtherZone
            ? t('taskEditor.timeZoneHint', {
                timeZone: site.timeZone.replace(/_/g, ' '),
              })
            : undefined
        }
        disabled={!siteOptions}
      />
      <FormSelectField
        control={control}
        name="memberId"
        label={memberLabel}
        icon={User}
        placeholder={t('taskEditor.choosePerson')}
        options={memberOptions}
        disabled={!site}
      />
    </>
  );
}
