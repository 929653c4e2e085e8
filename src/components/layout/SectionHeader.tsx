import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Typography } from '../text/Typography';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({
  title,
  detail,
}: SectionHeaderProps): JSX.Element {
  return (
    <View style={styles.row}>
      <Typography
        role="heading"
        aria-level={2}
        variant="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" color="textSecondary">
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  title: { flex: 1 },
});
