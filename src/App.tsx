import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { WindowClassProvider } from './components/WindowClassProvider';
import { ServicesProvider } from './context';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './screens/launch/CrashBoundary';
import { StoredDataLoader } from './screens/launch/StoredDataLoader';
import type { Services } from './services';
import { colors } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <WindowClassProvider>
            <CrashBoundary>
              <StoredDataLoader>
                <AppNavigator />
              </StoredDataLoader>
            </CrashBoundary>
          </WindowClassProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page, flex: 1 },
});
