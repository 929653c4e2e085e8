import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus';
import { selectCompany } from '../../redux/selectors/identity';
import type { SubscriptionStatus } from '../../types/subscription';
import type { Tone } from '../../themes/theme';
import { toMoment } from '../../utils/dates';
import { getPlanName } from '../../utils/subscription';

const UNBROKEN_DATE_FORMAT = 'D\u00a0MMM\u00a0YYYY';

const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
  trial: 'success',
  active: 'success',
  past_due: 'warning',
  expired: 'danger',
};

export interface StatusText {
  label: string;
  tone: Tone;
  headline: string;
  detail: string;
}

export function useStatusText(): StatusText {
  const { t } = useTranslation();
  const { planId, paidUntil, expiresAt, timeZone } =
    useStoreSelector(selectCompany);
  const { status, daysLeft } = useSubscriptionStatus();
  const endsAt = status === 'active' && paidUntil ? paidUntil : expiresAt;

  function getHeadline(): string {
    if (planId === null) {
      return status === 'expired'
        ? t('subscription.trialEnded')
        : t('subscription.trialDaysLeft', { count: daysLeft });
    }
    const plan = getPlanName(planId);
    return t(
      status === 'expired' ? 'subscription.planEnded' : 'subscription.planName',
      { plan },
    );
  }

  return {
    label: t(`subscription.status.${status}`),
    tone: STATUS_TONES[status],
    headline: getHeadline(),
    detail: t(`subscription.detail.${status}`, {
      date: toMoment(endsAt, timeZone).format(UNBROKEN_DATE_FORMAT),
    }),
  };
}
