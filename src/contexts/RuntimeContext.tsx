/** Provides the runtime and connects it to React Query while screens are mounted. */

import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useIsInForeground } from '../hooks/useIsInForeground';
import { useStore } from '../hooks/useStore';
import type { Runtime } from '../services';
import { startHealthProbe } from '../services/http/healthProbe';
import { LocaleProvider } from './LocaleContext';

export const RuntimeContext = createContext<Runtime | null>(null);

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  const isOnline = useStore(runtime.isOnline);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    onlineManager.setEventListener(setOnline => {
      setOnline(runtime.isOnline.getValue());
      return runtime.isOnline.subscribe(() =>
        setOnline(runtime.isOnline.getValue()),
      );
    });
    focusManager.setEventListener(setFocused => {
      // Android can mount the screens again in a process that last reported `background`.
      setFocused(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', status =>
        setFocused(status === 'active'),
      );
      return () => subscription.remove();
    });
  }, [runtime]);

  // Retries a restore that failed while the process was in the background.
  useEffect(() => {
    if (isInForeground) {
      void runtime.sessionManager.loadSession();
    }
  }, [isInForeground, runtime]);

  // The foreground service keeps timers running, so the probe would drain the battery.
  useEffect(
    () =>
      isInForeground && !isOnline
        ? startHealthProbe(runtime.httpClient)
        : undefined,
    [isInForeground, isOnline, runtime],
  );

  return (
    <RuntimeContext value={runtime}>
      <LocaleProvider i18n={runtime.i18n}>{children}</LocaleProvider>
    </RuntimeContext>
  );
}
