import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormMultiSelectField } from '../../components/forms/FormMultiSelectField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { StackScreen } from '../../containers/StackScreen';
import { SubscriptionNotice } from '../../containers/SubscriptionNotice';
import { useMemberRuntime } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { selectSiteOptions } from '../../redux/selectors/sites';
import type { Schemas } from '../../types/rows';
import { extractEmails } from '../../utils/emails';
import { EMAIL_INPUT_PROPS } from '../auth/account-fields';
import { buildInviteSchema } from './invite-schema';
import { InviteResult } from './InviteResult';
import { SeatActionNotice } from './SeatActionNotice';
import { SeatCard } from './SeatCard';
import { useRoleOptions } from './useMemberOptions';
import { usePeople } from './usePeople';

export function InviteScreen(): JSX.Element {
  const { t } = useTranslation();
  const { engine } = useMemberRuntime();
  const isReadOnly = useIsReadOnly();
  const people = usePeople();
  const roleOptions = useRoleOptions();
  const siteOptions = useStoreSelector(selectSiteOptions);
  const [result, setResult] = useState<Schemas['CreatedInvites']>();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildInviteSchema(t)),
    defaultValues: {
      emails: '',
      role: 'staff' as const,
      siteIds:
        siteOptions.length === 1 ? siteOptions.map(site => site.value) : [],
    },
  });
  const [emails, role] = useWatch({ control, name: ['emails', 'role'] });

  const sendInvites = useAccountAction(
    async (api, body: Schemas['NewInvites']) => {
      // A chosen site may still be in the queue.
      await engine.syncNow();
      setResult(await api.request('post', '/invites', { body }));
    },
  );

  if (result) {
    return <InviteResult result={result} />;
  }

  const footer = (
    <>
      <SeatActionNotice action={sendInvites} />
      <Button
        label={t('people.invite.submit', {
          count: Math.max(extractEmails(emails).length, 1),
        })}
        isLoading={sendInvites.isPending}
        onPress={handleSubmit(body => sendInvites.run(body))}
      />
    </>
  );
  const hasSites = siteOptions.length > 0;

  return (
    <StackScreen
      title={t('people.invite.title')}
      isScrollable
      footer={isReadOnly ? <SubscriptionNotice /> : footer}
    >
      <Stack gap="lg">
        <SeatCard usedSeatCount={people.data?.usedSeatCount} />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          control={control}
          name="emails"
          label={t('people.invite.emails')}
          placeholder={t('people.invite.emailsPlaceholder')}
          hint={t('people.invite.emailsHint')}
          multiline
        />
        <FormSelectField
          control={control}
          name="role"
          icon={ShieldCheck}
          label={t('people.role')}
          hint={t(`people.roleDescriptions.${role}`)}
          options={roleOptions}
        />
        <FormMultiSelectField
          control={control}
          name="siteIds"
          icon={MapPin}
          label={t('people.sites.label')}
          placeholder={t('people.sites.none')}
          hint={t(
            hasSites ? 'people.invite.sitesHint' : 'people.invite.noSitesHint',
          )}
          disabled={!hasSites}
          options={siteOptions}
        />
      </Stack>
      <DiscardGuard isDirty={formState.isDirty} isSaved={false} />
    </StackScreen>
  );
}
