import { useContext } from 'react';
import { RuntimeContext } from '../contexts/RuntimeContext';
import type { Platform } from '../platform';
import type { Runtime } from '../services';
import { useStore } from './useStore';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeProvider');
  }
  return runtime;
}

export function usePlatform(): Platform {
  return useRuntime().platform;
}

/** Whether the API is reachable, which a network connection alone does not imply. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().isOnline);
}
