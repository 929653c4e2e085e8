import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { AvatarGroup } from '../../components/indicators/AvatarGroup';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useNow } from '../../hooks/useNow';
import { sortBy } from '../../utils/collections';
import type { SiteStatus } from '../../utils/site-status';
import { countDone } from '../../utils/task-status';
import { TaskProgressBar } from '../tasks/TaskProgressBar';
import { buildStatusChip, describeSiteLocation } from './site-summary';
import { useSitePeople } from './useSitePeople';

export interface SiteCardProps {
  status: SiteStatus;
}

export function SiteCard({ status }: SiteCardProps): JSX.Element {
  const { site, tasks } = status;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chip = buildStatusChip(t, status, useNow());
  const people = useSitePeople(status);
  const progressLabel =
    tasks.length > 0
      ? t('sites.taskProgress', {
          done: countDone(tasks),
          count: tasks.length,
        })
      : t('sites.noTasks');

  return (
    <Card
      stripeTone={chip.tone}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    >
      <Stack gap="sm">
        <Row gap="sm">
          <Stack style={styles.texts}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {site.name}
            </Typography>
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
            >
              {describeSiteLocation(t, site)}
            </Typography>
          </Stack>
          <AvatarGroup
            people={sortBy(people, person => Number(!person.isRingActive))}
          />
        </Row>
        <TaskProgressBar tasks={tasks} label={progressLabel} />
        <Row gap="sm" justify="space-between" wrap>
          <Chip {...chip} />
          {!site.archived && (
            <Typography variant="caption" color="textSecondary">
              {progressLabel}
            </Typography>
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
