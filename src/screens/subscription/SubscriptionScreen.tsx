import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { SkeletonList } from '../../components/states/SkeletonList';
import { QueryNotice } from '../../containers/QueryNotice';
import { StackScreen } from '../../containers/StackScreen';
import { useMemberRuntime } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectCompany } from '../../redux/selectors/identity';
import type { Plan, PlanId } from '../../types/subscription';
import { spacing } from '../../themes/tokens';
import type { Company } from '../../types/rows';
import { choosePlan, hasEnoughSeats } from '../../utils/subscription';
import { CheckoutSheet } from './CheckoutSheet';
import { IncludedFeatures } from './IncludedFeatures';
import { PendingOrderCard } from './PendingOrderCard';
import { PlanOption } from './PlanOption';
import { RestoreButton } from './RestoreButton';
import { SubscriptionSummary } from './SubscriptionSummary';
import { useBillingOverview } from './useBillingOverview';

function getPurchaseKind(
  plan: Plan,
  company: Company,
): 'upgrade' | 'renew' | 'downgrade' {
  if (plan.id === company.planId) {
    return 'renew';
  }
  return company.planId && plan.seatLimit < company.seatLimit
    ? 'downgrade'
    : 'upgrade';
}

export function SubscriptionScreen(): JSX.Element {
  const { t } = useTranslation();
  const { engine } = useMemberRuntime();
  const company = useStoreSelector(selectCompany);
  const overview = useBillingOverview();
  const { plans, pendingOrder, usedSeatCount, errorMessage, refetch } =
    overview;
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const [checkoutPlan, setCheckoutPlan] = useState<Plan | null>(null);
  const reloadSubscription = () => Promise.all([engine.syncNow(), refetch()]);
  const refresh = useAction(reloadSubscription);
  const selectedPlan = choosePlan(plans ?? [], usedSeatCount, [
    chosenPlanId,
    pendingOrder?.planId,
    company.planId,
  ]);

  const footer = selectedPlan && selectedPlan.id !== pendingOrder?.planId && (
    <Button
      label={t(
        `subscription.purchase.${getPurchaseKind(selectedPlan, company)}`,
        { plan: selectedPlan.name },
      )}
      onPress={() => setCheckoutPlan(selectedPlan)}
    />
  );

  return (
    <StackScreen
      title={t('subscription.title')}
      isScrollable
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.run()}
      footer={footer}
    >
      <Stack gap="md">
        <SubscriptionSummary usedSeatCount={usedSeatCount} />
        {pendingOrder && (
          <PendingOrderCard order={pendingOrder} onCancelled={refetch} />
        )}
        <QueryNotice
          query={overview}
          offlineMessage={t('subscription.offline')}
        />
        {!plans && !errorMessage && <SkeletonList rowCount={4} />}
        {plans && (
          <>
            <SectionHeader
              title={t('subscription.plans.title')}
              detail={t('subscription.plans.currency')}
            />
            <View
              role="radiogroup"
              aria-label={t('subscription.plans.title')}
              style={styles.plans}
            >
              {plans.map(plan => (
                <PlanOption
                  key={plan.id}
                  plan={plan}
                  isSelected={plan.id === selectedPlan?.id}
                  isCurrent={plan.id === company.planId}
                  isTooSmall={!hasEnoughSeats(plan, usedSeatCount)}
                  onSelect={() => setChosenPlanId(plan.id)}
                />
              ))}
            </View>
          </>
        )}
        <IncludedFeatures />
        <RestoreButton onRestored={reloadSubscription} />
      </Stack>
      {checkoutPlan && (
        <CheckoutSheet
          plan={checkoutPlan}
          replacedOrder={pendingOrder}
          onPurchased={reloadSubscription}
          onClose={() => setCheckoutPlan(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } });
