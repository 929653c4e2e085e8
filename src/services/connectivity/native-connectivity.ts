import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from './connectivity';

export function createNativeConnectivity(apiUrl: string): ConnectivityService {
  // configure() removes all listeners, so it runs once, before any subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async response => response.ok,
    // Android would otherwise report the OS's check of the public internet.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      let wasReachable = false;

      const unsubscribeFromNetInfo = NetInfo.addEventListener(state => {
        // Both fields are null while unknown.
        const isConnected = state.isConnected !== false;
        const isReachable = state.isInternetReachable === true;
        const shouldNotify =
          isConnected !== wasConnected || (isReachable && !wasReachable);
        wasConnected = isConnected;
        wasReachable = isReachable;
        if (shouldNotify) {
          listener(isConnected);
        }
      });

      // iOS reports no network changes while the app is in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            void NetInfo.refresh();
          }
        },
      );

      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
