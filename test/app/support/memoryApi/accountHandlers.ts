import { randomInt, randomUUID } from 'node:crypto';
import {
  ApiError,
  ERASURE_DELAY_DAYS,
  ONE_TIME_CODE_LENGTH,
  type SignInBody,
} from '@ramal/core';
import { getTimestamp, type MemoryState } from './state';
import type { MemoryHandlers } from './types';

const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MS = 5 * 60_000;
const CODE_LIFETIME_MS = 10 * 60_000;
const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * 24 * 3_600_000;

function findUser(state: MemoryState, email: string) {
  return state.users.find(
    ({ account }) => account.email === email && !account.deletion_requested_at,
  );
}

function sendCodeMail(
  state: MemoryState,
  email: string,
  purpose: 'sign_in' | 'password_reset',
) {
  if (findUser(state, email)) {
    const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(
      ONE_TIME_CODE_LENGTH,
      '0',
    );
    state.mailedCodes.push({
      email,
      purpose,
      code,
      expiresAtMs: Date.now() + CODE_LIFETIME_MS,
    });
  }
  return {};
}

function consumeSignInCode(
  state: MemoryState,
  { email, code }: SignInBody,
): boolean {
  const mailed = state.mailedCodes.find(
    candidate =>
      candidate.email === email &&
      candidate.purpose === 'sign_in' &&
      candidate.code === code,
  );
  state.mailedCodes = state.mailedCodes.filter(
    candidate => candidate !== mailed,
  );
  return mailed !== undefined && mailed.expiresAtMs > Date.now();
}

export const accountHandlers: MemoryHandlers<'auth'> &
  MemoryHandlers<'account'> = {
  signIn({ state, body }) {
    const attempts = state.signInAttemptsByEmail.get(body.email) ?? {
      failureCount: 0,
      lockedUntilMs: 0,
    };
    if (attempts.lockedUntilMs > Date.now()) {
      throw new ApiError('sign_in_locked', 'Too many failed attempts', {
        retry_after_seconds: Math.ceil(
          (attempts.lockedUntilMs - Date.now()) / 1000,
        ),
      });
    }
    const user = findUser(state, body.email);
    if (
      user &&
      (body.password === user.password || consumeSignInCode(state, body))
    ) {
      state.signInAttemptsByEmail.delete(body.email);
      return { token: user.token };
    }
    const failureCount = attempts.failureCount + 1;
    state.signInAttemptsByEmail.set(
      body.email,
      failureCount < MAX_FAILED_ATTEMPTS
        ? { failureCount, lockedUntilMs: 0 }
        : { failureCount: 0, lockedUntilMs: Date.now() + LOCKOUT_MS },
    );
    throw new ApiError(
      body.code ? 'invalid_code' : 'invalid_credentials',
      'The credentials are wrong',
    );
  },

  signOut({ user }) {
    user.token = randomUUID();
    return {};
  },

  requestSignInCode: ({ state, body }) =>
    sendCodeMail(state, body.email, 'sign_in'),

  requestPasswordResetCode: ({ state, body }) =>
    sendCodeMail(state, body.email, 'password_reset'),

  getAccount: ({ user }) => user.account,

  requestDeletion({ user }) {
    user.account.deletion_requested_at = getTimestamp();
    user.token = randomUUID();
    return {
      erasure_due_at: new Date(Date.now() + ERASURE_DELAY_MS).toISOString(),
    };
  },
};
