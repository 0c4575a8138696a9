/** A deletion request deactivates the account at once. The erasure follows when it is due. */
import { ApiError, ERASURE_DELAY_DAYS, type Instant } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { recordAuditEntry } from '../audit/auditLog';
import { cancelOpenRequest } from '../balanceRequests/decideRequest';
import { DAY_MS } from '../clock';
import type { ServerContext } from '../context';
import { appendEvent, notifyBusiness } from '../ledger/events';
import { createNotFoundError } from '../network/scope';
import { queueAccountMail } from './mail/accountMail';
import { revokeAccess } from './sessions';
import { runUserTransaction, type UserTransaction } from './userTransaction';

export const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * DAY_MS;

export function getErasureDueTime(requestedAt: Instant): Date {
  return addMilliseconds(requestedAt, ERASURE_DELAY_MS);
}

async function notifyDistributor(transaction: UserTransaction): Promise<void> {
  const { business } = transaction;
  if (!business?.parent_business_id) {
    return;
  }
  const payload = {
    business_id: business.id,
    business_name: business.name,
    balance_minor: business.balance_minor,
  };
  await notifyBusiness(
    transaction,
    business.parent_business_id,
    { type: 'deletion_requested', payload },
    business.id,
  );
}

/** Returns the erasure's due time. Repeating a request changes nothing. */
export function requestDeletion(
  context: ServerContext,
  userId: string,
): Promise<Date> {
  return runUserTransaction(context, userId, async transaction => {
    const { db, now, user, business } = transaction;
    if (user.deletion_requested_at) {
      return getErasureDueTime(user.deletion_requested_at);
    }
    await db
      .updateTable('users')
      .set({
        status: user.status === 'removed' ? 'removed' : 'deletion_requested',
        deletion_requested_at: now,
      })
      .where('id', '=', userId)
      .execute();
    await revokeAccess(db, userId);
    await recordAuditEntry(transaction, {
      actorUserId: userId,
      action: 'deletion_requested',
      businessId: user.business_id,
      subjectId: userId,
    });
    await queueAccountMail(context, db, user, 'deletion_requested');
    if (business && user.status !== 'removed') {
      await appendEvent(transaction, business.id, 'business', business.id);
      await cancelOpenRequest(transaction, business.id, userId);
      await notifyDistributor(transaction);
    }
    return getErasureDueTime(now);
  });
}

/** Restores the account. Throws not_found unless its erasure is still pending. */
export function cancelDeletion(
  context: ServerContext,
  { userId, actorUserId }: { userId: string; actorUserId: string },
): Promise<void> {
  return runUserTransaction(context, userId, async transaction => {
    const { db, user, business } = transaction;
    if (!user.deletion_requested_at || user.status === 'erased') {
      throw createNotFoundError();
    }
    if (user.status === 'removed' || business?.status === 'removed') {
      throw new ApiError(
        'business_not_active',
        'The user or their business was removed, so the account cannot be restored',
      );
    }
    await db
      .updateTable('users')
      .set({
        status: user.password_hash ? 'active' : 'invited',
        deletion_requested_at: null,
      })
      .where('id', '=', userId)
      .execute();
    await recordAuditEntry(transaction, {
      actorUserId,
      action: 'deletion_cancelled',
      businessId: user.business_id,
      subjectId: userId,
    });
    await queueAccountMail(context, db, user, 'deletion_cancelled');
    if (business) {
      await appendEvent(transaction, business.id, 'business', business.id);
    }
  });
}
