import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/text/Typography';
import { TONE_FILLS, useTheme } from '../../themes/theme';
import { spacing } from '../../themes/tokens';
import { formatLocalDate } from '../../utils/wall-clock';
import { buildBarSegments, CHART_HEIGHT } from './bar-segments';
import { countSubmissions, type DayCounts } from './report-figures';

export interface DailyChartProps {
  days: DayCounts[];
}

const DAYS_PER_AXIS_LABEL = 7;

export function DailyChart({ days }: DailyChartProps): JSX.Element {
  const { t } = useTranslation();
  const maxCount = Math.max(...days.map(countSubmissions));

  return (
    <Card contentStyle={styles.content}>
      <Row gap="sm" justify="space-between" wrap>
        <Typography role="heading" aria-level={2} variant="bodyStrong">
          {t('reports.chart.title')}
        </Typography>
        <Typography variant="footnote" color="textSecondary">
          {maxCount > 0
            ? t('reports.chart.peak', { value: maxCount })
            : t('reports.chart.empty')}
        </Typography>
      </Row>
      {maxCount > 0 && (
        <View style={styles.bars}>
          {days.map((day, index) => (
            <View key={day.date} style={styles.column}>
              <DayBar day={day} maxCount={maxCount} />
              {index % DAYS_PER_AXIS_LABEL === 0 && (
                <Typography
                  aria-hidden
                  variant="footnote"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={1.3}
                  style={styles.axisLabel}
                >
                  {index + 1}
                </Typography>
              )}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

interface DayBarProps {
  day: DayCounts;
  maxCount: number;
}

function DayBar({ day, maxCount }: DayBarProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('reports.chart.day', {
    day: formatLocalDate(day.date),
    approved: day.approvedCount,
    rejected: day.rejectedCount,
    pending: day.pendingCount,
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {buildBarSegments(day, maxCount).map(({ tone, y, height }) => (
          <Rect
            key={tone}
            y={y}
            width="100%"
            height={height}
            rx={2}
            fill={colors[TONE_FILLS[tone]]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  bars: { flexDirection: 'row', gap: 3 },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  bar: { alignSelf: 'stretch' },
  axisLabel: { width: 28, marginTop: spacing.xs },
});
