/** The transaction in which a distributor or an admin changes a business. */
import type { AuditAction } from '@ramal/core/admin';
import type { Updateable } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Tables } from '../database/tables';
import { appendEvent } from '../ledger/events';
import type { WalletTransaction } from '../ledger/walletTransaction';
import { assertCallerActive, createNotActiveError } from './businessAssertions';
import { runParentChildTransaction, type BusinessState } from './businessState';

export interface BusinessChange {
  context: ServerContext;
  transaction: WalletTransaction;
  user: SessionUser;
  /** As it was when the transaction began. */
  business: BusinessState;
}

/** Locks the business and its parent, runs `callback` and appends the business's event. */
export function changeBusiness<Result>(
  context: ServerContext,
  user: SessionUser,
  managedBusiness: BusinessState,
  callback: (change: BusinessChange) => Promise<Result>,
): Promise<Result> {
  return runParentChildTransaction(
    context,
    managedBusiness,
    async (transaction, business) => {
      await assertCallerActive(transaction, user);
      if (business.status === 'removed') {
        throw createNotActiveError(business);
      }
      const result = await callback({ context, transaction, user, business });
      await appendEvent(transaction, business.id, 'business', business.id);
      return result;
    },
  );
}

export async function updateColumns(
  { transaction, business }: BusinessChange,
  columns: Updateable<Tables['businesses']>,
): Promise<void> {
  await transaction.db
    .updateTable('businesses')
    .set(columns)
    .where('id', '=', business.id)
    .execute();
}

export function auditChange(
  { transaction, user, business }: BusinessChange,
  action: AuditAction,
  details?: Tables['audit_log']['details'],
): Promise<void> {
  return recordAuditEntry(transaction, {
    actorUserId: user.id,
    action,
    businessId: business.id,
    details,
  });
}
