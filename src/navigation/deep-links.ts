import {
  CommonActions,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../hooks/contexts';
import type { ScreenDefinitions } from './routes/definition';

const LINK_PREFIX = 'siteattest://';

export interface PendingLink {
  link: string | null;
  clearLink: () => void;
}

/** Holds the latest link, from the OS or a notification, until a navigator can open it. */
export function usePendingLink(): PendingLink {
  const { notifications } = useServices();
  const [link, setLink] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then(
      url => url?.startsWith(LINK_PREFIX) && setLink(url),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setLink(url),
    );
    const unsubscribe = notifications.onPress(setLink);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [notifications]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}

export function findLinkAction(
  link: string,
  definitions: ScreenDefinitions,
): NavigationAction | null {
  const paths = Object.entries(definitions).flatMap(([name, { path }]) =>
    path ? [[name, path]] : [],
  );
  const state = getStateFromPath(link.replace(LINK_PREFIX, ''), {
    screens: Object.fromEntries(paths),
  });
  const route = state?.routes.at(-1);
  return route && route.name in definitions
    ? CommonActions.navigate(route.name, route.params)
    : null;
}
