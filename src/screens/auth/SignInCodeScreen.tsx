import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import type { RouteProps } from '../../types/routes/routes';
import { CodeEntryScreen } from './CodeEntryScreen';
import { passwordOffers } from './password-offers';
import { useMailLanguage } from './useMailLanguage';

export function SignInCodeScreen({
  navigation,
  route,
}: RouteProps<'SignInCode'>): JSX.Element {
  const { t } = useTranslation();
  const { api, credentials } = useServices();
  const language = useMailLanguage();
  const email = route.params?.email ?? '';

  async function signInWithCode(code: string): Promise<void> {
    const { session, emailToken, hasLogin, passwordState } = await api.request(
      'post',
      '/auth/magic/verify',
      { body: { email, code } },
    );
    if (!session) {
      const proof = { email, emailToken };
      navigation.replace('CompanyChoice', { proof, hasLogin });
      return;
    }
    if (passwordState !== 'none') {
      passwordOffers.set(session, passwordState);
    }
    await credentials.setSession(session);
  }

  return (
    <CodeEntryScreen
      title={t('auth.signInCode.title')}
      heading={t('auth.signInCode.heading')}
      message={t('auth.signInCode.message', { email })}
      label={t('auth.signInCode.label')}
      linkedCode={route.params?.code}
      onSubmit={signInWithCode}
      onResend={() =>
        api.request('post', '/auth/magic', { body: { email, language } })
      }
    />
  );
}
