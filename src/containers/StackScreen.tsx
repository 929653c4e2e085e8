import { useNavigation } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { NavigationHeader } from '../components/layout/NavigationHeader';
import { Screen, type ScreenProps } from '../components/layout/Screen';

export interface StackScreenProps extends Omit<
  ScreenProps,
  'header' | 'hasTabBar'
> {
  title: string;
  headerAction?: ReactNode;
}

/** A pushed screen, with a back button. */
export function StackScreen({
  title,
  headerAction,
  ...screenProps
}: StackScreenProps): JSX.Element {
  const navigation = useNavigation();
  const header = (
    <NavigationHeader
      title={title}
      onBack={() => navigation.goBack()}
      action={headerAction}
    />
  );
  return <Screen header={header} {...screenProps} />;
}
