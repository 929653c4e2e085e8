import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { spacing } from '../../themes/tokens';
import type { Draft } from '../../types/queue';

export interface DraftListProps {
  drafts: Draft[];
}

export function DraftList({ drafts }: DraftListProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack style={styles.list}>
      <SectionHeader title={t('sync.drafts')} />
      {drafts.map(({ task, photos }) => (
        <ListRow
          key={task.id}
          icon={Camera}
          title={task.title}
          subtitle={t('tasks.card.draft', {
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
