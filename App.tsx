/** The app's providers and navigator. The entry point supplies the platform. */

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { RuntimeProvider } from './src/contexts/RuntimeContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform';
import { getRuntime } from './src/services';

type AppProps = { platform: Platform };

export function App({ platform }: AppProps) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <SafeAreaProvider>
          <RuntimeProvider runtime={getRuntime(platform)}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </RuntimeProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
