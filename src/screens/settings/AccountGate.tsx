import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/states/ErrorState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { StackScreen } from '../../containers/StackScreen';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { Schemas } from '../../types/rows';

export interface AccountProps {
  account: Schemas['AccountResponse'];
}

export interface AccountGateProps {
  title: string;
  children: (account: Schemas['AccountResponse']) => JSX.Element;
}

/** Shows a loading or error screen until the account has been read from the server. */
export function AccountGate({
  title,
  children,
}: AccountGateProps): JSX.Element {
  const { t } = useTranslation();
  const { data, errorMessage, isOffline, refetch } = useServerQuery(
    '/account',
    {},
  );

  if (data) {
    return children(data);
  }
  return (
    <StackScreen title={title} isScrollable>
      {errorMessage ? (
        <ErrorState
          isOffline={isOffline}
          message={isOffline ? t('settings.account.offline') : errorMessage}
          onRetry={refetch}
        />
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </StackScreen>
  );
}
