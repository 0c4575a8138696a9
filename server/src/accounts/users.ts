import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** The statuses in which a user holds their e-mail exclusively. */
export const LIVE_USER_STATUSES = [
  'invited',
  'active',
  'deletion_requested',
] as const;

function selectUsers(db: Database) {
  return db
    .selectFrom('users')
    .select([
      'id',
      'role',
      'status',
      'business_id',
      'display_name',
      'phone',
      'email',
      'locale',
      'password_hash',
      'deletion_requested_at',
    ]);
}

export function getUser(db: Database, userId: string) {
  return selectUsers(db).where('id', '=', userId).executeTakeFirstOrThrow();
}

export type User = Awaited<ReturnType<typeof getUser>>;

/** Prefers the live account to a removed one, which can only ask for its deletion. */
export function findUserByEmail(
  db: Database,
  email: string,
): Promise<User | undefined> {
  return selectUsers(db)
    .where('email', '=', email)
    .orderBy(sql`status = 'removed'`)
    .orderBy('created_at', 'desc')
    .executeTakeFirst();
}
