import { useStoreSelector } from '../../hooks/store';
import { useServerQuery } from '../../hooks/useServerQuery';
import { selectRows } from '../../redux/selectors/tables';
import type { TableName } from '../../types/rows';

export type SetupStep = 'site' | 'invite' | 'task';

function useRowCount(name: TableName): number {
  return useStoreSelector(state => selectRows(state, name).length);
}

/** Returns whether each step is done. */
export function useSetupProgress(): Record<SetupStep, boolean> {
  const hasTeam = useRowCount('members') > 1;
  // An invite is not a synced row, but it holds a seat.
  const { data: subscription } = useServerQuery(
    '/subscription',
    hasTeam ? null : {},
  );
  return {
    site: useRowCount('sites') > 0,
    invite: hasTeam || (subscription?.usedSeatCount ?? 1) > 1,
    task: useRowCount('tasks') + useRowCount('taskSeries') > 0,
  };
}
