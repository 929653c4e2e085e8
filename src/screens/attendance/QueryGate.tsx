import type { JSX, ReactNode } from 'react';
import { ErrorState } from '../../components/states/ErrorState';
import { SkeletonList } from '../../components/states/SkeletonList';
import type { ServerQuery } from '../../hooks/useServerQuery';

export interface QueryGateProps {
  query: ServerQuery<unknown>;
  children: ReactNode;
}

/** Shows an empty state only once the server has confirmed that there is nothing. */
export function QueryGate({ query, children }: QueryGateProps): JSX.Element {
  if (query.data) {
    return <>{children}</>;
  }
  return query.errorMessage ? (
    <ErrorState
      message={query.errorMessage}
      isOffline={query.isOffline}
      onRetry={query.refetch}
    />
  ) : (
    <SkeletonList />
  );
}
