import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/navigation/TabBar';
import { useStoreSelector } from '../hooks/store';
import { useCheckInSummary } from '../hooks/useCheckInSummary';
import { selectUnreadAnnouncementCount } from '../redux/selectors/announcements';
import { selectCurrentMember } from '../redux/selectors/identity';
import { selectReviewQueueCount } from '../redux/selectors/review';
import type { TabRoutes } from '../types/routes/core';
import { TAB_NAMES_BY_ROLE, TABS, type TabName } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

function RoleTabBar({ state, navigation }: BottomTabBarProps): JSX.Element {
  const { t } = useTranslation();
  const { isCheckedIn } = useCheckInSummary();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Review: useStoreSelector(selectReviewQueueCount),
    Announcements: useStoreSelector(selectUnreadAnnouncementCount),
  };
  const tabNames = state.routeNames as TabName[];
  const discLabel = t(isCheckedIn ? 'common.discOut' : 'common.discIn');

  return (
    <TabBar
      tabs={tabNames.map(name => ({
        key: name,
        label: t(TABS[name].labelKey),
        icon: TABS[name].icon,
        badgeCount: badgeCounts[name],
      }))}
      activeKey={tabNames[state.index] ?? 'Tasks'}
      onSelect={name => navigation.navigate(name)}
      disc={
        tabNames.includes('CheckIn')
          ? { key: 'CheckIn', label: discLabel, isCheckedIn }
          : undefined
      }
    />
  );
}

function renderTabBar(props: BottomTabBarProps): JSX.Element {
  return <RoleTabBar {...props} />;
}

export function RoleTabs(): JSX.Element {
  const role = useStoreSelector(state => selectCurrentMember(state).role);
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TAB_NAMES_BY_ROLE[role].map(name => (
        <Tabs.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tabs.Navigator>
  );
}
