import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { formatTime } from '../../utils/dates';
import { getLocalDate } from '../../utils/wall-clock';
import {
  formatFullDate,
  SUBMISSION_TONES,
  type EvidenceEntry,
} from './evidence-entry';
import { listFlagFacts } from './submission-facts';
import { SubmissionCard } from './SubmissionCard';
import { useEntryDetails, useEntryTimeZone } from './useEntryDetails';

export interface HistoryItemProps {
  entry: EvidenceEntry;
  /** Each item decides on its own day heading, so that only visible rows are formatted. */
  previousEntry: EvidenceEntry | undefined;
  isMemberHidden: boolean;
}

export function HistoryItem({
  entry,
  previousEntry,
  isMemberHidden,
}: HistoryItemProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submission, memberName, siteName, timeZone } = useEntryDetails(entry);
  const previousTimeZone = useEntryTimeZone(previousEntry);
  const date = getLocalDate(entry.capturedAt, timeZone);
  const previousDate =
    previousEntry && getLocalDate(previousEntry.capturedAt, previousTimeZone);
  const statusFact = {
    label: t(`review.status.${submission.status}`),
    tone: SUBMISSION_TONES[submission.status],
  };

  return (
    <Stack gap="sm">
      {date !== previousDate && <SectionHeader title={formatFullDate(date)} />}
      <SubmissionCard
        submission={submission}
        details={isMemberHidden ? [siteName] : [memberName, siteName]}
        time={formatTime(entry.capturedAt, timeZone)}
        facts={[statusFact, ...listFlagFacts(t, submission)]}
        onPress={() =>
          navigation.navigate('EvidenceDetail', { taskId: entry.taskId })
        }
      />
    </Stack>
  );
}
