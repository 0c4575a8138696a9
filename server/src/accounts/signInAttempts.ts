import { ApiError } from '@ramal/core';
import { MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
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

interface SignInAttempt<Result> {
  email: string;
  failureCode: keyof typeof FAILURE_MESSAGES;
  /** For a step that precedes the final one: its success leaves the count as it is. */
  isPreliminary?: boolean;
  /** Resolves with undefined for a wrong password or code. Must query only through `db`. */
  verify(db: Database): Promise<Result | undefined>;
}

export function hashEmail({ settings }: ServerContext, email: string): string {
  return createKeyedHash(settings.secretKey, ['email', email]);
}

/** Serializes the transactions that check or change the credentials of one e-mail. */
export function lockSignInAttempts(
  context: ServerContext,
  db: Database,
  email: string,
) {
  const now = context.clock.now();
  return db
    .insertInto('sign_in_attempts')
    .values({ email_hash: hashEmail(context, email), updated_at: now })
    .onConflict(conflict =>
      conflict.column('email_hash').doUpdateSet({ updated_at: now }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Counts one password or code against its e-mail, and returns the result of `verify` or throws.
 * `verify` does not run during a lockout, so parallel guesses learn nothing beyond the limit
 * and a correct code is not consumed.
 */
export async function runSignInAttempt<Result>(
  context: ServerContext,
  { email, failureCode, isPreliminary, verify }: SignInAttempt<Result>,
): Promise<Result> {
  const attempt = await context.db.transaction().execute(async db => {
    const row = await lockSignInAttempts(context, db, email);
    const now = context.clock.now();
    assertNotLocked(SIGN_IN_POLICY, row.locked_until, now);

    const result = await verify(db);
    const isCorrect = result !== undefined;
    const counter = countAttempt(SIGN_IN_POLICY, {
      previousFailedCount: row.failed_count,
      isCorrect,
      now,
    });
    if (!isCorrect || !isPreliminary) {
      await db
        .updateTable('sign_in_attempts')
        .set({
          failed_count: counter.failedCount,
          locked_until: counter.lockedUntil,
        })
        .where('email_hash', '=', row.email_hash)
        .execute();
    }
    return { result, counter };
  });

  // Thrown after the commit, so that the failed attempt stays counted.
  if (attempt.result === undefined) {
    const details = getFailedAttemptDetails(SIGN_IN_POLICY, attempt.counter);
    throw new ApiError(failureCode, FAILURE_MESSAGES[failureCode], details);
  }
  return attempt.result;
}
