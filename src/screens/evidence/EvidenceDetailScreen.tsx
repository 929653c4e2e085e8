import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout/Stack';
import { QueryGate } from '../../containers/QueryGate';
import { QueryNotice } from '../../containers/QueryNotice';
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
  const query = useServerQuery('/evidence/tasks/{task_id}', {
    path: { task_id: taskId },
  });
  const cachedAttempts = useStoreSelector(state =>
    selectCachedAttempts(state, taskId),
  );
  const attempts = query.data ?? cachedAttempts;
  const [latestAttempt] = attempts;

  if (!latestAttempt) {
    return (
      <StackScreen title={t('review.detail.title')} isScrollable>
        <QueryGate
          query={query}
          offlineMessage={t('review.detail.offlineMissing')}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('review.detail.title')}
      isScrollable
      onRefresh={query.refetch}
    >
      <Stack gap="md">
        <TaskHeading entry={latestAttempt} />
        <QueryNotice
          query={query}
          offlineMessage={t('review.detail.offline')}
        />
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
