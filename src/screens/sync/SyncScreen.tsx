import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { Typography } from '../../components/text/Typography';
import { StackScreen } from '../../containers/StackScreen';
import { useMemberRuntime } from '../../hooks/contexts';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { translateError } from '../../i18n/errors';
import { selectIsOffline, selectQueueItems } from '../../redux/selectors/sync';
import { selectDrafts } from '../../redux/selectors/tasks';
import { retryItems } from '../../redux/thunks/queue';
import { formatDateTime } from '../../utils/dates';
import { DraftList } from './DraftList';
import { QueueItemCard } from './QueueItemCard';

export function SyncScreen(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { engine } = useMemberRuntime();
  const { label, tone, icon } = useSyncSummary();
  const items = useStoreSelector(selectQueueItems);
  const drafts = Object.values(useStoreSelector(selectDrafts));
  const isOffline = useStoreSelector(selectIsOffline);
  const isConnected = useStoreSelector(state => state.connection.isConnected);
  const pullError = useStoreSelector(state => state.connection.pullError);
  const syncedAtMs = useStoreSelector(state => state.lastSync.syncedAtMs);
  const sync = useAction(async () => {
    await dispatch(retryItems(() => true));
    await engine.syncNow();
  });
  const failure =
    sync.errorMessage ??
    (pullError && !isOffline ? translateError(t, pullError) : undefined);

  return (
    <StackScreen
      title={t('sync.title')}
      footer={
        <>
          <Typography variant="caption" color="textSecondary" align="center">
            {syncedAtMs === null
              ? t('sync.neverSynced')
              : t('sync.lastSynced', { time: formatDateTime(syncedAtMs) })}
          </Typography>
          <Button
            variant="outline"
            icon={RefreshCw}
            label={t('sync.syncNow')}
            disabled={!isConnected}
            isLoading={sync.isPending}
            onPress={sync.run}
          />
        </>
      }
    >
      <List
        data={items}
        keyExtractor={item => item.operation.id}
        // The key resets the card's dialog when the list recycles it for another item.
        renderItem={({ item }) => (
          <QueueItemCard key={item.operation.id} item={item} />
        )}
        {...useSyncRefresh()}
        ListHeaderComponent={
          <Stack gap="sm">
            {items.length > 0 && (
              <Notice
                tone={tone}
                icon={icon}
                title={label}
                message={t('sync.savedOnPhone')}
              />
            )}
            <ErrorNotice message={failure} />
          </Stack>
        }
        ListFooterComponent={
          drafts.length > 0 ? <DraftList drafts={drafts} /> : null
        }
        ListEmptyComponent={
          drafts.length > 0 ? null : (
            <EmptyState
              illustration={isOffline ? 'offline' : 'tasks'}
              title={t('sync.empty.title')}
              message={t(
                isOffline ? 'sync.empty.offline' : 'sync.empty.message',
              )}
            />
          )
        }
      />
    </StackScreen>
  );
}
