import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/indicators/Avatar';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import type { Announcement } from '../../redux/selectors/announcements';
import { formatDateTime, toMoment } from '../../utils/dates';

export interface AnnouncementBylineProps {
  announcement: Announcement;
  isUnread?: boolean;
}

export function AnnouncementByline({
  announcement,
  isUnread = false,
}: AnnouncementBylineProps): JSX.Element {
  const { t } = useTranslation();
  const authorName = useRow('members', announcement.authorId)?.name ?? '';
  const sentAt = toMoment(announcement.sentAt);
  const isThisYear = sentAt.isSame(useNow(), 'year');

  return (
    <Row gap="md">
      <Avatar name={authorName} size="small" />
      <Stack style={styles.texts}>
        <Typography variant="label" numberOfLines={1}>
          {authorName}
        </Typography>
        <Typography variant="footnote" color="textSecondary">
          {isThisYear
            ? formatDateTime(announcement.sentAt)
            : sentAt.format('D MMM YYYY')}
        </Typography>
      </Stack>
      {announcement.isQueued && (
        <Chip
          tone="warning"
          icon={CloudUpload}
          label={t('announcements.queued')}
        />
      )}
      {isUnread && <Chip tone="success" label={t('announcements.unread')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
