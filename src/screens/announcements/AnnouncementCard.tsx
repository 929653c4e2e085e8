import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { IconText } from '../../components/indicators/IconText';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import {
  selectIsUnread,
  type Announcement,
} from '../../redux/selectors/announcements';
import type { Schemas } from '../../types/rows';
import { AnnouncementByline } from './AnnouncementByline';

export interface AnnouncementCardProps {
  announcement: Announcement;
  readCount?: Schemas['ReadCount'];
}

export function AnnouncementCard({
  announcement,
  readCount,
}: AnnouncementCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnread = useStoreSelector(state =>
    selectIsUnread(state, announcement),
  );

  return (
    <Card
      stripeTone={isUnread ? 'success' : undefined}
      onPress={() =>
        navigation.navigate('AnnouncementDetail', {
          announcementId: announcement.id,
        })
      }
    >
      <Stack gap="sm">
        <AnnouncementByline announcement={announcement} isUnread={isUnread} />
        <Stack gap="xs">
          <Typography
            variant={isUnread ? 'heading' : 'bodyStrong'}
            numberOfLines={2}
          >
            {announcement.title}
          </Typography>
          <Typography
            variant="paragraph"
            color="textSecondary"
            numberOfLines={2}
          >
            {announcement.body.replace(/\s+/g, ' ')}
          </Typography>
        </Stack>
        {readCount && readCount.recipientCount > 0 && (
          <IconText
            icon={CheckCheck}
            tone={
              readCount.readCount === readCount.recipientCount
                ? 'success'
                : undefined
            }
            text={t('announcements.receipts.count', {
              read: readCount.readCount,
              total: readCount.recipientCount,
            })}
          />
        )}
      </Stack>
    </Card>
  );
}
