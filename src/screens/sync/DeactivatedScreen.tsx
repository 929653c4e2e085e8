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
import { selectDrafts } from '../../redux/selectors/tasks';
import { countMissingPhotos } from '../../utils/task-status';
import { FinishedDraftCard } from './FinishedDraftCard';
import { QueueItemCard } from './QueueItemCard';

export function DeactivatedScreen(): JSX.Element {
  const { t } = useTranslation();
  const company = useStoreSelector(selectCompany);
  const items = useStoreSelector(selectQueueItems);
  const drafts = Object.values(useStoreSelector(selectDrafts)).filter(
    ({ task, photos }) => countMissingPhotos(task, photos.length) === 0,
  );
  const hasUnsentWork = items.length + drafts.length > 0;
  const signOut = useAction(useSignOut());

  return (
    <Screen
      isScrollable
      {...useSyncRefresh()}
      footer={
        <>
          <ErrorNotice message={signOut.errorMessage} />
          <Button
            variant={hasUnsentWork ? 'outline' : 'primary'}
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
          hasUnsentWork
            ? 'sync.deactivated.unsent'
            : 'sync.deactivated.message',
          { company: company.name },
        )}
      />
      <Stack gap="sm">
        {drafts.map(draft => (
          <FinishedDraftCard key={draft.task.id} draft={draft} />
        ))}
        {items.map(item => (
          <QueueItemCard key={item.operation.id} item={item} />
        ))}
      </Stack>
    </Screen>
  );
}
