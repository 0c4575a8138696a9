import { ApiError, type ActivationBody } from '@ramal/core';
import { verifyCode } from '../accounts/codeAttempts';
import { consumeCode } from '../accounts/oneTimeCodes';
import { hashPassword } from '../accounts/passwords';
import { createSession } from '../accounts/sessions';
import { hashTransactionPin } from '../accounts/transactionPin';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { appendEvent } from '../ledger/events';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';

/** Consumes the code, stores the credentials and returns a session's token. `db` is a transaction. */
async function activateUser(
  context: ServerContext,
  db: Database,
  { userId, passwordHash }: { userId: string; passwordHash: string },
  body: ActivationBody,
): Promise<string> {
  // The code may have been used or replaced while the password was being hashed.
  const key = { userId, purpose: 'invitation' } as const;
  if (!(await consumeCode(context, db, key, body.code))) {
    throw new ApiError('invalid_code', 'code is used or replaced');
  }

  const now = context.clock.now();
  const user = await db
    .updateTable('users')
    .set({
      status: 'active',
      password_hash: passwordHash,
      pin_hash: hashTransactionPin(context, userId, body.pin),
      privacy_accepted_at: now,
      locale: body.locale,
    })
    .where('id', '=', userId)
    .returning(['id', 'role'])
    .executeTakeFirstOrThrow();
  return createSession({ db, now }, user, body.device_name);
}

/** A business that was already activated keeps its status when a new owner activates. */
async function activateBusiness(
  transaction: WalletTransaction,
  businessId: string,
  ownerId: string,
): Promise<void> {
  await transaction.db
    .updateTable('businesses')
    .set({ status: 'active' })
    .where('id', '=', businessId)
    .where('status', '=', 'pending_activation')
    .execute();
  await appendEvent(transaction, businessId, 'business', businessId);
  await recordAuditEntry(transaction, {
    actorUserId: ownerId,
    action: 'business_activated',
    businessId,
  });
}

/** Returns the new session's token. Wrong codes count toward the sign-in lockout. */
export async function activateAccount(
  context: ServerContext,
  body: ActivationBody,
): Promise<string> {
  const { id: userId, business_id: businessId } = await verifyCode(context, {
    email: body.email,
    purpose: 'invitation',
    code: body.code,
  });
  const credentials = {
    userId,
    passwordHash: await hashPassword(body.password),
  };

  if (!businessId) {
    return context.db
      .transaction()
      .execute(db => activateUser(context, db, credentials, body));
  }
  return runWalletTransaction(context, [businessId], async transaction => {
    const token = await activateUser(
      context,
      transaction.db,
      credentials,
      body,
    );
    await activateBusiness(transaction, businessId, userId);
    return token;
  });
}
