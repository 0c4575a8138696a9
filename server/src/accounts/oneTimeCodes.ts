/** E-mailed codes. A user holds one code per purpose, and only its keyed hash is stored. */
import { randomInt } from 'node:crypto';
import { INVITATION_CODE_LENGTH, ONE_TIME_CODE_LENGTH } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { DAY_MS, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createKeyedHash } from '../security/keyedHash';

const SHORT_CODE = { length: ONE_TIME_CODE_LENGTH, lifetimeMs: 10 * MINUTE_MS };

const CODE_FORMATS = {
  invitation: { length: INVITATION_CODE_LENGTH, lifetimeMs: 7 * DAY_MS },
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
  const code = String(randomInt(10 ** length)).padStart(length, '0');
  const expiresAt = addMilliseconds(context.clock.now(), lifetimeMs);
  const columns = {
    code_hash: hashCode(context, key, code),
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

/** Uses the code up and returns whether it was valid. The caller counts the attempt. */
export async function consumeCode(
  context: ServerContext,
  db: Database,
  key: CodeKey,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('one_time_codes')
    .where('user_id', '=', key.userId)
    .where('purpose', '=', key.purpose)
    .where('code_hash', '=', hashCode(context, key, code))
    .where('expires_at', '>', context.clock.now().toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}
