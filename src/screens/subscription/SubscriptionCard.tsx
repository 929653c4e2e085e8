import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { selectCompany, selectHasRole } from '../../redux/selectors/identity';
import { useBillingOverview } from './useBillingOverview';
import { useStatusText } from './useStatusText';

function OwnerCard(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planId, seatLimit } = useStoreSelector(selectCompany);
  const { tone, headline } = useStatusText();
  const { usedSeatCount } = useBillingOverview();

  return (
    <Card
      stripeTone={tone === 'success' ? undefined : tone}
      trailing={
        <Button
          size="compact"
          label={t(
            planId ? 'subscription.card.manage' : 'subscription.card.upgrade',
          )}
          onPress={() => navigation.navigate('Subscription')}
        />
      }
    >
      <Typography variant="bodyStrong">{headline}</Typography>
      <Typography variant="caption" color="textSecondary">
        {t('subscription.seatsUsed', { used: usedSeatCount, limit: seatLimit })}
      </Typography>
    </Card>
  );
}

/** The subscription's summary in Settings. Only the Owner sees it. */
export function SubscriptionCard(): JSX.Element | null {
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));
  return isOwner ? <OwnerCard /> : null;
}
