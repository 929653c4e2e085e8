import pLimit from 'p-limit';
import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { MemberRuntimeContext, useServices } from '../hooks/contexts';
import { StartupErrorScreen } from '../screens/sync/StartupErrorScreen';
import type { Session } from '../services/api/credentials';
import { startMemberRuntime, type MemberRuntime } from '../sync/member-runtime';

// A runtime starts only after the previous one has stopped, since they may share files.
const runInOrder = pLimit(1);

export interface MemberRuntimeProviderProps {
  session: Session;
  children: ReactNode;
}

export function MemberRuntimeProvider({
  session,
  children,
}: MemberRuntimeProviderProps): JSX.Element | null {
  const { t } = useTranslation();
  const services = useServices();
  const [runtime, setRuntime] = useState<MemberRuntime | 'failed' | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const { recordError } = services.crashReports;
    const starting = runInOrder(startMemberRuntime, services, session).catch(
      error => {
        recordError(error);
        return null;
      },
    );
    void starting.then(started => setRuntime(started ?? 'failed'));
    return () => {
      runInOrder(async () => (await starting)?.stop()).catch(recordError);
    };
  }, [services, session, attemptCount]);

  useEffect(() => {
    if (runtime === null || runtime === 'failed') {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', state => {
      // Timers stop in the background, so the throttled cache write must happen now.
      const work =
        state === 'active'
          ? runtime.engine.syncNow()
          : runtime.store.saveCache();
      work.catch(services.crashReports.recordError);
    });
    return () => subscription.remove();
  }, [runtime, services]);

  if (runtime === 'failed') {
    return (
      <StartupErrorScreen
        message={t('sync.queueUnreadable')}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }
  return (
    runtime && (
      <MemberRuntimeContext value={runtime}>
        <Provider store={runtime.store}>{children}</Provider>
      </MemberRuntimeContext>
    )
  );
}
