import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';

const FEATURES = ['proof', 'attendance', 'reports', 'sites'] as const;

export function IncludedFeatures(): JSX.Element {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionHeader title={t('subscription.features.title')} />
      {FEATURES.map(feature => (
        <Row key={feature} gap="md">
          <Icon icon={Check} size={18} color="success" />
          <Typography variant="paragraph" style={styles.text}>
            {t(`subscription.features.${feature}`)}
          </Typography>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
