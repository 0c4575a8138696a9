import { useEffect, useReducer } from 'react';
import { useRuntime } from './useRuntime';
import { useStore } from './useStore';

/** Returns the server's current time and re-renders every `intervalMs`, unless it is null. */
export function useNow(intervalMs: number | null = 30_000): Date {
  const { clock } = useRuntime();
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useStore(clock.offsetMs);

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const interval = setInterval(() => forceRender(), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return clock.getServerTime();
}
