import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { selectReviewQueue } from '../../redux/selectors/review';
import { spacing } from '../../themes/tokens';
import { formatDateTime, formatTime } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { getLocalDate } from '../../utils/wall-clock';
import { AttemptOutcome } from '../tasks/AttemptList';
import { PhotoGrid } from '../tasks/PhotoGrid';
import { Byline } from './Byline';
import { formatFullDate, type EvidenceEntry } from './evidence-entry';
import { FactChips } from './FactChips';
import { listFacts } from './submission-facts';
import { useEntryDetails } from './useEntryDetails';

const COORDINATE_DIGITS = 5;

interface RecordRowProps {
  label: string;
  value: string;
}

function RecordRow({ label, value }: RecordRowProps): JSX.Element {
  return (
    <Row gap="md" align="flex-start">
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="label" align="right" selectable style={styles.value}>
        {value}
      </Typography>
    </Row>
  );
}

export interface AttemptRecordProps {
  entry: EvidenceEntry;
  /** The first attempt is 1. */
  position: number;
}

export function AttemptRecord({
  entry,
  position,
}: AttemptRecordProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submission, memberName, timeZone } = useEntryDetails(entry);
  const { id, lat, lng, accuracyM, capturedAt, reviewedAt } = submission;
  const isInQueue = useStoreSelector(state =>
    selectReviewQueue(state).some(row => row.id === id),
  );
  const canReview = !useIsReadOnly() && isInQueue;
  const location =
    lat === null || lng === null
      ? t('review.flags.noLocation')
      : t('review.detail.coordinates', {
          lat: lat.toFixed(COORDINATE_DIGITS),
          lng: lng.toFixed(COORDINATE_DIGITS),
          accuracy: formatDistance(t, accuracyM ?? 0),
        });

  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('tasks.attempt.title', { position })}
        detail={formatFullDate(getLocalDate(capturedAt, timeZone))}
      />
      <AttemptOutcome attempt={submission} />
      <PhotoGrid photos={submission.photos} timeZone={timeZone} />
      <Card contentStyle={styles.card}>
        <Byline
          name={memberName}
          time={formatTime(capturedAt, timeZone)}
          note={submission.note}
          isCheckedIn={!submission.flags.includes('noCheckIn')}
        />
        <FactChips facts={listFacts(t, submission)} />
        <Divider />
        <Stack gap="sm">
          <RecordRow label={t('review.detail.location')} value={location} />
          {entry.receivedAt && (
            <RecordRow
              label={t('review.detail.receivedAt')}
              value={formatDateTime(entry.receivedAt, timeZone)}
            />
          )}
          {reviewedAt && (
            <RecordRow
              label={t('review.detail.decidedAt')}
              value={formatDateTime(reviewedAt, timeZone)}
            />
          )}
        </Stack>
      </Card>
      {canReview && (
        <Button
          label={t('review.detail.review')}
          onPress={() =>
            navigation.navigate('SubmissionReview', { submissionId: id })
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  value: { flex: 1 },
});
