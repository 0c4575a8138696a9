/** Provides the runtime and connects it to React Query while screens are mounted. */

import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from '../hooks/useStore';
import type { Runtime } from '../services';
import { startHealthProbe } from '../services/http/healthProbe';

export const RuntimeContext = createContext<Runtime | null>(null);

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  const isOnline = useStore(runtime.isOnline);

  useEffect(() => {
    onlineManager.setEventListener(setOnline => {
      setOnline(runtime.isOnline.getValue());
      return runtime.isOnline.subscribe(() =>
        setOnline(runtime.isOnline.getValue()),
      );
    });
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', status =>
        setFocused(status === 'active'),
      );
      return () => subscription.remove();
    });
  }, [runtime]);

  useEffect(
    () => (isOnline ? undefined : startHealthProbe(runtime.httpClient)),
    [isOnline, runtime],
  );

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
}
