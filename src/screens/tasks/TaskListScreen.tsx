import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { DaySwitcher } from '../../containers/DaySwitcher';
import { QueryGate } from '../../containers/QueryGate';
import { QueryNotice } from '../../containers/QueryNotice';
import { TabScreen } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectHasRole } from '../../redux/selectors/identity';
import { selectSites } from '../../redux/selectors/sites';
import type { TaskFilter } from '../../redux/selectors/tasks';
import { SetupList } from '../setup/SetupList';
import { PendingSeriesList } from '../task-editor/PendingSeriesList';
import { buildTaskListRows } from './task-list-rows';
import { TaskListHeader } from './TaskListHeader';
import { TaskListItem } from './TaskListItem';
import { useDayTasks } from './useDayTasks';

export function TaskListScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReviewer = useStoreSelector(state =>
    selectHasRole(state, 'supervisor'),
  );
  const hasSites = useStoreSelector(selectSites).length > 0;
  const canCreate = useCanManage();
  const [teamFilter, setTeamFilter] = useState<TaskFilter>('team');
  const [teamDayOffset, setTeamDayOffset] = useState(0);
  const filter = isReviewer ? teamFilter : 'mine';
  const dayOffset = isReviewer ? teamDayOffset : 0;
  const { range, tasks, earlierTasks, query } = useDayTasks(filter, dayOffset);
  const rows = useMemo(
    () => buildTaskListRows(tasks, earlierTasks),
    [tasks, earlierTasks],
  );

  function createTask(): void {
    navigation.navigate(
      'TaskEditor',
      dayOffset > 0 ? { dueAtMs: range.startMs } : {},
    );
  }

  const header = (
    <Stack gap="sm">
      <TaskListHeader
        title={t(isReviewer ? 'navigation.tabs.tasks' : 'tasks.list.today')}
        tasks={tasks}
        action={
          canCreate ? (
            <IconButton
              variant="accent"
              icon={Plus}
              label={t('tasks.list.newTask')}
              onPress={createTask}
            />
          ) : undefined
        }
      >
        <SetupList />
        {isReviewer && hasSites && (
          <>
            <SegmentedControl
              label={t('tasks.list.filter')}
              value={filter}
              onChange={setTeamFilter}
              options={[
                { value: 'team', label: t('tasks.list.team') },
                { value: 'mine', label: t('tasks.list.mine') },
              ]}
            />
            <DaySwitcher dayOffset={dayOffset} onChange={setTeamDayOffset} />
          </>
        )}
        {query && rows.length > 0 && (
          <QueryNotice
            query={query}
            offlineMessage={t('tasks.list.offlineDay')}
          />
        )}
      </TaskListHeader>
      <PendingSeriesList />
    </Stack>
  );

  const emptyState = (
    <CacheGate>
      <EmptyState
        illustration="tasks"
        title={t(
          dayOffset === 0 ? 'tasks.list.emptyToday' : 'tasks.list.emptyDay',
        )}
        message={t(
          canCreate ? 'tasks.list.emptyForManager' : 'tasks.list.emptyMessage',
        )}
        actionLabel={canCreate ? t('tasks.list.createTask') : undefined}
        actionIcon={Plus}
        onAction={createTask}
      />
    </CacheGate>
  );

  return (
    <TabScreen>
      <List
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item }) => <TaskListItem row={item} />}
        {...useSyncRefresh()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query ? (
            <QueryGate
              query={query}
              offlineMessage={t('tasks.list.offlineEmptyDay')}
            >
              {emptyState}
            </QueryGate>
          ) : (
            emptyState
          )
        }
      />
    </TabScreen>
  );
}
