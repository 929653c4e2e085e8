import {
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type JSX,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/contexts';
import { StartupErrorScreen } from '../screens/sync/StartupErrorScreen';
import { usePendingLink } from './deep-links';
import { MemberRuntimeProvider } from './MemberRuntimeProvider';
import { MemberStack } from './MemberStack';
import { SIGNED_OUT_SCREENS } from './routes/accounts';
import { ScreenStack } from './ScreenStack';

export function RootNavigator(): JSX.Element | null {
  const { t } = useTranslation();
  const { credentials } = useServices();
  const session = useSyncExternalStore(
    credentials.subscribe,
    credentials.getSession,
  );
  const [restoreState, setRestoreState] = useState<
    'pending' | 'done' | 'failed'
  >('pending');
  const pendingLink = usePendingLink();

  const restoreSession = useCallback(() => {
    credentials.restoreSession().then(
      () => setRestoreState('done'),
      () => setRestoreState('failed'),
    );
  }, [credentials]);
  useEffect(restoreSession, [restoreSession]);

  if (restoreState === 'pending') {
    return null;
  }
  if (restoreState === 'failed') {
    return (
      <StartupErrorScreen
        message={t('sync.keychainLocked')}
        onRetry={restoreSession}
      />
    );
  }
  if (!session) {
    return <ScreenStack screens={SIGNED_OUT_SCREENS} {...pendingLink} />;
  }
  return (
    <MemberRuntimeProvider key={session.refreshToken} session={session}>
      <MemberStack {...pendingLink} />
    </MemberRuntimeProvider>
  );
}
