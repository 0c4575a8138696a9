import { createHash, randomBytes } from 'node:crypto';
import { ApiError, type Locale, type Role } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { v7 as createUuid } from 'uuid';
import { DAY_MS, HOUR_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS: Record<Role, number> = {
  admin: 12 * HOUR_MS,
  distributor: 30 * DAY_MS,
  seller: 30 * DAY_MS,
};

interface SessionUserFields {
  id: string;
  session_id: string;
  locale: Locale | null;
  pin_locked_until: string | null;
}

export interface AdminUser extends SessionUserFields {
  role: 'admin';
  business_id: null;
}

export interface BusinessUser extends SessionUserFields {
  role: 'distributor' | 'seller';
  business_id: string;
}

export type SessionUser = AdminUser | BusinessUser;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getActivityColumns(role: Role, now: Date) {
  return {
    last_used_at: now,
    expires_at: addMilliseconds(now, IDLE_TIMEOUT_MS[role]),
  };
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { db, now }: { db: Database; now: Date },
  user: { id: string; role: Role },
  deviceName = '',
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      id: createUuid(),
      user_id: user.id,
      token_hash: hashToken(token),
      device_name: deviceName,
      created_at: now,
      ...getActivityColumns(user.role, now),
    })
    .execute();
  return token;
}

/** A phone syncs unattended, so `isSync` does not extend an admin's short idle timeout. */
export async function authenticateToken(
  { db, clock, sessionLoader }: ServerContext,
  token: string,
  { isSync = false } = {},
): Promise<SessionUser> {
  const user = await sessionLoader.load(hashToken(token));
  if (!user) {
    throw new ApiError('unauthorized', 'Token is unknown, expired or revoked');
  }
  const isActivity = !isSync || user.role !== 'admin';
  if (isActivity && user.is_renewal_due) {
    await db
      .updateTable('sessions')
      .set(getActivityColumns(user.role, clock.now()))
      .where('id', '=', user.session_id)
      .execute();
  }
  return user;
}

/** Returns whether the user had that session. */
export async function revokeSession(
  { db, changes }: ServerContext,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  changes.publish(`user:${userId}`);
  return numDeletedRows === 1n;
}

/** Deletes the user's sessions and unused codes. Publish `user:<id>` after the commit. */
export async function revokeAccess(
  db: Database,
  userId: string,
  { exceptSessionId = null }: { exceptSessionId?: string | null } = {},
): Promise<void> {
  await db.deleteFrom('one_time_codes').where('user_id', '=', userId).execute();
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', exceptSessionId)
    .execute();
}
