import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Notice } from '../../components/indicators/Notice';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { useStoreSelector } from '../../hooks/store';
import { selectCachedAttempts } from '../../redux/selectors/evidence';
import type { Submission } from '../../types/rows';
import { Byline } from '../evidence/Byline';
import { FactChips } from '../evidence/FactChips';
import { listFacts } from '../evidence/submission-facts';
import { TaskHeading } from '../evidence/TaskHeading';
import { useEntryDetails } from '../evidence/useEntryDetails';
import { TaskContextSheet } from './TaskContextSheet';

export interface SubmissionSummaryProps {
  submission: Submission;
}

export function SubmissionSummary({
  submission,
}: SubmissionSummaryProps): JSX.Element {
  const { t } = useTranslation();
  const [isContextOpen, setIsContextOpen] = useState(false);
  const { memberName, formatRecentTime } = useEntryDetails(submission);
  const earlierRejections = useStoreSelector(state =>
    selectCachedAttempts(state, submission.taskId),
  ).filter(({ id, status }) => status === 'rejected' && id !== submission.id);
  const [lastRejection] = earlierRejections;

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <View style={styles.heading}>
          <TaskHeading entry={submission} maxTitleLineCount={2} />
        </View>
        <IconButton
          variant="surface"
          icon={ListChecks}
          label={t('review.context.open')}
          onPress={() => setIsContextOpen(true)}
        />
      </Row>
      <FactChips facts={listFacts(t, submission)} />
      <Byline
        name={memberName}
        time={formatRecentTime(submission.capturedAt)}
        note={submission.note}
        maxNoteLineCount={2}
        isCheckedIn={!submission.flags.includes('noCheckIn')}
      />
      {lastRejection && (
        <Notice
          tone="neutral"
          icon={RotateCcw}
          message={t('review.context.rejectedBefore', {
            reason: lastRejection.rejectReason,
          })}
          onPress={() => setIsContextOpen(true)}
        />
      )}
      <TaskContextSheet
        isVisible={isContextOpen}
        submission={submission}
        earlierRejections={earlierRejections}
        onClose={() => setIsContextOpen(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
