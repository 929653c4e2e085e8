import { AnnouncementComposerScreen } from '../../screens/announcements/AnnouncementComposerScreen';
import { AnnouncementDetailScreen } from '../../screens/announcements/AnnouncementDetailScreen';
import { useNotifier } from '../../screens/announcements/useNotifier';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { useExpiryRedirect } from '../../screens/subscription/useExpiryRedirect';
import type { Feature } from './definition';

function BillingEffects(): null {
  useNotifier();
  useExpiryRedirect();
  return null;
}

export const BILLING_FEATURE: Feature = {
  screens: {
    Subscription: { component: SubscriptionScreen, minimumRole: 'owner' },
    AnnouncementDetail: {
      component: AnnouncementDetailScreen,
      path: 'announcements/:announcementId',
    },
    AnnouncementComposer: {
      component: AnnouncementComposerScreen,
      minimumRole: 'manager',
    },
  },
  Background: BillingEffects,
};
