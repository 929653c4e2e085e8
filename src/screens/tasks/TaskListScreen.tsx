import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Notice } from '../../components/indicators/Notice';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { CacheGate } from '../../containers/CacheGate';
import { TabScreen } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectHasRole } from '../../redux/selectors/identity';
import { selectRows } from '../../redux/selectors/tables';
import type { TaskFilter } from '../../redux/selectors/tasks';
import { SetupList } from '../setup/SetupList';
import { PendingSeriesList } from '../task-editor/PendingSeriesList';
import { buildTaskListRows } from './task-list-rows';
import { TaskListHeader } from './TaskListHeader';
import { TaskListItem } from './TaskListItem';
import { TeamTaskControls } from './TeamTaskControls';
import { useDayTasks } from './useDayTasks';

export function TaskListScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReviewer = useStoreSelector(state =>
    selectHasRole(state, 'supervisor'),
  );
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const hasSites = useStoreSelector(
    state => selectRows(state, 'sites').length > 0,
  );
  const canCreate = !useIsReadOnly() && isManager;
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
        <TeamTaskControls
          filter={filter}
          dayOffset={dayOffset}
          onFilterChange={setTeamFilter}
          onDayOffsetChange={setTeamDayOffset}
        />
      )}
      {query?.errorMessage && (
        <Notice
          tone="warning"
          message={
            query.isOffline ? t('tasks.list.offlineDay') : query.errorMessage
          }
          actionLabel={t('common.retry')}
          onPress={query.refetch}
        />
      )}
      <PendingSeriesList />
    </TaskListHeader>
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
  const isDayUnknown = query !== null && !query.data;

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
          isDayUnknown ? (
            <>{query.isFetching && <SkeletonList />}</>
          ) : (
            emptyState
          )
        }
      />
    </TabScreen>
  );
}
