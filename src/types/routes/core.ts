import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Tasks: undefined;
  Review: undefined;
  CheckIn: undefined;
  Sites: undefined;
  Reports: undefined;
  Announcements: undefined;
  Settings: undefined;
};

export type CoreRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  TaskDetail: { taskId: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };
  Sync: undefined;
};
