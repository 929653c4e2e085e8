import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import type { Submission } from '../../types/rows';
import { formatDateTime } from '../../utils/dates';
import { PhotoGrid } from './PhotoGrid';

export interface AttemptOutcomeProps {
  attempt: Submission;
}

export function AttemptOutcome({ attempt }: AttemptOutcomeProps): JSX.Element {
  const { t } = useTranslation();
  const name = useRow('members', attempt.reviewerId)?.name;
  switch (attempt.status) {
    case 'approved':
      return (
        <Notice
          tone="success"
          message={t('tasks.attempt.approvedBy', { name })}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={t('tasks.attempt.rejectedBy', { name })}
          message={attempt.rejectReason ?? ''}
        />
      );
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon={attempt.isComplete ? Clock : CloudUpload}
          message={t(
            attempt.isComplete
              ? 'tasks.attempt.inReview'
              : 'tasks.attempt.unsent',
          )}
        />
      );
  }
}

export interface AttemptListProps {
  siteId: string;
  /** Newest first. */
  attempts: Submission[];
  /** Set it when the screen already shows the newest attempt's rejection or failure. */
  isLatestOutcomeHidden?: boolean;
}

export function AttemptList({
  siteId,
  attempts,
  isLatestOutcomeHidden,
}: AttemptListProps): JSX.Element {
  const { t } = useTranslation();
  const timeZone = useStoreSelector(state => selectSiteTimeZone(state, siteId));
  return (
    <>
      {attempts.map((attempt, index) => (
        <Stack key={attempt.id} gap="sm">
          <SectionHeader
            title={t('tasks.attempt.title', {
              position: attempts.length - index,
            })}
            detail={formatDateTime(attempt.capturedAt, timeZone)}
          />
          {!(index === 0 && isLatestOutcomeHidden) && (
            <AttemptOutcome attempt={attempt} />
          )}
          <PhotoGrid photos={attempt.photos} timeZone={timeZone} />
          {attempt.note !== '' && (
            <Typography variant="paragraph">{attempt.note}</Typography>
          )}
        </Stack>
      ))}
    </>
  );
}
