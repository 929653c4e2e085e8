import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { spacing } from '../../themes/tokens';
import { Typography } from '../text/Typography';

export interface TimeColumnProps {
  primary: string;
  secondary: string;
}

export function TimeColumn({
  primary,
  secondary,
}: TimeColumnProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={[styles.column, { borderColor: colors.divider }]}>
      <Typography variant="bodyStrong" align="center">
        {primary}
      </Typography>
      <Typography variant="footnote" color="textSecondary" align="center">
        {secondary}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    minWidth: 56,
    maxWidth: 104,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: spacing.md,
    borderRightWidth: 1,
  },
});
