import { getErrorDetails, getErrorMessage, isRefusal } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from './useCountdown';
import { useErrorMessage } from './useErrorMessage';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

interface Lockout {
  scope: string | undefined;
  endsAt: Date;
  message: string;
}

export interface AttemptStatus {
  isPending: boolean;
  /** Why the last attempt failed, unless a lockout explains it. */
  errorMessage: string | undefined;
  /** Set while the server's retry time counts down. */
  lockout: { message: string; retryText: string } | undefined;
}

/**
 * Runs a call that the server limits: a password, a code or a request for a code.
 * A lockout applies only while `scope`, such as the typed e-mail, stays the same.
 * `isRetryInDoubt` is true once an earlier call has ended without the server's response.
 */
export function useAttempt<Input = void>(
  sendAttempt: (input: Input, isRetryInDoubt: boolean) => Promise<unknown>,
  scope?: string,
): AttemptStatus & { submit(input: Input): void } {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const locale = useLocale();
  const describeError = useErrorMessage();
  const [lockout, setLockout] = useState<Lockout | null>(null);
  const [isRetryInDoubt, setIsRetryInDoubt] = useState(false);
  const countdown = useCountdown(
    lockout && lockout.scope === scope ? lockout.endsAt : null,
  );

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => sendAttempt(input, isRetryInDoubt),
    // The input is a credential, so the mutation cache must not keep it.
    gcTime: 0,
    onError(cause) {
      if (!isRefusal(cause)) {
        setIsRetryInDoubt(true);
      }
      const { retry_after_seconds, attempts_left } = getErrorDetails(cause);
      if (retry_after_seconds !== undefined) {
        setLockout({
          scope,
          endsAt: clock.toServerTime(Date.now() + retry_after_seconds * 1000),
          message:
            attempts_left === 0
              ? getErrorMessage('sign_in_locked', locale)
              : describeError(cause),
        });
      }
    },
  });
  const isLockoutError =
    getErrorDetails(error).retry_after_seconds !== undefined;

  return {
    submit(input) {
      if (!isPending && !countdown.isRunning) {
        mutate(input);
      }
    },
    isPending,
    errorMessage: error && !isLockoutError ? describeError(error) : undefined,
    lockout:
      lockout && countdown.isRunning
        ? {
            message: lockout.message,
            retryText: t('auth.retryIn', { time: countdown.text }),
          }
        : undefined,
  };
}
