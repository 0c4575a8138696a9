/** The attempt counting shared by sign-in and the transaction PIN. */
import { ApiError, type ErrorCode, type ErrorDetails } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { SECOND_MS } from '../clock';

export interface LockoutPolicy {
  maxAttempts: number;
  lockDurationMs: number;
  lockedCode: ErrorCode;
}

interface AttemptCounter {
  failedCount: number;
  lockedUntil: Date | null;
}

export function assertNotLocked(
  policy: LockoutPolicy,
  lockedUntil: string | null,
  now: Date,
): void {
  const remainingMs = lockedUntil ? Date.parse(lockedUntil) - now.getTime() : 0;
  if (remainingMs > 0) {
    throw new ApiError(
      policy.lockedCode,
      `Locked after ${policy.maxAttempts} failed attempts`,
      { retry_after_seconds: Math.ceil(remainingMs / SECOND_MS) },
    );
  }
}

/** Returns the counter after one more attempt. Starting a lock resets the count. */
export function countAttempt(
  policy: LockoutPolicy,
  attempt: { previousFailedCount: number; isCorrect: boolean; now: Date },
): AttemptCounter {
  const failedCount = attempt.isCorrect ? 0 : attempt.previousFailedCount + 1;
  if (failedCount < policy.maxAttempts) {
    return { failedCount, lockedUntil: null };
  }
  const lockedUntil = addMilliseconds(attempt.now, policy.lockDurationMs);
  return { failedCount: 0, lockedUntil };
}

export function getFailedAttemptDetails(
  policy: LockoutPolicy,
  counter: AttemptCounter,
): ErrorDetails {
  if (counter.lockedUntil) {
    const retryAfterSeconds = policy.lockDurationMs / SECOND_MS;
    return { attempts_left: 0, retry_after_seconds: retryAfterSeconds };
  }
  return { attempts_left: policy.maxAttempts - counter.failedCount };
}
