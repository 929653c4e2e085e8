import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/states/ErrorState';
import { SkeletonList } from '../components/states/SkeletonList';
import { useMemberRuntime } from '../hooks/contexts';
import { useStoreSelector } from '../hooks/store';
import { translateError } from '../i18n/errors';
import { selectIsCacheLoaded, selectIsOffline } from '../redux/selectors/sync';

export interface CacheGateProps {
  children: ReactNode;
}

/** Wraps an empty state: before the first pull, a list is not known to be empty. */
export function CacheGate({ children }: CacheGateProps): JSX.Element {
  const { t } = useTranslation();
  const { engine } = useMemberRuntime();
  const isLoaded = useStoreSelector(selectIsCacheLoaded);
  const isOffline = useStoreSelector(selectIsOffline);
  const pullError = useStoreSelector(state => state.connection.pullError);

  if (isLoaded) {
    return <>{children}</>;
  }
  if (isOffline) {
    return (
      <ErrorState
        isOffline
        message={t('sync.firstSyncOffline')}
        onRetry={engine.syncNow}
      />
    );
  }
  if (pullError) {
    return (
      <ErrorState
        message={translateError(t, pullError)}
        onRetry={engine.syncNow}
      />
    );
  }
  return <SkeletonList />;
}
