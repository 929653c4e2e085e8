import type { JSX, ReactNode } from 'react';
import { ErrorState } from '../components/states/ErrorState';
import { SkeletonList } from '../components/states/SkeletonList';
import type { ServerQuery } from '../hooks/useServerQuery';

export interface QueryGateProps {
  query: Omit<ServerQuery<unknown>, 'isFetching'>;
  offlineMessage?: string;
  children?: ReactNode;
}

/** Shows a skeleton or the failure until `query` has data, and then `children`. */
export function QueryGate({
  query: { data, isOffline, errorMessage, refetch },
  offlineMessage,
  children,
}: QueryGateProps): JSX.Element {
  if (data) {
    return <>{children}</>;
  }
  const message = (isOffline && offlineMessage) || errorMessage;
  return message ? (
    <ErrorState message={message} isOffline={isOffline} onRetry={refetch} />
  ) : (
    <SkeletonList />
  );
}
