import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { StackScreen } from '../../containers/StackScreen';
import { SubscriptionNotice } from '../../containers/SubscriptionNotice';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { selectMemberId } from '../../redux/selectors/identity';
import { selectStoppedSubmission } from '../../redux/selectors/sync';
import { selectDrafts, selectTaskProgress } from '../../redux/selectors/tasks';
import type { RouteProps } from '../../types/routes/routes';
import { isDone } from '../../utils/task-status';
import { AttemptList } from './AttemptList';
import { SavedDraft } from './SavedDraft';
import { SubmitTaskView } from './SubmitTaskView';
import { TaskSummary } from './TaskSummary';

export function TaskDetailScreen({
  route,
  navigation,
}: RouteProps<'TaskDetail'>): JSX.Element {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const nowMs = useNow();
  const isReadOnly = useIsReadOnly();
  const memberId = useStoreSelector(selectMemberId);
  const canManage = useCanManage();
  const progress = useStoreSelector(state =>
    selectTaskProgress(state, taskId, nowMs),
  );
  const draft = useStoreSelector(state => selectDrafts(state)[taskId]);
  const isSendingStopped = useStoreSelector(
    state => selectStoppedSubmission(state, taskId)?.state === 'failed',
  );
  const storedTask = useRow('tasks', taskId);
  const isActive = storedTask !== undefined && !storedTask.deleted;

  if (!progress || !(isActive || draft)) {
    return (
      <StackScreen title={t('tasks.detail.title')} isScrollable>
        <CacheGate>
          <EmptyState
            illustration="search"
            title={t('tasks.detail.missingTitle')}
            message={t('tasks.detail.missingMessage')}
            actionLabel={t('tasks.detail.backToTasks')}
            onAction={() => navigation.goBack()}
          />
        </CacheGate>
      </StackScreen>
    );
  }

  const { task, status, attempts } = progress;
  const isAssigned = isActive && task.assigneeId === memberId;
  const editButton = canManage && isActive && (
    <IconButton
      icon={Pencil}
      label={t('tasks.detail.edit')}
      onPress={() => navigation.navigate('TaskEditor', { taskId })}
    />
  );

  if (!isReadOnly && (draft || (isAssigned && !isDone(status)))) {
    return (
      <SubmitTaskView
        key={taskId}
        progress={progress}
        isWithdrawn={!isAssigned}
        headerAction={editButton}
      />
    );
  }
  return (
    <StackScreen
      title={t('tasks.detail.title')}
      headerAction={editButton}
      isScrollable
    >
      <Stack gap="md">
        <TaskSummary progress={progress} />
        {isReadOnly && <SubscriptionNotice />}
        {draft && <SavedDraft draft={draft} />}
        {!draft && attempts.length === 0 && !isDone(status) && (
          <Notice
            tone="neutral"
            message={t('tasks.detail.noProof', { count: task.photosRequired })}
          />
        )}
        <AttemptList
          siteId={task.siteId}
          attempts={attempts}
          isLatestOutcomeHidden={isSendingStopped}
        />
      </Stack>
    </StackScreen>
  );
}
