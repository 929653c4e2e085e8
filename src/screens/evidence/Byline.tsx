import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/indicators/Avatar';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/text/Typography';

export interface BylineProps {
  name: string;
  time: string;
  note: string;
  maxNoteLineCount?: number;
  isCheckedIn: boolean;
}

/** Who submitted, when, and their note. */
export function Byline({
  name,
  time,
  note,
  maxNoteLineCount,
  isCheckedIn,
}: BylineProps): JSX.Element {
  return (
    <Row gap="md">
      <Avatar name={name} isRingActive={isCheckedIn} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong">
          {name}
          <Typography variant="caption" color="textSecondary">
            {` · ${time}`}
          </Typography>
        </Typography>
        {note !== '' && (
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={maxNoteLineCount}
          >
            {note}
          </Typography>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
