import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../components/text/Typography';
import type { EvidenceEntry } from './evidence-entry';
import { useEntryDetails } from './useEntryDetails';

export interface TaskHeadingProps {
  entry: EvidenceEntry;
  maxTitleLineCount?: number;
}

export function TaskHeading({
  entry,
  maxTitleLineCount,
}: TaskHeadingProps): JSX.Element {
  const { t } = useTranslation();
  const { siteName, formatRecentTime } = useEntryDetails(entry);
  return (
    <View>
      <Typography
        role="heading"
        variant="title"
        numberOfLines={maxTitleLineCount}
      >
        {entry.taskTitle}
      </Typography>
      <Typography variant="caption" color="textSecondary">
        {t('review.siteAndDue', {
          site: siteName,
          time: formatRecentTime(entry.taskDueAt),
        })}
      </Typography>
    </View>
  );
}
