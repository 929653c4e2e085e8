import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { spacing } from '../../themes/tokens';

export interface ClientProofCardProps {
  month: string;
  siteId: string | undefined;
}

export function ClientProofCard({
  month,
  siteId,
}: ClientProofCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card contentStyle={styles.content}>
      <ListRow
        leading={<Icon icon={BadgeCheck} color="success" />}
        title={t('reports.proof.title')}
        subtitle={t('reports.proof.teaser')}
        onPress={() => navigation.navigate('ClientProof', { month, siteId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.xs } });
