import type { Instant } from '@ramal/core';
import { useNow } from './useNow';
import { useRuntime } from './useRuntime';

interface Countdown {
  isRunning: boolean;
  /** The remaining time as `m:ss`. */
  text: string;
}

/** Counts down to `deadline`, which is in server time. */
export function useCountdown(deadline: Instant | null | undefined): Countdown {
  const { clock } = useRuntime();
  const remainingMs = deadline
    ? new Date(deadline).getTime() - clock.getServerTime().getTime()
    : 0;
  const remainingSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const isRunning = remainingSeconds > 0;
  useNow(isRunning ? 1000 : null);

  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return { isRunning, text: `${minutes}:${seconds}` };
}
