import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import type { Submission } from '../../types/rows';
import { listFlagFacts } from '../evidence/submission-facts';
import { SubmissionCard } from '../evidence/SubmissionCard';
import { useEntryDetails } from '../evidence/useEntryDetails';

export interface PendingCardProps {
  submission: Submission;
  /** Omitted while the company is read-only. */
  onApprove?: () => void;
  isLocked: boolean;
}

export function PendingCard({
  submission,
  onApprove,
  isLocked,
}: PendingCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberName, siteName, formatRecentTime } =
    useEntryDetails(submission);
  const isFlagged = submission.flags.length > 0;

  return (
    <SubmissionCard
      submission={submission}
      details={isFlagged ? [memberName, siteName] : [memberName]}
      time={formatRecentTime(submission.capturedAt)}
      facts={
        isFlagged
          ? listFlagFacts(t, submission)
          : [{ label: t('review.facts.onSite'), tone: 'success', icon: MapPin }]
      }
      onPress={() =>
        navigation.navigate('SubmissionReview', { submissionId: submission.id })
      }
      trailing={
        onApprove && (
          <IconButton
            variant="accent"
            icon={Check}
            label={t('review.approveTask', { title: submission.taskTitle })}
            onPress={onApprove}
            style={isLocked && styles.locked}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
