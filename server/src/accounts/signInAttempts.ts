import { ApiError } from '@ramal/core';
import { MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import { createKeyedHash } from '../security/keyedHash';
import {
  assertNotLocked,
  countAttempt,
  getFailedAttemptDetails,
  type LockoutPolicy,
} from './lockout';

const SIGN_IN_POLICY: LockoutPolicy = {
  maxAttempts: 5,
  lockDurationMs: 5 * MINUTE_MS,
  lockedCode: 'sign_in_locked',
};

const FAILURE_MESSAGES = {
  invalid_credentials: 'email or password is incorrect',
  invalid_code: 'code is incorrect, used or expired',
  wrong_password: 'password is incorrect',
};

interface SignInAttempt<User> {
  email: string;
  /** The user whose password or code matched, if any did. */
  verifiedUser: User | undefined;
  failureCode: keyof typeof FAILURE_MESSAGES;
}

export function hashEmail({ settings }: ServerContext, email: string): string {
  return createKeyedHash(settings.secretKey, ['email', email]);
}

/**
 * Counts a checked password or code against its e-mail, and returns the verified user or throws.
 * A locked e-mail gets the same answer whether or not the attempt was correct, so parallel
 * guesses learn nothing beyond the limit, and no row lock is held while a password is hashed.
 */
export async function recordSignInAttempt<User>(
  context: ServerContext,
  { email, verifiedUser, failureCode }: SignInAttempt<User>,
): Promise<User> {
  const emailHash = hashEmail(context, email);
  const now = context.clock.now();

  const counter = await context.db.transaction().execute(async db => {
    const row = await db
      .insertInto('sign_in_attempts')
      .values({ email_hash: emailHash, updated_at: now })
      .onConflict(conflict =>
        conflict.column('email_hash').doUpdateSet({ updated_at: now }),
      )
      .returning(['failed_count', 'locked_until'])
      .executeTakeFirstOrThrow();
    assertNotLocked(SIGN_IN_POLICY, row.locked_until, context.clock.now());

    const next = countAttempt(SIGN_IN_POLICY, {
      previousFailedCount: row.failed_count,
      isCorrect: verifiedUser !== undefined,
      now,
    });
    await db
      .updateTable('sign_in_attempts')
      .set({ failed_count: next.failedCount, locked_until: next.lockedUntil })
      .where('email_hash', '=', emailHash)
      .execute();
    return next;
  });

  if (verifiedUser === undefined) {
    const details = getFailedAttemptDetails(SIGN_IN_POLICY, counter);
    throw new ApiError(failureCode, FAILURE_MESSAGES[failureCode], details);
  }
  return verifiedUser;
}
