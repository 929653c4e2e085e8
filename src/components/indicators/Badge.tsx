import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Typography } from '../text/Typography';

export interface BadgeProps {
  count: number;
}

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ count }: BadgeProps): JSX.Element | null {
  const { colors } = useTheme();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <Typography
        variant="tab"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
