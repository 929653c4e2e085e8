import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  selectIsOffline,
  selectQueueItems,
  selectStoppedItemCount,
} from '../redux/selectors/sync';
import type { Tone } from '../themes/theme';
import { formatTime } from '../utils/dates';
import { useStoreSelector } from './store';

export interface SyncBannerState {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  /** Whether the state needs the full-width banner rather than the header's pill. */
  isProminent?: boolean;
}

export function useSyncSummary(): SyncBannerState {
  const { t } = useTranslation();
  const items = useStoreSelector(selectQueueItems);
  const stoppedCount = useStoreSelector(selectStoppedItemCount);
  const isOffline = useStoreSelector(selectIsOffline);
  const pullError = useStoreSelector(state => state.connection.pullError);
  const syncedAtMs = useStoreSelector(state => state.lastSync.syncedAtMs);
  const count = items.length;

  if (stoppedCount > 0) {
    return {
      label: t('sync.stopped', { count: stoppedCount }),
      tone: 'danger',
      icon: CloudAlert,
      isProminent: true,
    };
  }
  if (isOffline) {
    const label =
      count > 0 ? t('sync.offlineWaiting', { count }) : t('sync.offline');
    return { label, tone: 'warning', icon: CloudOff, isProminent: count > 0 };
  }
  if (items.some(item => item.lastError)) {
    return {
      label: t('sync.waiting', { count }),
      tone: 'warning',
      icon: RefreshCw,
      isProminent: true,
    };
  }
  if (pullError) {
    return { label: t('sync.notSynced'), tone: 'warning', icon: CloudAlert };
  }
  if (count > 0 || syncedAtMs === null) {
    return { label: t('sync.syncing'), tone: 'neutral', icon: RefreshCw };
  }
  return {
    label: t('sync.synced', { time: formatTime(syncedAtMs) }),
    tone: 'success',
    icon: CloudCheck,
  };
}
