import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { useServices } from '../../hooks/contexts';
import type { RouteProps } from '../../types/routes/routes';
import { CodeEntryScreen } from '../auth/CodeEntryScreen';
import { AccountGate } from './AccountGate';

export function VerifyEmailScreen({
  navigation,
}: RouteProps<'VerifyEmail'>): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useToast();
  const title = t('settings.verifyEmail.title');

  async function verifyEmail(code: string): Promise<void> {
    await api.request('post', '/account/email/verify', { body: { code } });
    showToast({ message: t('settings.verifyEmail.done') });
    navigation.goBack();
  }

  return (
    <AccountGate title={title}>
      {({ email }) => (
        <CodeEntryScreen
          title={title}
          heading={t('auth.signInCode.heading')}
          message={t('settings.verifyEmail.message', { email })}
          label={t('settings.verifyEmail.label')}
          onSubmit={verifyEmail}
          onResend={() => api.request('post', '/account/email/code', {})}
        />
      )}
    </AccountGate>
  );
}
