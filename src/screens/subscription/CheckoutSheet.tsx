import Mail from 'lucide-react-native/icons/mail';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { Divider } from '../../components/layout/Divider';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { PendingOrder, Plan } from '../../types/subscription';

export interface CheckoutSheetProps {
  plan: Plan;
  replacedOrder: PendingOrder | null;
  onPurchased: () => Promise<unknown>;
  onClose: () => void;
}

export function CheckoutSheet({
  plan,
  replacedOrder,
  onPurchased,
  onClose,
}: CheckoutSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useToast();

  const purchase = useAction(async () => {
    const { pendingOrder } = await billing.purchasePlan(plan.id);
    await onPurchased();
    onClose();
    showToast({
      message: t(
        pendingOrder
          ? 'subscription.checkout.ordered'
          : 'subscription.checkout.activated',
        {
          plan: plan.name,
        },
      ),
    });
  });

  return (
    <BottomSheet
      isVisible
      title={t('subscription.checkout.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('subscription.checkout.confirm')}
          isLoading={purchase.isPending}
          onPress={() => purchase.run()}
        />
      }
    >
      <Stack gap="md">
        <View>
          <ListRow title={t('subscription.checkout.plan')} value={plan.name} />
          <Divider />
          <ListRow
            title={t('subscription.checkout.seats')}
            value={t('subscription.plans.seats', { limit: plan.seatLimit })}
          />
          <Divider />
          <ListRow
            title={t('subscription.checkout.price')}
            value={t('subscription.checkout.monthlyPrice', {
              price: plan.monthlyPriceUsd,
            })}
          />
        </View>
        <Notice
          tone="neutral"
          icon={Mail}
          message={t('subscription.checkout.invoiceMessage')}
        />
        {replacedOrder && replacedOrder.planId !== plan.id && (
          <Notice
            tone="warning"
            message={t('subscription.checkout.replaces', {
              number: replacedOrder.number,
            })}
          />
        )}
        <ErrorNotice message={purchase.errorMessage} />
      </Stack>
    </BottomSheet>
  );
}
