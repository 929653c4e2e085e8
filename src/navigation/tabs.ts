import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { SiteCheckInScreen } from '../screens/check-in/SiteCheckInScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SitesScreen } from '../screens/sites/SitesScreen';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import type { TabRoutes } from '../types/routes/core';
import type { Role } from '../types/rows';

export type TabName = keyof TabRoutes;

interface TabDefinition {
  component: ComponentType;
  labelKey: ParseKeys;
  icon: LucideIcon;
}

export const TABS: Record<TabName, TabDefinition> = {
  Tasks: {
    component: TaskListScreen,
    labelKey: 'navigation.tabs.tasks',
    icon: ListChecks,
  },
  Review: {
    component: ReviewScreen,
    labelKey: 'navigation.tabs.review',
    icon: ClipboardCheck,
  },
  CheckIn: {
    component: SiteCheckInScreen,
    labelKey: 'navigation.tabs.checkIn',
    icon: MapPin,
  },
  Sites: {
    component: SitesScreen,
    labelKey: 'navigation.tabs.sites',
    icon: Building2,
  },
  Reports: {
    component: ReportsScreen,
    labelKey: 'navigation.tabs.reports',
    icon: ChartColumn,
  },
  Announcements: {
    component: AnnouncementsScreen,
    labelKey: 'navigation.tabs.announcements',
    icon: Megaphone,
  },
  Settings: {
    component: SettingsScreen,
    labelKey: 'navigation.tabs.settings',
    icon: Settings,
  },
};

const MANAGEMENT_TABS: TabName[] = [
  'Tasks',
  'Review',
  'Sites',
  'Reports',
  'Announcements',
  'Settings',
];

export const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  staff: ['Tasks', 'CheckIn', 'Announcements', 'Settings'],
  supervisor: ['Tasks', 'Review', 'CheckIn', 'Announcements', 'Settings'],
  manager: MANAGEMENT_TABS,
  owner: MANAGEMENT_TABS,
};
