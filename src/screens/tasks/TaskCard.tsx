import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { TimeColumn } from '../../components/cards/TimeColumn';
import { Icon } from '../../components/icons/Icon';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import {
  selectMemberId,
  selectSiteTimeZone,
} from '../../redux/selectors/identity';
import { getItemPhotos } from '../../redux/selectors/sync';
import { selectDrafts } from '../../redux/selectors/tasks';
import { radii, spacing } from '../../themes/tokens';
import { formatShortDate, formatTime } from '../../utils/dates';
import type { TaskProgress } from '../../utils/task-status';
import { buildTaskChip } from './task-chip';
import { useStoppedSubmission } from './useStoppedSubmission';

export interface TaskCardProps {
  progress: TaskProgress;
}

function useTaskDetailText({
  task,
  status,
  attempts: [attempt],
}: TaskProgress): string {
  const { t } = useTranslation();
  const isOwn = useStoreSelector(selectMemberId) === task.assigneeId;
  const draft = useStoreSelector(state => selectDrafts(state)[task.id]);
  const assignee = useRow('members', task.assigneeId);
  const reviewer = useRow('members', attempt?.reviewerId);

  if (!isOwn) {
    return assignee?.name ?? '';
  }
  if (status === 'approved') {
    return reviewer ? t('tasks.card.byReviewer', { name: reviewer.name }) : '';
  }
  if (status === 'submitted') {
    return t(
      attempt?.isQueued ? 'tasks.card.waitingToSend' : 'tasks.card.inReview',
    );
  }
  if (draft) {
    return t('tasks.card.draft', {
      taken: draft.photos.length,
      count: task.photosRequired,
    });
  }
  return (
    attempt?.rejectReason ??
    t('tasks.card.photos', { count: task.photosRequired })
  );
}

export function TaskCard({ progress }: TaskCardProps): JSX.Element {
  const { task, status, attempts } = progress;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useStoreSelector(state =>
    selectSiteTimeZone(state, task.siteId),
  );
  const detailText = useTaskDetailText(progress);
  const dueDate = formatShortDate(task.dueAt, timeZone);
  const isDueToday = dueDate === formatShortDate(useNow(), timeZone);
  const stoppedItem = useStoppedSubmission(progress);
  const chip = buildTaskChip(t, status, stoppedItem);
  const photo = stoppedItem
    ? getItemPhotos(stoppedItem)[0]
    : attempts[0]?.photos[0];

  return (
    <Card
      stripeTone={chip.tone}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Row gap="md">
        <TimeColumn
          primary={formatTime(task.dueAt, timeZone)}
          secondary={isDueToday ? t('tasks.card.due') : dueDate}
        />
        <Stack gap="xs" style={styles.texts}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {task.title}
          </Typography>
          <Row gap="sm" wrap style={styles.details}>
            <Chip {...chip} />
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.detailText}
            >
              {stoppedItem ? t('tasks.stopped.hint') : detailText}
            </Typography>
          </Row>
        </Stack>
        {photo ? (
          <StoredPhoto
            photoId={photo.id}
            size="thumbnail"
            label={t('tasks.photoOf', { title: task.title })}
            style={styles.thumbnail}
          />
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  details: { rowGap: spacing.xs },
  detailText: { flexShrink: 1 },
  thumbnail: { width: 48, height: 48, borderRadius: radii.card },
});
