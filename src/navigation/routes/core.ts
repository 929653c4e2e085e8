import { SyncScreen } from '../../screens/sync/SyncScreen';
import { CaptureRestorer } from '../../screens/tasks/CaptureRestorer';
import { PhotoViewerScreen } from '../../screens/tasks/PhotoViewerScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { RoleTabs } from '../RoleTabs';
import type { Feature } from './definition';

export const CORE_FEATURE: Feature = {
  screens: {
    Home: { component: RoleTabs },
    TaskDetail: { component: TaskDetailScreen, path: 'tasks/:taskId' },
    PhotoViewer: { component: PhotoViewerScreen },
    Sync: { component: SyncScreen },
  },
  Background: CaptureRestorer,
};
