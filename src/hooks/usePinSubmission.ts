import { ApiError, isRefusal, type Account, type ErrorCode } from '@ramal/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_QUERY_KEY } from '../services/queries/account';
import { BALANCE_REQUESTS_QUERY_KEY } from '../services/queries/balanceRequests';
import { BUSINESSES_QUERY_KEY } from '../services/queries/businesses';
import { WALLET_QUERY_KEY } from '../services/queries/wallet';
import { useErrorMessage } from './useErrorMessage';
import { useRuntime } from './useRuntime';

const PIN_ERROR_CODES: ErrorCode[] = ['wrong_pin', 'pin_locked'];

/** The app checks these before it asks for the PIN, so another refusal means that one is out of date. */
const CHECKED_QUERY_KEYS = [
  ACCOUNT_QUERY_KEY,
  BALANCE_REQUESTS_QUERY_KEY,
  BUSINESSES_QUERY_KEY,
  WALLET_QUERY_KEY,
];

export function isPinError(error: unknown): error is ApiError {
  return error instanceof ApiError && PIN_ERROR_CODES.includes(error.code);
}

/** Runs a call that takes the transaction PIN. A lock is stored in the cached account, for every screen. */
export function usePinSubmission(sendWithPin: (pin: string) => Promise<void>) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const queryClient = useQueryClient();
  const describeError = useErrorMessage();

  function cachePinLock(retryAfterSeconds: number): void {
    const lockEnd = clock.toServerTime(Date.now() + retryAfterSeconds * 1000);
    queryClient.setQueryData<Account>(
      ACCOUNT_QUERY_KEY,
      account =>
        account && { ...account, pin_locked_until: lockEnd.toISOString() },
    );
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: sendWithPin,
    onError(cause: unknown) {
      if (isPinError(cause)) {
        if (cause.details.retry_after_seconds) {
          cachePinLock(cause.details.retry_after_seconds);
        }
      } else if (isRefusal(cause)) {
        for (const queryKey of CHECKED_QUERY_KEYS) {
          void queryClient.invalidateQueries({ queryKey });
        }
      }
    },
  });
  const attemptsLeft = isPinError(error) ? error.details.attempts_left : 0;

  return {
    submitPin: (pin: string) => mutate(pin),
    isPending,
    wrongPinMessage: attemptsLeft
      ? t('network.pin.wrong', { count: attemptsLeft })
      : undefined,
    /** Any failure other than a wrong or locked PIN. */
    failureMessage:
      error && !isPinError(error) ? describeError(error) : undefined,
    clearError: reset,
  };
}
