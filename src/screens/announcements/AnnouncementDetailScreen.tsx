import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/layout/Divider';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { Typography } from '../../components/text/Typography';
import { CacheGate } from '../../containers/CacheGate';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { Announcement } from '../../redux/selectors/announcements';
import { selectHasRole } from '../../redux/selectors/identity';
import type { RouteProps } from '../../types/routes/routes';
import { AnnouncementByline } from './AnnouncementByline';
import { ReadReceipts } from './ReadReceipts';
import { useMarkRead } from './useMarkRead';

interface AnnouncementViewProps {
  announcement: Announcement;
}

function AnnouncementView({
  announcement,
}: AnnouncementViewProps): JSX.Element {
  const { t } = useTranslation();
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const hasReceipts = isManager && !announcement.isQueued;
  const receipts = useServerQuery(
    '/announcements/{announcement_id}/reads',
    hasReceipts ? { path: { announcement_id: announcement.id } } : null,
  );
  useMarkRead(announcement);

  return (
    <StackScreen
      title={t('announcements.detail.title')}
      isScrollable
      onRefresh={hasReceipts ? receipts.refetch : undefined}
    >
      <Stack gap="lg">
        <Typography role="heading" variant="title" selectable>
          {announcement.title}
        </Typography>
        <AnnouncementByline announcement={announcement} />
        <Typography selectable>{announcement.body}</Typography>
        {hasReceipts && (
          <>
            <Divider />
            <ReadReceipts query={receipts} />
          </>
        )}
      </Stack>
    </StackScreen>
  );
}

export function AnnouncementDetailScreen({
  route,
  navigation,
}: RouteProps<'AnnouncementDetail'>): JSX.Element {
  const { t } = useTranslation();
  const announcement = useRow('announcements', route.params.announcementId);

  if (announcement) {
    return <AnnouncementView announcement={announcement} />;
  }
  return (
    <StackScreen title={t('announcements.detail.title')} isScrollable>
      <CacheGate>
        <EmptyState
          illustration="search"
          title={t('announcements.detail.missingTitle')}
          message={t('announcements.detail.missingMessage')}
          actionLabel={t('announcements.detail.openFeed')}
          onAction={() => navigation.popTo('Home', { screen: 'Announcements' })}
        />
      </CacheGate>
    </StackScreen>
  );
}
