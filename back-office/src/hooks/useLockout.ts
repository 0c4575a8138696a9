import { getErrorDetails } from '@ramal/core';
import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

/** Counts down the `retry_after_seconds` of `error`, if it has any. */
export function useLockout(error: unknown) {
  const lockSeconds = getErrorDetails(error).retry_after_seconds ?? 0;
  const [elapsed, setElapsed] = useState({ error, seconds: 0 });

  useEffect(() => {
    if (lockSeconds === 0) {
      return undefined;
    }
    const startMs = Date.now();
    const timer = setInterval(() => {
      const seconds = Math.round((Date.now() - startMs) / SECOND_MS);
      setElapsed({ error, seconds });
      if (seconds >= lockSeconds) {
        clearInterval(timer);
      }
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [error, lockSeconds]);

  const elapsedSeconds = elapsed.error === error ? elapsed.seconds : 0;
  const remainingSeconds = Math.max(lockSeconds - elapsedSeconds, 0);
  const secondsText = String(remainingSeconds % 60).padStart(2, '0');
  return {
    isLockoutError: lockSeconds > 0,
    isLocked: remainingSeconds > 0,
    remainingTime: `${Math.floor(remainingSeconds / 60)}:${secondsText}`,
  };
}
