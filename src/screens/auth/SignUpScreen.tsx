import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import Building2 from 'lucide-react-native/icons/building-2';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Stack } from '../../components/layout/Stack';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { StackScreen } from '../../containers/StackScreen';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { RouteProps, Routes } from '../../types/routes/routes';
import {
  buildEmailSchema,
  buildNameSchema,
  buildNewPasswordSchema,
  EMAIL_INPUT_PROPS,
} from './account-fields';
import { FormIntro } from './FormIntro';
import { useMailLanguage } from './useMailLanguage';

interface SignUpValues {
  name: string;
  companyName: string;
  email: string;
  password: string;
}

function buildSignUpSchema(
  t: TFunction,
  { invite, proof }: NonNullable<Routes['SignUp']>,
): z.ZodType<SignUpValues, SignUpValues> {
  const hiddenField = z.string();
  return z.object({
    name: buildNameSchema(t),
    companyName: invite
      ? hiddenField
      : buildNameSchema(t, t('auth.validation.companyName')),
    email: proof ? hiddenField : buildEmailSchema(t),
    password: proof ? hiddenField : buildNewPasswordSchema(t),
  });
}

/** Joins the company of `invite`, or creates one. With `proof`, it asks for no login. */
export function SignUpScreen({ route }: RouteProps<'SignUp'>): JSX.Element {
  const { invite, proof } = route.params ?? {};
  const { t } = useTranslation();
  const { api, credentials, locale } = useServices();
  const language = useMailLanguage();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(buildSignUpSchema(t, { invite, proof })),
    defaultValues: {
      name: '',
      companyName: '',
      email: invite?.email ?? '',
      password: '',
    },
  });

  const signUp = useAction(async (values: SignUpValues) => {
    const { name, companyName, email, password } = values;
    const destination = invite
      ? { inviteCode: invite.code }
      : { company: { name: companyName, timeZone: locale.getTimeZone() } };
    const login = proof ?? { email, password };
    const body = { ...login, ...destination, name, language };
    const session = await api.request('post', '/auth/signup', { body });
    await credentials.setSession(session);
  });
  const submitForm = handleSubmit(values => signUp.run(values));

  const fieldNames: (keyof SignUpValues)[] = [
    'name',
    ...(invite ? [] : (['companyName'] as const)),
    ...(proof ? [] : (['email', 'password'] as const)),
  ];
  function getFieldProps(name: keyof SignUpValues) {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      control,
      name,
      label: t(`auth.fields.${name}`),
      enterKeyHint: nextName ? 'next' : 'go',
      submitBehavior: 'submit',
      onSubmitEditing: () => (nextName ? setFocus(nextName) : submitForm()),
    } as const;
  }

  const footer = (
    <>
      <ErrorNotice message={signUp.errorMessage} />
      <Button
        label={t(
          invite ? 'auth.signUp.joinSubmit' : 'auth.signUp.createSubmit',
        )}
        isLoading={signUp.isPending}
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <StackScreen
      title={t(invite ? 'auth.signUp.joinTitle' : 'auth.signUp.createTitle')}
      isScrollable
      gutter="xxl"
      footer={footer}
    >
      <Stack gap="lg">
        {invite ? (
          <FormIntro
            heading={t('auth.signUp.joinHeading', {
              company: invite.companyName,
            })}
            message={t(`auth.signUp.invitedAs.${invite.role}`)}
          />
        ) : (
          <FormIntro
            heading={t('auth.signUp.createHeading')}
            message={t('auth.signUp.createMessage')}
          />
        )}
        <FormTextField
          {...getFieldProps('name')}
          icon={User}
          autoCapitalize="words"
          autoComplete="name"
        />
        {!invite && (
          <FormTextField
            {...getFieldProps('companyName')}
            icon={Building2}
            autoCapitalize="words"
          />
        )}
        {!proof && (
          <>
            <FormTextField
              {...getFieldProps('email')}
              {...EMAIL_INPUT_PROPS}
              icon={Mail}
            />
            <FormTextField
              {...getFieldProps('password')}
              icon={Lock}
              isSecure
              autoComplete="new-password"
              hint={t('auth.fields.passwordHint')}
            />
          </>
        )}
      </Stack>
      <DiscardGuard isDirty={formState.isDirty} isSaved={false} />
    </StackScreen>
  );
}
