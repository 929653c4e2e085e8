import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { FormTextField } from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { StackScreen } from '../../containers/StackScreen';
import { useAccountAction } from '../../hooks/useAccountAction';
import type { PasswordOffer } from '../../types/routes/accounts';
import type { RouteProps } from '../../types/routes/routes';
import type { Schemas } from '../../types/rows';
import { buildNewPasswordSchema } from '../auth/account-fields';
import { FormIntro } from '../auth/FormIntro';
import { AccountGate, type AccountProps } from './AccountGate';
import {
  buildCurrentPasswordSchema,
  CurrentPasswordField,
} from './CurrentPasswordField';

interface NewPasswordFormProps extends AccountProps {
  offer: PasswordOffer | undefined;
}

function NewPasswordForm({
  account,
  offer,
}: NewPasswordFormProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: buildCurrentPasswordSchema(t, account),
        newPassword: buildNewPasswordSchema(t),
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const save = useAccountAction(
    async (api, body: Schemas['PasswordChange']) => {
      await api.request('put', '/account/password', { body });
      showToast({ message: t('settings.password.done') });
      navigation.goBack();
    },
  );
  const submitForm = handleSubmit(body => save.run(body));

  const footer = (
    <>
      <AccountActionNotice errorMessage={save.errorMessage} />
      <Button
        label={t('settings.password.submit')}
        isLoading={save.isPending}
        onPress={() => submitForm()}
      />
      {offer && (
        <Button
          variant="text"
          label={t('common.notNow')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <StackScreen title={t('auth.fields.password')} isScrollable footer={footer}>
      <Stack gap="lg">
        <FormIntro
          heading={t('settings.password.heading')}
          message={t(`settings.password.message.${offer ?? 'requested'}`)}
        />
        <CurrentPasswordField
          account={account}
          control={control}
          name="currentPassword"
        />
        <FormTextField
          control={control}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('auth.fields.passwordHint')}
          icon={KeyRound}
          isSecure
          autoComplete="new-password"
          onSubmitEditing={() => submitForm()}
        />
      </Stack>
    </StackScreen>
  );
}

export function NewPasswordScreen({
  route,
}: RouteProps<'NewPassword'>): JSX.Element {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('auth.fields.password')}>
      {account => (
        <NewPasswordForm account={account} offer={route.params?.offer} />
      )}
    </AccountGate>
  );
}
