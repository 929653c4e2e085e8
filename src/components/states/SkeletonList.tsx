import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Card } from '../cards/Card';
import { Pulse } from '../motion/Pulse';

export interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({ rowCount = 5 }: SkeletonListProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.neutralTint };
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} contentStyle={styles.row}>
          <View style={[styles.thumbnail, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </Card>
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 48, height: 48, borderRadius: radii.card },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: radii.pill },
  longLine: { width: '72%' },
  shortLine: { width: '44%' },
});
