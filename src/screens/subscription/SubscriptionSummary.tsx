import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/indicators/Chip';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { selectCompany } from '../../redux/selectors/identity';
import { useStatusText } from './useStatusText';

export interface SubscriptionSummaryProps {
  usedSeatCount: number;
}

export function SubscriptionSummary({
  usedSeatCount,
}: SubscriptionSummaryProps): JSX.Element {
  const { t } = useTranslation();
  const { name, seatLimit } = useStoreSelector(selectCompany);
  const { label, tone, headline, detail } = useStatusText();
  const seatsLabel = t('subscription.seatsUsed', {
    used: usedSeatCount,
    limit: seatLimit,
  });

  return (
    <Card stripeTone={tone}>
      <Stack gap="md">
        <Stack gap="xs">
          <Row gap="sm">
            <Typography
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Typography>
            <Chip label={label} tone={tone} />
          </Row>
          <Typography role="heading" variant="title">
            {headline}
          </Typography>
          <Typography variant="paragraph" color="textSecondary">
            {detail}
          </Typography>
        </Stack>
        <Divider />
        <Stack gap="sm">
          <Typography variant="label">{seatsLabel}</Typography>
          <ProgressBar
            label={seatsLabel}
            total={seatLimit}
            segments={[
              {
                value: usedSeatCount,
                tone: usedSeatCount < seatLimit ? 'success' : 'warning',
              },
            ]}
          />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
