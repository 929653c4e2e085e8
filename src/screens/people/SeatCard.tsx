import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { selectCompany } from '../../redux/selectors/identity';
import { selectActiveMemberCount } from '../../redux/selectors/people';
import { spacing } from '../../themes/tokens';

export interface SeatCardProps {
  /** Undefined until the server answers; only members are counted then. */
  usedSeatCount: number | undefined;
}

export function SeatCard({ usedSeatCount }: SeatCardProps): JSX.Element {
  const { t } = useTranslation();
  const { seatLimit } = useStoreSelector(selectCompany);
  const memberCount = useStoreSelector(selectActiveMemberCount);
  const inviteCount = Math.max((usedSeatCount ?? 0) - memberCount, 0);
  const label = t('subscription.seatsUsed', {
    used: memberCount + inviteCount,
    limit: seatLimit,
  });

  return (
    <Card contentStyle={styles.content}>
      <Row justify="space-between" wrap>
        <Typography variant="bodyStrong">{label}</Typography>
        {inviteCount > 0 && (
          <Typography variant="caption" color="warning">
            {t('people.seats.invited', { count: inviteCount })}
          </Typography>
        )}
      </Row>
      <ProgressBar
        label={label}
        total={seatLimit}
        segments={[
          { value: memberCount, tone: 'success' },
          { value: inviteCount, tone: 'warning' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
