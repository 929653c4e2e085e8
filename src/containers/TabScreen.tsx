import type { JSX } from 'react';
import { Screen, type ScreenProps } from '../components/layout/Screen';
import { TabHeader } from './TabHeader';

export type TabScreenProps = Omit<ScreenProps, 'header' | 'hasTabBar'>;

/** A tab's screen, under the member header and the sync banner. */
export function TabScreen(screenProps: TabScreenProps): JSX.Element {
  return <Screen hasTabBar header={<TabHeader />} {...screenProps} />;
}
