import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useTheme } from '../../themes/theme';

export interface ExportProgressProps {
  fraction: number;
}

export function ExportProgress({ fraction }: ExportProgressProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label =
    fraction > 0
      ? t('reports.export.downloading', { percent: Math.round(fraction * 100) })
      : t('reports.export.preparing');

  return (
    <Stack gap="md">
      <Row gap="sm" justify="center">
        <ActivityIndicator aria-hidden color={colors.success} />
        <Typography variant="paragraph" color="textSecondary">
          {label}
        </Typography>
      </Row>
      <ProgressBar
        label={label}
        total={1}
        segments={[{ value: fraction, tone: 'success' }]}
      />
    </Stack>
  );
}
