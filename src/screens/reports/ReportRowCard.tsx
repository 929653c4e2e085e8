import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/indicators/Chip';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/text/Typography';
import { spacing } from '../../themes/tokens';
import { formatPercent, type ReportRow } from './report-figures';

export interface ReportRowCardProps {
  row: ReportRow;
  /** Shown when the site is archived or the member deactivated. */
  inactiveLabel: string;
}

export function ReportRowCard({
  row,
  inactiveLabel,
}: ReportRowCardProps): JSX.Element {
  const { t } = useTranslation();
  const {
    hours,
    dueCount,
    completedCount,
    missedCount,
    lateCount,
    approvalPercent,
  } = row.figures;
  const progressText =
    dueCount > 0
      ? t('reports.rows.tasks', { count: dueCount, completed: completedCount })
      : t('reports.rows.noTasks');

  return (
    <Card contentStyle={styles.content}>
      <Row gap="md" align="flex-start">
        <Typography variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {row.name}
        </Typography>
        <Typography variant="bodyStrong">
          {t('reports.rows.hours', { hours })}
        </Typography>
      </Row>
      {dueCount > 0 && (
        <ProgressBar
          label={progressText}
          total={dueCount}
          segments={[{ value: completedCount, tone: 'success' }]}
        />
      )}
      <Typography variant="caption" color="textSecondary">
        {progressText}
      </Typography>
      <Row gap="sm" wrap>
        {approvalPercent !== null && (
          <Chip
            label={t('reports.rows.approval', {
              percent: formatPercent(t, approvalPercent),
            })}
          />
        )}
        {missedCount > 0 && (
          <Chip
            tone="danger"
            label={t('reports.rows.missed', { count: missedCount })}
          />
        )}
        {lateCount > 0 && (
          <Chip
            tone="warning"
            label={t('reports.rows.late', { count: lateCount })}
          />
        )}
        {!row.isActive && <Chip label={inactiveLabel} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  name: { flex: 1 },
});
