import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { ErrorState } from '../../components/states/ErrorState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useServerQuery } from '../../hooks/useServerQuery';
import { selectCachedAttempts } from '../../redux/selectors/evidence';
import type { RouteProps } from '../../types/routes/routes';
import { AttemptRecord } from './AttemptRecord';
import { TaskHeading } from './TaskHeading';

export function EvidenceDetailScreen({
  route,
}: RouteProps<'EvidenceDetail'>): JSX.Element {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { data, isOffline, errorMessage, refetch } = useServerQuery(
    '/evidence/tasks/{task_id}',
    { path: { task_id: taskId } },
  );
  const cachedAttempts = useStoreSelector(state =>
    selectCachedAttempts(state, taskId),
  );
  const attempts = data ?? cachedAttempts;
  const [latestAttempt] = attempts;

  if (!latestAttempt) {
    return (
      <StackScreen title={t('review.detail.title')} isScrollable>
        {errorMessage ? (
          <ErrorState
            isOffline={isOffline}
            message={
              isOffline ? t('review.detail.offlineMissing') : errorMessage
            }
            onRetry={refetch}
          />
        ) : (
          <SkeletonList />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('review.detail.title')}
      isScrollable
      onRefresh={refetch}
    >
      <Stack gap="md">
        <TaskHeading entry={latestAttempt} />
        {errorMessage && (
          <Notice
            tone={isOffline ? 'neutral' : 'danger'}
            message={isOffline ? t('review.detail.offline') : errorMessage}
            actionLabel={t('common.retry')}
            onPress={refetch}
          />
        )}
        {attempts.map((attempt, index) => (
          <AttemptRecord
            key={attempt.id}
            entry={attempt}
            position={attempts.length - index}
          />
        ))}
      </Stack>
    </StackScreen>
  );
}
