import type { Account, Locale } from '@ramal/core';
import type { ServerContext } from '../context';
import { selectBusinesses } from '../network/businessQueries';
import { announceAccountChange } from './accountEvents';

/** `userIds` must not be empty. */
export async function listAccounts(
  { db, network }: ServerContext,
  userIds: string[],
): Promise<Account[]> {
  const users = await db
    .selectFrom('users')
    .select([
      'id',
      'auth_id',
      'role',
      'display_name',
      'phone',
      'email',
      'business_id',
      'locale',
      'pin_locked_until',
      'created_at',
      'deletion_requested_at',
    ])
    .where('id', 'in', userIds)
    .execute();
  const businesses = await selectBusinesses(db)
    .where(
      'businesses.id',
      'in',
      users.map(user => user.business_id),
    )
    .execute();
  return users.map(user => ({
    ...user,
    business: businesses.find(({ id }) => id === user.business_id) ?? null,
    network,
  }));
}

export async function getAccount(
  context: ServerContext,
  userId: string,
): Promise<Account> {
  const [account] = await listAccounts(context, [userId]);
  if (!account) {
    throw new Error(`User ${userId} does not exist`);
  }
  return account;
}

export async function setAccountLocale(
  context: ServerContext,
  userId: string,
  locale: Locale,
): Promise<Account> {
  const user = await context.db
    .updateTable('users')
    .set({ locale })
    .where('id', '=', userId)
    .returning('business_id')
    .executeTakeFirstOrThrow();
  await announceAccountChange(context, user.business_id);
  return getAccount(context, userId);
}
