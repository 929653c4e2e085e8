import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './src/components/feedback/ToastProvider';
import { CrashBoundary } from './src/containers/CrashBoundary';
import { PreferencesProvider } from './src/containers/PreferencesProvider';
import { ServicesContext } from './src/hooks/contexts';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): JSX.Element {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <PreferencesProvider>
            <ToastProvider>
              <CrashBoundary onError={services.crashReports.recordError}>
                <RootNavigator />
              </CrashBoundary>
            </ToastProvider>
          </PreferencesProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
