import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/text/Typography';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { useRow } from '../../hooks/useRow';
import type { Submission } from '../../types/rows';
import { useEntryDetails } from '../evidence/useEntryDetails';
import { AttemptOutcome } from '../tasks/AttemptList';

export interface TaskContextSheetProps {
  isVisible: boolean;
  submission: Submission;
  /** Newest first. */
  earlierRejections: Submission[];
  onClose: () => void;
}

export function TaskContextSheet({
  submission,
  earlierRejections,
  ...sheetProps
}: TaskContextSheetProps): JSX.Element {
  const { t } = useTranslation();
  const instructions = useRow('tasks', submission.taskId)?.instructions;
  const { memberName, formatRecentTime } = useEntryDetails(submission);

  return (
    <BottomSheet {...sheetProps} title={submission.taskTitle}>
      <Stack gap="xs">
        <SectionHeader title={t('review.context.instructions')} />
        <Typography variant="paragraph">
          {instructions || t('review.context.noInstructions')}
        </Typography>
      </Stack>
      {submission.note !== '' && (
        <Stack gap="xs">
          <SectionHeader
            title={t('review.context.note', { name: memberName })}
          />
          <Typography variant="paragraph">{submission.note}</Typography>
        </Stack>
      )}
      {earlierRejections.map(attempt => (
        <Stack key={attempt.id} gap="sm">
          <SectionHeader
            title={t('review.context.earlierRejections')}
            detail={formatRecentTime(attempt.capturedAt)}
          />
          <AttemptOutcome attempt={attempt} />
          <Row gap="sm" wrap>
            {attempt.photos.map((photo, index) => (
              <StoredPhoto
                key={photo.id}
                photoId={photo.id}
                size="thumbnail"
                label={t('common.photoPosition', {
                  position: index + 1,
                  total: attempt.photos.length,
                })}
                style={styles.photo}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: 104, height: 132 },
});
