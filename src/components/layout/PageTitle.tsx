import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/tokens';
import { Typography } from '../text/Typography';

export interface PageTitleProps {
  title: string;
  action?: ReactNode;
}

export function PageTitle({ title, action }: PageTitleProps): JSX.Element {
  return (
    <View style={styles.row}>
      <Typography
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Typography>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
