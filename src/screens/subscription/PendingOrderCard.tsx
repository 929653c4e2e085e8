import Clock from 'lucide-react-native/icons/clock';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { Typography } from '../../components/text/Typography';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { PendingOrder } from '../../types/subscription';
import { formatShortDate } from '../../utils/dates';
import { getPlanName } from '../../utils/subscription';

export interface PendingOrderCardProps {
  order: PendingOrder;
  onCancelled: () => Promise<unknown>;
}

export function PendingOrderCard({
  order,
  onCancelled,
}: PendingOrderCardProps): JSX.Element {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useAction(async () => {
    await billing.cancelOrder();
    await onCancelled();
    setIsConfirming(false);
  });
  const values = {
    number: order.number,
    plan: getPlanName(order.planId),
    price: order.monthlyPriceUsd,
    date: formatShortDate(order.createdAt),
  };

  return (
    <Card stripeTone="warning">
      <Stack gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          <Typography variant="bodyStrong">
            {t('subscription.order.title', values)}
          </Typography>
          <Chip
            tone="warning"
            icon={Clock}
            label={t('subscription.order.pending')}
          />
        </Row>
        <Typography variant="paragraph" color="textSecondary">
          {t('subscription.order.detail', values)}
        </Typography>
        <Button
          variant="outline"
          size="compact"
          label={t('subscription.order.cancel')}
          onPress={() => {
            cancellation.clearError();
            setIsConfirming(true);
          }}
        />
      </Stack>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('subscription.order.cancelTitle', values)}
        message={t('subscription.order.cancelMessage')}
        confirmLabel={t('subscription.order.cancel')}
        cancelLabel={t('subscription.order.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.errorMessage}
        onConfirm={() => cancellation.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
