import { useState } from 'react';
import { useMemberRuntime } from './contexts';

export interface RefreshProps {
  onRefresh: () => void;
  isRefreshing: boolean;
}

/** Pull-to-refresh props for a list of synced rows. */
export function useSyncRefresh(): RefreshProps {
  const { engine } = useMemberRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await engine.syncNow();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: refresh };
}
