import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectCompany } from '../../redux/selectors/identity';
import { selectQueueItems } from '../../redux/selectors/sync';
import { QueueItemCard } from './QueueItemCard';

export function DeactivatedScreen(): JSX.Element {
  const { t } = useTranslation();
  const company = useStoreSelector(selectCompany);
  const items = useStoreSelector(selectQueueItems);
  const signOut = useAction(useSignOut());

  return (
    <Screen
      isScrollable
      {...useSyncRefresh()}
      footer={
        <>
          <ErrorNotice message={signOut.errorMessage} />
          <Button
            variant={items.length > 0 ? 'outline' : 'primary'}
            label={t('sync.signOut')}
            onPress={signOut.run}
          />
        </>
      }
    >
      <EmptyState
        illustration="error"
        title={t('sync.deactivated.title')}
        message={t(
          items.length > 0
            ? 'sync.deactivated.unsent'
            : 'sync.deactivated.message',
          { company: company.name },
        )}
      />
      <Stack gap="sm">
        {items.map(item => (
          <QueueItemCard key={item.operation.id} item={item} />
        ))}
      </Stack>
    </Screen>
  );
}
