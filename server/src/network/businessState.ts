/** The columns of a business that its rules depend on. Read them under its wallet lock to act on them. */
import { ApiError } from '@ramal/core';
import type { Selectable } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { canManageBusiness, createNotFoundError } from './scope';

export type BusinessState = Selectable<Tables['businesses']>;

export async function getBusinessState(
  db: Database,
  businessId: string,
): Promise<BusinessState> {
  return db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getManagedBusiness(
  db: Database,
  user: SessionUser,
  businessId: string,
): Promise<BusinessState> {
  if (businessId === user.business_id) {
    throw new ApiError('forbidden', 'Users do not manage their own business');
  }
  const business = await getBusinessState(db, businessId);
  if (!canManageBusiness(user, business)) {
    throw createNotFoundError();
  }
  return business;
}

/**
 * Locks the wallets of a business and its parent, and passes `callback` the state read
 * under those locks. Refuses if the business moved to another parent in the meantime.
 */
export function runParentChildTransaction<Result>(
  context: ServerContext,
  { id, parent_business_id: parentId }: BusinessState,
  callback: (
    transaction: WalletTransaction,
    business: BusinessState,
  ) => Promise<Result>,
): Promise<Result> {
  const businessIds = parentId ? [id, parentId] : [id];
  return runWalletTransaction(context, businessIds, async transaction => {
    const business = await getBusinessState(transaction.db, id);
    if (business.parent_business_id !== parentId) {
      throw createNotFoundError();
    }
    return callback(transaction, business);
  });
}
