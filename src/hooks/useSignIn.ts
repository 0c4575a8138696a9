import { ApiError, normalizeEmail, type SignInBody } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useCountdown } from './useCountdown';
import { useRuntime } from './useRuntime';

interface Lockout {
  email: string;
  endsAt: Date;
}

function getRetryAfterSeconds(error: unknown): number | undefined {
  return error instanceof ApiError
    ? error.details.retry_after_seconds
    : undefined;
}

/** Signs in, and counts down the server's lockout while `typedEmail` is the locked address. */
export function useSignIn(typedEmail: string) {
  const { publicServices, sessionManager, platform, clock } = useRuntime();
  const [lockout, setLockout] = useState<Lockout | null>(null);
  const lockoutCountdown = useCountdown(
    lockout?.email === normalizeEmail(typedEmail) ? lockout.endsAt : null,
  );

  const { mutate, isPending, error } = useMutation({
    async mutationFn(body: SignInBody) {
      const { token } = await publicServices.auth.signIn({
        body: { ...body, device_name: platform.deviceName },
      });
      await sessionManager.startSession(token);
    },
    onError(cause, { email }) {
      const retryAfterSeconds = getRetryAfterSeconds(cause);
      if (retryAfterSeconds !== undefined) {
        setLockout({
          email,
          endsAt: clock.toServerTime(Date.now() + retryAfterSeconds * 1000),
        });
      }
    },
  });

  return {
    signIn(body: SignInBody) {
      if (!isPending && !lockoutCountdown.isRunning) {
        mutate(body);
      }
    },
    isPending,
    /** Null for a lockout, which `lockoutCountdown` reports. */
    error: getRetryAfterSeconds(error) === undefined ? error : null,
    lockoutCountdown,
  };
}
