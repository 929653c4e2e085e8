import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { Row } from '../../components/layout/Row';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { Schemas, Submission } from '../../types/rows';
import { AttemptOutcome } from '../tasks/AttemptList';
import { RejectSheet } from './RejectSheet';
import type { DecisionAction } from './useDecision';

export interface DecisionBarProps {
  submission: Submission;
  decision: DecisionAction;
  onNext: () => void;
}

export function DecisionBar({
  submission,
  decision: { run, isPending, isLocked, errorMessage },
  onNext,
}: DecisionBarProps): JSX.Element {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [isRejecting, setIsRejecting] = useState(false);

  async function saveDecision(payload: Schemas['Decision']): Promise<void> {
    if (await run(submission, payload)) {
      onNext();
    }
  }

  // Another reviewer decided. The screen stays, so that a tap cannot decide unseen photos.
  if (submission.status !== 'pending' && !isPending) {
    return (
      <>
        <AttemptOutcome attempt={submission} />
        <Button label={t('review.viewer.next')} onPress={onNext} />
      </>
    );
  }
  if (isReadOnly) {
    return <Notice tone="neutral" message={t('review.viewer.readOnly')} />;
  }
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Row gap="md" align="stretch" style={isLocked && styles.locked}>
        <Button
          variant="outline"
          icon={X}
          label={t('review.reject')}
          onPress={() => setIsRejecting(true)}
          style={styles.reject}
        />
        <Button
          icon={Check}
          label={t('review.approve')}
          onPress={() => saveDecision({ status: 'approved' })}
          style={styles.approve}
        />
      </Row>
      <RejectSheet
        isVisible={isRejecting}
        submission={submission}
        errorMessage={errorMessage}
        onReject={rejectReason =>
          saveDecision({ status: 'rejected', rejectReason })
        }
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  reject: { flexGrow: 2 },
  approve: { flexGrow: 5 },
});
