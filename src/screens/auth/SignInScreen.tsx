import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { FormTextField } from '../../components/forms/FormTextField';
import { Logo } from '../../components/illustrations/Logo';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../themes/tokens';
import type { RouteProps } from '../../types/routes/routes';
import type { Schemas } from '../../types/rows';
import { toCodedError } from '../../utils/errors';
import {
  buildEmailSchema,
  buildPasswordSchema,
  EMAIL_INPUT_PROPS,
} from './account-fields';
import { useMailLanguage } from './useMailLanguage';

export function SignInScreen({
  navigation,
}: RouteProps<'SignIn'>): JSX.Element {
  const { t } = useTranslation();
  const { api, credentials } = useServices();
  const language = useMailLanguage();
  const emailSchema = buildEmailSchema(t);
  const form = useForm({
    resolver: zodResolver(
      z.object({ email: emailSchema, password: buildPasswordSchema(t) }),
    ),
    defaultValues: { email: '', password: '' },
  });

  const signIn = useAction(async (body: Schemas['LoginRequest']) => {
    try {
      const session = await api.request('post', '/auth/login', { body });
      await credentials.setSession(session);
    } catch (error) {
      if (toCodedError(error).code !== 'no_membership') {
        throw error;
      }
      form.resetField('password');
      navigation.navigate('CompanyChoice', { proof: body, hasLogin: true });
    }
  });

  const sendLink = useAction(async () => {
    signIn.clearError();
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = emailSchema.parse(form.getValues('email'));
      await api.request('post', '/auth/magic', { body: { email, language } });
      navigation.navigate('SignInCode', { email });
    }
  });

  const submitForm = form.handleSubmit(values => {
    sendLink.clearError();
    return signIn.run(values);
  });
  const errorMessage = signIn.errorMessage ?? sendLink.errorMessage;

  return (
    <Screen isScrollable gutter="xxxl">
      <Stack gap="xs" style={styles.brand}>
        <Logo />
        <Typography variant="display" role="heading" style={styles.name}>
          {t('auth.appName')}
        </Typography>
        <Typography color="textSecondary" align="center">
          {t('auth.signIn.tagline')}
        </Typography>
      </Stack>
      <Stack gap="lg">
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('auth.fields.email')}
          isLabelHidden
          icon={Mail}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.fields.password')}
          isLabelHidden
          icon={Lock}
          isSecure
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice message={errorMessage} />
        <Stack gap="xs" style={styles.submit}>
          <Button
            label={t('auth.signIn.submit')}
            isLoading={signIn.isPending}
            onPress={() => submitForm()}
          />
          <Button
            variant="text"
            label={t('auth.signIn.sendLink')}
            isLoading={sendLink.isPending}
            onPress={() => sendLink.run()}
          />
        </Stack>
      </Stack>
      <Stack gap="sm" style={styles.newcomers}>
        <Button
          variant="outline"
          label={t('auth.signIn.haveInvite')}
          onPress={() => navigation.navigate('InviteCode')}
        />
        <Touchable
          onPress={() => navigation.navigate('SignUp')}
          style={styles.trial}
        >
          <Typography variant="paragraph" color="textSecondary" align="center">
            {t('auth.signIn.newHere')}{' '}
            <Typography variant="control" color="success">
              {t('auth.signIn.startTrial')}
            </Typography>
          </Typography>
        </Touchable>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  name: { marginTop: spacing.md },
  submit: { marginTop: spacing.xs },
  newcomers: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
  },
  trial: { justifyContent: 'center' },
});
