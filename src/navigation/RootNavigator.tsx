/** Selects the screens for the session state. Each session mounts a new tree. */

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { SnackbarProvider } from '../components/common';
import { SessionProvider } from '../contexts/SessionContext';
import { useRuntime, useStore, useTheme } from '../hooks';
import { AccountErrorScreen } from '../screens/auth/AccountErrorScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { navigationRef } from './navigationRef';

export function RootNavigator() {
  const { sessionManager } = useRuntime();
  const state = useStore(sessionManager.state);
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  switch (state.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'restoreFailed':
      return (
        <AccountErrorScreen
          error={state.error}
          onRetry={sessionManager.loadSession}
        />
      );
    case 'signedOut':
      return (
        <SnackbarProvider>
          <NavigationContainer theme={theme}>
            <AuthNavigator />
          </NavigationContainer>
        </SnackbarProvider>
      );
    case 'signedIn':
      return (
        <SessionProvider key={state.session.id} session={state.session}>
          <SnackbarProvider>
            <NavigationContainer ref={navigationRef} theme={theme}>
              <MainNavigator />
            </NavigationContainer>
          </SnackbarProvider>
        </SessionProvider>
      );
  }
}
