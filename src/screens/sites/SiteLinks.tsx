import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { useCanManage } from '../../hooks/useCanManage';
import type { Site } from '../../types/rows';

export interface SiteLinksProps {
  site: Site;
}

export function SiteLinks({
  site: { id: siteId, archived },
}: SiteLinksProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddTask = useCanManage() && !archived;
  return (
    <Stack>
      {canAddTask && (
        <ListRow
          icon={ListPlus}
          title={t('sites.detail.addTask')}
          onPress={() => navigation.navigate('TaskEditor', { siteId })}
        />
      )}
      <ListRow
        icon={Repeat}
        title={t('sites.detail.repeatingTasks')}
        onPress={() => navigation.navigate('TaskSeriesList', { siteId })}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('sites.detail.clientProof')}
        onPress={() => navigation.navigate('ClientProof', { siteId })}
      />
    </Stack>
  );
}
