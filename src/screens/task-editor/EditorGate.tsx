import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { selectActiveSites } from '../../redux/selectors/sites';
import type { EditTarget } from './schedule-form';

export interface EditorGateProps {
  title: string;
  isNew: boolean;
  target: EditTarget;
  children: JSX.Element;
}

/** Replaces an editor that has no row to edit, or no site to create one at. */
export function EditorGate({
  title,
  isNew,
  target,
  children,
}: EditorGateProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSites = useStoreSelector(selectActiveSites).length > 0;
  // Read once: a form stays open when its row leaves the cache.
  const [hasRow] = useState(!!(target.occurrence ?? target.series));

  if (isNew ? hasSites : hasRow) {
    return children;
  }
  return (
    <StackScreen title={title} isScrollable>
      <CacheGate>
        {isNew ? (
          <EmptyState
            illustration="sites"
            title={t('taskEditor.noSites.title')}
            message={t('taskEditor.noSites.message')}
            actionLabel={t('taskEditor.noSites.action')}
            actionIcon={Plus}
            onAction={() => navigation.navigate('SiteEditor', {})}
          />
        ) : (
          <EmptyState
            illustration="search"
            title={t('taskEditor.missing.title')}
            message={t('taskEditor.missing.message')}
            actionLabel={t('common.back')}
            onAction={() => navigation.goBack()}
          />
        )}
      </CacheGate>
    </StackScreen>
  );
}
