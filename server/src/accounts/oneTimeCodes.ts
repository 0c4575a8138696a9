/** E-mailed codes. A user holds one code per purpose, and only its keyed hash is stored. */
import { INVITATION_CODE_LENGTH, ONE_TIME_CODE_LENGTH } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createKeyedHash } from '../security/keyedHash';
import { createRandomDigits } from '../security/randomDigits';

const SHORT_CODE = {
  length: ONE_TIME_CODE_LENGTH,
  lifetimeMs: 10 * MINUTE_MS,
  // What the lockout allows in the code's lifetime. It stops a caller who knows the
  // password from resetting the lockout's count between guesses.
  maxFailedCount: 10,
};

const CODE_FORMATS = {
  invitation: {
    length: INVITATION_CODE_LENGTH,
    lifetimeMs: 7 * DAY_MS,
    maxFailedCount: Infinity,
  },
  sign_in: SHORT_CODE,
  password_reset: SHORT_CODE,
  pin_reset: SHORT_CODE,
  deletion: SHORT_CODE,
};

export type CodePurpose = keyof typeof CODE_FORMATS;

interface CodeKey {
  userId: string;
  purpose: CodePurpose;
}

function hashCode(
  { settings }: ServerContext,
  { userId, purpose }: CodeKey,
  code: string,
): string {
  return createKeyedHash(settings.secretKey, ['code', purpose, userId, code]);
}

/** Replaces the user's previous code for the same purpose. */
export async function issueCode(
  context: ServerContext,
  db: Database,
  key: CodeKey,
): Promise<{ code: string; expiresAt: Date }> {
  const { length, lifetimeMs } = CODE_FORMATS[key.purpose];
  const code = createRandomDigits(length);
  const expiresAt = addMilliseconds(context.clock.now(), lifetimeMs);
  const columns = {
    code_hash: hashCode(context, key, code),
    failed_count: 0,
    expires_at: expiresAt,
  };
  await db
    .insertInto('one_time_codes')
    .values({ user_id: key.userId, purpose: key.purpose, ...columns })
    .onConflict(conflict =>
      conflict.columns(['user_id', 'purpose']).doUpdateSet(columns),
    )
    .execute();
  return { code, expiresAt };
}

/** Returns whether `code` is valid, and locks its row. The caller counts the attempt. */
export async function checkCode(
  context: ServerContext,
  db: Database,
  key: CodeKey,
  code: string,
): Promise<boolean> {
  const codeHash = hashCode(context, key, code);
  const stored = await db
    .updateTable('one_time_codes')
    .set({ failed_count: sql`failed_count + (code_hash <> ${codeHash})::int` })
    .where('user_id', '=', key.userId)
    .where('purpose', '=', key.purpose)
    .where('expires_at', '>', context.clock.now().toISOString())
    .returning(['code_hash', 'failed_count'])
    .executeTakeFirst();
  return (
    stored?.code_hash === codeHash &&
    stored.failed_count <= CODE_FORMATS[key.purpose].maxFailedCount
  );
}

/** Consumes the code and returns whether it was valid. The caller counts the attempt. */
export async function consumeCode(
  context: ServerContext,
  db: Database,
  key: CodeKey,
  code: string,
): Promise<boolean> {
  if (!(await checkCode(context, db, key, code))) {
    return false;
  }
  const { numDeletedRows } = await db
    .deleteFrom('one_time_codes')
    .where('user_id', '=', key.userId)
    .where('purpose', '=', key.purpose)
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}
