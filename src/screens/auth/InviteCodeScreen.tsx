import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import type { RouteProps } from '../../types/routes/routes';
import { CodeEntryScreen } from './CodeEntryScreen';

export function InviteCodeScreen({
  navigation,
  route,
}: RouteProps<'InviteCode'>): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();

  async function openInvite(code: string): Promise<void> {
    const preview = await api.request('post', '/invites/preview', {
      body: { code },
    });
    navigation.replace('SignUp', {
      invite: { ...preview, code },
      proof: route.params?.proof,
    });
  }

  return (
    <CodeEntryScreen
      title={t('auth.inviteCode.title')}
      heading={t('auth.inviteCode.heading')}
      message={t('auth.inviteCode.message')}
      label={t('auth.inviteCode.label')}
      linkedCode={route.params?.code}
      onSubmit={openInvite}
    />
  );
}
