import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type JSX,
  type ReactNode,
} from 'react';
import { useSplashHiding } from '../hooks/useSplashHiding';
import { useTheme } from '../themes/theme';
import { findLinkAction, type PendingLink } from './deep-links';
import type { ScreenDefinitions } from './routes/definition';

const Stack = createNativeStackNavigator<ParamListBase>();

export interface ScreenStackProps extends PendingLink {
  screens: ScreenDefinitions;
  /** Mounted once navigation is ready. */
  children?: ReactNode;
}

export function ScreenStack({
  screens,
  link,
  clearLink,
  children,
}: ScreenStackProps): JSX.Element {
  const { isDark, colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useSplashHiding();

  useEffect(() => {
    if (isReady && link) {
      const action = findLinkAction(link, screens);
      if (action) {
        navigation.dispatch(action);
      }
      clearLink();
    }
  }, [isReady, link, clearLink, navigation, screens]);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, { component }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
