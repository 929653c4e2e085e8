import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { getPlanName } from '../../utils/subscription';

export interface RestoreButtonProps {
  onRestored: () => Promise<unknown>;
}

export function RestoreButton({ onRestored }: RestoreButtonProps): JSX.Element {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useToast();

  const restoration = useAction(async () => {
    const { subscriptionStatus, planId, pendingOrder } =
      await billing.restorePurchases();
    await onRestored();
    if (subscriptionStatus === 'active' && planId) {
      showToast({
        message: t('subscription.checkout.activated', {
          plan: getPlanName(planId),
        }),
      });
    } else {
      showToast({
        tone: 'neutral',
        message: t(
          pendingOrder
            ? 'subscription.restore.unpaid'
            : 'subscription.restore.notFound',
        ),
      });
    }
  });

  return (
    <>
      <ErrorNotice message={restoration.errorMessage} />
      <Button
        variant="text"
        size="compact"
        label={t('subscription.restore.action')}
        isLoading={restoration.isPending}
        onPress={() => restoration.run()}
      />
    </>
  );
}
