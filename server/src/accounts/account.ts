import type { Account, Locale } from '@ramal/core';
import type { ServerContext } from '../context';
import { getBusiness } from '../network/businessQueries';

export async function getAccount(
  { db, network }: ServerContext,
  userId: string,
): Promise<Account> {
  const user = await db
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
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const business = user.business_id
    ? await getBusiness(db, user.business_id)
    : null;
  return { ...user, business, network };
}

export async function setAccountLocale(
  context: ServerContext,
  userId: string,
  locale: Locale,
): Promise<Account> {
  await context.db
    .updateTable('users')
    .set({ locale })
    .where('id', '=', userId)
    .execute();
  return getAccount(context, userId);
}
