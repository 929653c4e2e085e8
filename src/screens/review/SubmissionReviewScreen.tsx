import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectReviewQueue } from '../../redux/selectors/review';
import type { RouteProps } from '../../types/routes/routes';
import { findNextSubmission } from '../../utils/review-queue';
import { DecisionBar } from './DecisionBar';
import { SubmissionViewer } from './SubmissionViewer';
import { useDecision } from './useDecision';

export function SubmissionReviewScreen({
  route,
  navigation,
}: RouteProps<'SubmissionReview'>): JSX.Element {
  const { t } = useTranslation();
  // Null once the queue is finished.
  const [submissionId, setSubmissionId] = useState<string | null>(
    route.params.submissionId,
  );
  const submission = useRow('submissions', submissionId);
  const queue = useStoreSelector(selectReviewQueue);
  // At the bottom, the toast would cover the next submission's note.
  const decision = useDecision('top');
  const nextSubmission = findNextSubmission(queue, submissionId);

  function showNextSubmission(): void {
    decision.clearError();
    decision.startCooldown();
    setSubmissionId(nextSubmission?.id ?? null);
  }

  if (!submission) {
    const isFinished = !nextSubmission;
    return (
      <StackScreen title={t('navigation.tabs.review')} isScrollable>
        {isFinished ? (
          <EmptyState
            illustration="review"
            title={t('review.viewer.finishedTitle')}
            message={t('review.viewer.finishedMessage')}
            actionLabel={t('common.done')}
            onAction={() => navigation.goBack()}
          />
        ) : (
          <EmptyState
            illustration="review"
            title={t('review.viewer.remainingTitle')}
            message={t('review.viewer.remaining', { count: queue.length })}
            actionLabel={t('review.viewer.next')}
            onAction={showNextSubmission}
          />
        )}
      </StackScreen>
    );
  }

  const position = queue.findIndex(row => row.id === submission.id) + 1;
  const isInQueue = position > 0;
  return (
    <SubmissionViewer
      key={submission.id}
      submission={submission}
      header={
        <NavigationHeader
          title={
            isInQueue
              ? t('review.viewer.position', { position, total: queue.length })
              : t(`review.status.${submission.status}`)
          }
          onBack={() => navigation.goBack()}
          action={
            isInQueue &&
            nextSubmission && (
              <IconButton
                icon={ChevronsRight}
                label={t('review.viewer.skip')}
                onPress={showNextSubmission}
              />
            )
          }
        />
      }
      footer={
        <DecisionBar
          submission={submission}
          decision={decision}
          onNext={showNextSubmission}
        />
      }
    />
  );
}
