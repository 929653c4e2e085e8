import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { selectHasRole } from '../../redux/selectors/identity';
import { useStatusText } from './useStatusText';

/** The way from Settings to Subscription. Only the Owner sees it. */
export function SubscriptionCard(): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useStoreSelector(state => selectHasRole(state, 'owner'));
  const { label, tone, headline } = useStatusText();

  if (!isOwner) {
    return null;
  }
  return (
    <Card stripeTone={tone} onPress={() => navigation.navigate('Subscription')}>
      <Row gap="md">
        <Icon icon={CreditCard} />
        <Stack style={styles.texts}>
          <Typography variant="bodyStrong">
            {t('subscription.title')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {headline}
          </Typography>
        </Stack>
        <Chip label={label} tone={tone} />
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
