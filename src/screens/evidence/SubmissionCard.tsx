import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import type { ChipProps } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { StoredPhoto } from '../../containers/StoredPhoto';
import { spacing } from '../../themes/tokens';
import type { Submission } from '../../types/rows';
import { FactChips } from './FactChips';

export interface SubmissionCardProps {
  submission: Submission;
  /** Shortened when needed, so that `time` fits on the same line. */
  details: string[];
  time: string;
  facts: ChipProps[];
  onPress: () => void;
  trailing?: ReactNode;
}

export function SubmissionCard({
  submission: { taskTitle, photos },
  details,
  time,
  facts,
  ...cardProps
}: SubmissionCardProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Card {...cardProps} contentStyle={styles.content}>
      <Row gap="md">
        {photos[0] && (
          <StoredPhoto
            photoId={photos[0].id}
            size="thumbnail"
            label={t('tasks.photoOf', { title: taskTitle })}
            style={styles.thumbnail}
          />
        )}
        <Stack gap="xs" style={styles.texts}>
          <View>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {taskTitle}
            </Typography>
            <Row gap="xs">
              <Typography
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.details}
              >
                {details.join(' · ')}
              </Typography>
              <Typography
                variant="caption"
                color="textSecondary"
                style={styles.time}
              >{`· ${time}`}</Typography>
            </Row>
          </View>
          <FactChips facts={facts} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 10, paddingLeft: 10, paddingRight: spacing.sm },
  thumbnail: { width: 76, height: 76 },
  texts: { flex: 1 },
  details: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
