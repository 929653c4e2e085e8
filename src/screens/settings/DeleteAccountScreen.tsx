import { zodResolver } from '@hookform/resolvers/zod';
import Building2 from 'lucide-react-native/icons/building-2';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { FormTextField } from '../../components/forms/FormTextField';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { StackScreen } from '../../containers/StackScreen';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectCompany, selectHasRole } from '../../redux/selectors/identity';
import { selectUnsentWorkCount } from '../../redux/selectors/people';
import { FormIntro } from '../auth/FormIntro';
import { AccountGate, type AccountProps } from './AccountGate';
import {
  buildCurrentPasswordSchema,
  CurrentPasswordField,
} from './CurrentPasswordField';

interface DeleteFormProps extends AccountProps {
  /** Deleting the company deletes its Owner's account too. */
  subject: 'account' | 'company';
}

function DeleteForm({ account, subject }: DeleteFormProps): JSX.Element {
  const { t } = useTranslation();
  const { api, credentials } = useServices();
  const { showToast } = useToast();
  const company = useStoreSelector(selectCompany).name;
  const unsentCount = useStoreSelector(selectUnsentWorkCount);
  const isConfirmed = (name: string) =>
    subject === 'account' ||
    name.trim().toLowerCase() === company.toLowerCase();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        companyName: z
          .string()
          .refine(isConfirmed, t('settings.delete.nameMismatch', { company })),
        currentPassword: buildCurrentPasswordSchema(t, account),
      }),
    ),
    defaultValues: { companyName: '', currentPassword: '' },
  });

  const deleteSubject = useAction(async (currentPassword: string | null) => {
    const body = { currentPassword };
    await api.request('post', `/${subject}/delete`, { body });
    showToast({ message: t('settings.delete.done') });
    await credentials.setSession(null);
  });

  const title = t(`settings.delete.title.${subject}`);
  const footer = (
    <>
      <AccountActionNotice errorMessage={deleteSubject.errorMessage} />
      <Button
        variant="danger"
        label={title}
        isLoading={deleteSubject.isPending}
        onPress={handleSubmit(values =>
          deleteSubject.run(values.currentPassword),
        )}
      />
    </>
  );

  return (
    <StackScreen title={title} isScrollable footer={footer}>
      <Stack gap="lg">
        <FormIntro
          heading={t(`settings.delete.heading.${subject}`, { company })}
          message={t(`settings.delete.message.${subject}`, { company })}
        />
        {subject === 'account' && unsentCount > 0 && (
          <Notice
            tone="warning"
            message={t('settings.delete.unsent', { count: unsentCount })}
          />
        )}
        {subject === 'company' && (
          <FormTextField
            control={control}
            name="companyName"
            icon={Building2}
            label={t('settings.delete.typeName')}
            autoCorrect={false}
          />
        )}
        <CurrentPasswordField
          account={account}
          control={control}
          name="currentPassword"
        />
      </Stack>
    </StackScreen>
  );
}

export function DeleteAccountScreen(): JSX.Element {
  const { t } = useTranslation();
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));
  const subject = isOwner ? 'company' : 'account';
  return (
    <AccountGate title={t(`settings.delete.title.${subject}`)}>
      {account => <DeleteForm account={account} subject={subject} />}
    </AccountGate>
  );
}
