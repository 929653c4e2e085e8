import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryGate } from '../../containers/QueryGate';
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
  const query = useServerQuery('/account', {});

  if (query.data) {
    return children(query.data);
  }
  return (
    <StackScreen title={title} isScrollable>
      <QueryGate query={query} offlineMessage={t('settings.account.offline')} />
    </StackScreen>
  );
}
