/** The app's providers and navigator. The entry point supplies the platform. */

import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { RuntimeProvider } from './src/contexts/RuntimeContext';
import { useTheme } from './src/hooks/useTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform';
import { getRuntime } from './src/services';

type AppProps = { platform: Platform };

export function App({ platform }: AppProps) {
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <RuntimeProvider runtime={getRuntime(platform)}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
