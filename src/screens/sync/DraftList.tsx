import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/indicators/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { spacing } from '../../themes/tokens';
import type { Draft } from '../../types/queue';

export interface DraftListProps {
  drafts: Draft[];
}

export function DraftList({ drafts }: DraftListProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm" style={styles.list}>
      <SectionHeader title={t('sync.drafts')} />
      {drafts.map(({ task, photos }) => (
        <Notice
          key={task.id}
          tone="neutral"
          icon={Camera}
          title={task.title}
          message={t('tasks.card.draft', {
            taken: photos.length,
            count: task.photosRequired,
          })}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.sm } });
