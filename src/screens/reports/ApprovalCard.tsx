import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { TONE_FILLS, useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { ApprovalRing } from './ApprovalRing';
import { formatNumber, type Figures } from './report-figures';

export interface ApprovalCardProps {
  totals: Figures;
}

const LEGEND = [
  { name: 'approved', tone: 'success' },
  { name: 'rejected', tone: 'danger' },
  { name: 'pending', tone: 'warning' },
  { name: 'missed', tone: 'neutral' },
] as const;

export function ApprovalCard({ totals }: ApprovalCardProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card contentStyle={styles.content}>
      <ApprovalRing percent={totals.approvalPercent} />
      <Stack gap="sm" style={styles.fill}>
        {LEGEND.map(({ name, tone }) => (
          <View accessible key={name} style={styles.legendRow}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[TONE_FILLS[tone]] },
              ]}
            />
            <Typography
              variant="paragraph"
              color="textSecondary"
              style={styles.fill}
            >
              {t(`reports.figures.${name}`)}
            </Typography>
            <Typography variant="bodyStrong">
              {formatNumber(t, totals[`${name}Count`])}
            </Typography>
          </View>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  fill: { flex: 1 },
});
