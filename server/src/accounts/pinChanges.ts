import type { ChangePinBody, ResetPinBody } from '@ramal/core';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { announceAccountChange } from './accountEvents';
import { redeemCode } from './codeAttempts';
import { requestCode } from './codeRequests';
import { queueAccountMail } from './mail/accountMail';
import { verifyPassword } from './passwords';
import { runSignInAttempt } from './signInAttempts';
import { hashTransactionPin, verifyTransactionPin } from './transactionPin';
import { getUser, type User } from './users';

interface PinUpdate {
  pin: string;
  action: 'pin_changed' | 'pin_reset';
  /** Null for a server command. */
  actorUserId: string | null;
}

/** Also lifts the PIN lock. `db` is a transaction. */
export async function storeTransactionPin(
  context: ServerContext,
  db: Database,
  user: User,
  { pin, action, actorUserId }: PinUpdate,
): Promise<void> {
  await db
    .updateTable('users')
    .set({
      pin_hash: hashTransactionPin(context, user.id, pin),
      pin_failed_count: 0,
      pin_locked_until: null,
    })
    .where('id', '=', user.id)
    .execute();
  await recordAuditEntry(
    { db, now: context.clock.now() },
    { actorUserId, action, businessId: user.business_id, subjectId: user.id },
  );
  await queueAccountMail(context, db, user, 'pin_changed');
}

export async function changePin(
  context: ServerContext,
  userId: string,
  { current_pin, new_pin }: ChangePinBody,
): Promise<void> {
  await verifyTransactionPin(context, userId, current_pin);
  const user = await getUser(context.db, userId);
  await context.db.transaction().execute(db =>
    storeTransactionPin(context, db, user, {
      pin: new_pin,
      action: 'pin_changed',
      actorUserId: userId,
    }),
  );
}

async function verifyUserPassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<User> {
  const user = await getUser(context.db, userId);
  const isCorrect = await verifyPassword(user.password_hash, password);
  return runSignInAttempt(context, {
    email: user.email,
    failureCode: 'wrong_password',
    isPreliminary: true,
    verify: async () => (isCorrect ? user : undefined),
  });
}

export async function requestPinResetCode(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  const { email } = await verifyUserPassword(context, userId, password);
  await requestCode(context, { email, purpose: 'pin_reset' });
}

export async function resetPin(
  context: ServerContext,
  userId: string,
  { password, code, new_pin }: ResetPinBody,
): Promise<void> {
  const { email, business_id } = await verifyUserPassword(
    context,
    userId,
    password,
  );
  await redeemCode(context, { email, purpose: 'pin_reset', code }, (db, user) =>
    storeTransactionPin(context, db, user, {
      pin: new_pin,
      action: 'pin_reset',
      actorUserId: userId,
    }),
  );
  await announceAccountChange(context, business_id);
}
