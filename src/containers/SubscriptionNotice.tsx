import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/indicators/Notice';
import { useStoreSelector } from '../hooks/store';
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus';
import { selectHasRole } from '../redux/selectors/identity';

const TRIAL_REMINDER_DAYS = 2;

/** Tells everyone that the app is read-only, and warns the Owner beforehand. */
export function SubscriptionNotice(): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));
  const { status, daysLeft: count } = useSubscriptionStatus();

  if (!isOwner) {
    return status === 'expired' ? (
      <Notice
        tone="warning"
        icon={Lock}
        message={t('subscription.notice.readOnly')}
      />
    ) : null;
  }

  const action = {
    actionLabel: t('subscription.notice.action'),
    onPress: () => navigation.navigate('Subscription'),
  };
  if (status === 'expired') {
    return (
      <Notice
        tone="danger"
        icon={Lock}
        message={t('subscription.notice.readOnlyForOwner')}
        {...action}
      />
    );
  }
  if (status === 'past_due') {
    return (
      <Notice
        tone="warning"
        message={t('subscription.notice.pastDue', { count })}
        {...action}
      />
    );
  }
  if (status === 'trial' && count <= TRIAL_REMINDER_DAYS) {
    return (
      <Notice
        tone="neutral"
        icon={Clock}
        message={t('subscription.trialDaysLeft', { count })}
        {...action}
      />
    );
  }
  return null;
}
