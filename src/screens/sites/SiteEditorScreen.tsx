import { zodResolver } from '@hookform/resolvers/zod';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Globe from 'lucide-react-native/icons/globe';
import Signpost from 'lucide-react-native/icons/signpost';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { FormMultiSelectField } from '../../components/forms/FormMultiSelectField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { SaveFooter } from '../../containers/SaveFooter';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useRow } from '../../hooks/useRow';
import { selectAssignableMembers } from '../../redux/selectors/attendance';
import { selectCompany } from '../../redux/selectors/identity';
import { enqueueOperation } from '../../redux/thunks/queue';
import type { RouteProps } from '../../types/routes/routes';
import { ArchiveSiteButton } from './ArchiveSiteButton';
import { PinField } from './PinField';
import {
  buildSiteCreation,
  buildSiteFormInput,
  buildSiteUpdate,
  createSiteSchema,
  DEFAULT_RADIUS_M,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  type SiteFormInput,
} from './site-form';
import { listTimeZoneOptions } from './time-zone-options';

export function SiteEditorScreen({
  route,
}: RouteProps<'SiteEditor'>): JSX.Element {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const site = useRow('sites', siteId);
  const company = useStoreSelector(selectCompany);
  const members = useStoreSelector(selectAssignableMembers);
  const isReadOnly = useIsReadOnly();
  const [isSaved, setIsSaved] = useState(false);
  const [initialValues] = useState<SiteFormInput>(() =>
    site
      ? buildSiteFormInput(
          site,
          members
            .filter(member => member.siteIds.includes(site.id))
            .map(member => member.id),
        )
      : {
          name: '',
          addressText: '',
          pin: '',
          radiusM: String(DEFAULT_RADIUS_M),
          timeZone: company.timeZone,
          memberIds: [],
        },
  );
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions([initialValues.timeZone, company.timeZone]),
    [initialValues.timeZone, company.timeZone],
  );
  const schema = createSiteSchema(t);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });
  const { control, formState } = form;

  const save = useAction(
    form.handleSubmit(async values => {
      const input = siteId
        ? buildSiteUpdate(siteId, schema.parse(initialValues), values)
        : buildSiteCreation(values);
      await dispatch(
        enqueueOperation(input, {
          subject: values.name,
          baseUpdatedAt: site?.updatedAt,
        }),
      );
      showToast({ message: t('sites.editor.saved') });
      setIsSaved(true);
    }),
  );

  const footer = (
    <SaveFooter
      label={t('sites.editor.save')}
      action={save}
      isSaved={isSaved}
      onPress={() => save.run()}
    />
  );

  return (
    <StackScreen
      title={t(siteId ? 'sites.editor.editTitle' : 'sites.editor.createTitle')}
      isScrollable
      footer={footer}
    >
      <Stack gap="lg">
        <FormTextField
          control={control}
          name="name"
          icon={Building2}
          label={t('sites.editor.name')}
          placeholder={t('sites.editor.namePlaceholder')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="addressText"
          icon={Signpost}
          label={t('sites.editor.address')}
          placeholder={t('sites.editor.addressPlaceholder')}
          autoCapitalize="words"
          maxLength={MAX_ADDRESS_LENGTH}
        />
        <PinField form={form} />
        <FormTextField
          control={control}
          name="radiusM"
          icon={CircleDashed}
          label={t('sites.editor.radius')}
          hint={t('sites.editor.radiusHint')}
          keyboardType="number-pad"
        />
        <FormMultiSelectField
          control={control}
          name="memberIds"
          icon={Users}
          label={t('sites.editor.people')}
          placeholder={t('sites.editor.peoplePlaceholder')}
          hint={t('sites.editor.peopleHint')}
          options={members.map(({ id, name, role }) => ({
            value: id,
            label: name,
            description: t(`people.roles.${role}`),
          }))}
        />
        <FormSelectField
          control={control}
          name="timeZone"
          icon={Globe}
          label={t('sites.editor.timeZone')}
          options={timeZoneOptions}
        />
        {site && !isReadOnly && <ArchiveSiteButton site={site} />}
      </Stack>
      <DiscardGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </StackScreen>
  );
}
