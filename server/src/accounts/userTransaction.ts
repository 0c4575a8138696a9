import type { Business } from '@ramal/core';
import type { ServerContext } from '../context';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { getBusiness } from '../network/businessQueries';
import { createNotFoundError } from '../network/scope';
import { lockSignInAttempts } from './signInAttempts';
import { getUser, type User } from './users';

export interface UserTransaction extends WalletTransaction {
  user: User;
  /** Null for an admin. */
  business: Business | null;
}

/**
 * Runs a change of a user's status. It locks the wallets of their business and its parent,
 * then their sign-in attempts, and wakes their live connections after the commit.
 */
export async function runUserTransaction<Result>(
  context: ServerContext,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const position = await context.db
    .selectFrom('users')
    .leftJoin('businesses', 'businesses.id', 'users.business_id')
    .select(['users.email', 'users.business_id', 'parent_business_id'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const businessIds = [
    position.business_id,
    position.parent_business_id,
  ].filter(id => id !== null);

  async function runCallback(transaction: WalletTransaction): Promise<Result> {
    const { db } = transaction;
    await lockSignInAttempts(context, db, position.email);
    const user = await getUser(db, userId);
    const business = user.business_id
      ? await getBusiness(db, user.business_id)
      : null;
    return callback({ ...transaction, user, business });
  }

  const result = position.business_id
    ? await runWalletTransaction(context, businessIds, runCallback)
    : await context.db
        .transaction()
        .execute(db =>
          runCallback({ db, now: context.clock.now(), wallets: new Map() }),
        );
  context.changes.publish(`user:${userId}`);
  return result;
}
