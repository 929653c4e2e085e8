import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/indicators/Chip';
import { IconText } from '../../components/indicators/IconText';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import {
  selectMemberId,
  selectSiteTimeZone,
} from '../../redux/selectors/identity';
import {
  formatDateTime,
  formatRelativeTime,
  formatTime,
  HOUR_MS,
} from '../../utils/dates';
import { isDone, type TaskProgress } from '../../utils/task-status';
import { RepeatChip } from '../task-editor/RepeatChip';
import { StoppedSubmissionNotice } from './StoppedSubmissionNotice';
import { buildTaskChip } from './task-chip';
import { useStoppedSubmission } from './useStoppedSubmission';

const RELATIVE_TIME_LIMIT_MS = 12 * HOUR_MS;

export interface TaskSummaryProps {
  progress: TaskProgress;
}

export function TaskSummary({ progress }: TaskSummaryProps): JSX.Element {
  const { task, status } = progress;
  const { t } = useTranslation();
  const nowMs = useNow();
  const site = useRow('sites', task.siteId);
  const assignee = useRow('members', task.assigneeId);
  const memberId = useStoreSelector(selectMemberId);
  const timeZone = useStoreSelector(state =>
    selectSiteTimeZone(state, task.siteId),
  );
  const stoppedItem = useStoppedSubmission(progress);
  const chip = buildTaskChip(t, status, stoppedItem);
  const isImminent =
    !isDone(status) &&
    Math.abs(Date.parse(task.dueAt) - nowMs) < RELATIVE_TIME_LIMIT_MS;
  const dueText = isImminent
    ? t('tasks.detail.dueRelative', {
        time: formatTime(task.dueAt, timeZone),
        relative: formatRelativeTime(task.dueAt, nowMs),
      })
    : t('tasks.detail.due', { time: formatDateTime(task.dueAt, timeZone) });

  return (
    <Stack gap="md">
      <Row gap="sm" wrap>
        <Chip {...chip} />
        {task.seriesId && <RepeatChip seriesId={task.seriesId} />}
      </Row>
      <Typography variant="display" role="heading">
        {task.title}
      </Typography>
      <Row gap="md" wrap>
        <IconText icon={MapPin} text={site?.name ?? t('tasks.formerSite')} />
        <IconText
          icon={Clock}
          text={dueText}
          tone={status === 'overdue' ? 'danger' : undefined}
        />
        {assignee && assignee.id !== memberId && (
          <IconText icon={User} text={assignee.name} />
        )}
      </Row>
      {stoppedItem && <StoppedSubmissionNotice item={stoppedItem} />}
      {task.instructions !== '' && (
        <Card>
          <Typography variant="paragraph">{task.instructions}</Typography>
        </Card>
      )}
    </Stack>
  );
}
