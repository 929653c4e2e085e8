import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';

export function MissingSiteState(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CacheGate>
      <EmptyState
        illustration="search"
        title={t('sites.detail.missingTitle')}
        message={t('sites.detail.missingMessage')}
        actionLabel={t('common.back')}
        onAction={() => navigation.goBack()}
      />
    </CacheGate>
  );
}
