import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { PageTitle } from '../../components/layout/PageTitle';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { CacheGate } from '../../containers/CacheGate';
import { QueryNotice } from '../../containers/QueryNotice';
import { TabScreen } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectAnnouncements } from '../../redux/selectors/announcements';
import { selectHasRole } from '../../redux/selectors/identity';
import { spacing } from '../../themes/tokens';
import { AnnouncementCard } from './AnnouncementCard';
import { NotificationPrompt } from './NotificationPrompt';
import { useOlderAnnouncements } from './useOlderAnnouncements';

export function AnnouncementsScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announcements = useStoreSelector(selectAnnouncements);
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const canCompose = useCanManage();
  const readCounts = useServerQuery(
    '/announcements/read-counts',
    isManager ? {} : null,
  );
  const { query: olderPage, loadNextPage } =
    useOlderAnnouncements(announcements);
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const openComposer = () => navigation.navigate('AnnouncementComposer');

  const header = (
    <Stack gap="sm">
      <PageTitle
        title={t('navigation.tabs.announcements')}
        action={
          canCompose && (
            <IconButton
              variant="accent"
              icon={Plus}
              label={t('announcements.composer.title')}
              onPress={openComposer}
            />
          )
        }
      />
      <NotificationPrompt />
    </Stack>
  );

  const emptyState = (
    <CacheGate>
      <EmptyState
        illustration="announcements"
        title={t('announcements.empty.title')}
        message={t(
          canCompose
            ? 'announcements.empty.messageForAuthor'
            : 'announcements.empty.message',
        )}
        actionLabel={canCompose ? t('announcements.empty.action') : undefined}
        actionIcon={Plus}
        onAction={openComposer}
      />
    </CacheGate>
  );

  const footer = olderPage && (
    <View style={styles.footer}>
      {olderPage.isFetching && <SkeletonList rowCount={1} />}
      <QueryNotice
        query={olderPage}
        offlineMessage={t('announcements.olderOffline')}
      />
    </View>
  );

  return (
    <TabScreen>
      <List
        data={announcements}
        extraData={readCounts.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AnnouncementCard
            announcement={item}
            readCount={readCounts.data?.find(
              ({ announcementId }) => announcementId === item.id,
            )}
          />
        )}
        isRefreshing={isRefreshing}
        onRefresh={() => {
          onRefresh();
          readCounts.refetch();
        }}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.sm } });
