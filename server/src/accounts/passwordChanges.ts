import type { ChangePasswordBody, ResetPasswordBody } from '@ramal/core';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { redeemCode } from './codeAttempts';
import { queueAccountMail } from './mail/accountMail';
import { hashPassword, verifyPassword } from './passwords';
import { revokeAccess, type SessionUser } from './sessions';
import { startDeviceSession } from './signIn';
import { runSignInAttempt } from './signInAttempts';
import { getUser, type User } from './users';

interface PasswordUpdate {
  passwordHash: string;
  action: 'password_changed' | 'password_reset';
  exceptSessionId?: string;
}

async function storePassword(
  context: ServerContext,
  db: Database,
  user: User,
  { passwordHash, action, exceptSessionId }: PasswordUpdate,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', user.id)
    .execute();
  await revokeAccess(db, user.id, { exceptSessionId });
  await recordAuditEntry(
    { db, now: context.clock.now() },
    {
      actorUserId: user.id,
      action,
      businessId: user.business_id,
      subjectId: user.id,
    },
  );
  await queueAccountMail(context, db, user, 'password_changed');
}

export async function changePassword(
  context: ServerContext,
  { id, session_id }: SessionUser,
  { current_password, new_password }: ChangePasswordBody,
): Promise<void> {
  const { email, password_hash } = await getUser(context.db, id);
  const isCorrect = await verifyPassword(password_hash, current_password);
  const passwordHash = await hashPassword(new_password);
  await runSignInAttempt(context, {
    email,
    failureCode: 'wrong_password',
    async verify(db) {
      // Read again under the lock: a reset may have committed while the password was hashed.
      const user = await getUser(db, id);
      if (!isCorrect || user.password_hash !== password_hash) {
        return undefined;
      }
      await storePassword(context, db, user, {
        passwordHash,
        action: 'password_changed',
        exceptSessionId: session_id,
      });
      return user;
    },
  });
  context.changes.publish(`user:${id}`);
}

/** Returns the token of the user's only remaining session. */
export async function resetPassword(
  context: ServerContext,
  { email, code, password, ...device }: ResetPasswordBody,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  const { userId, token } = await redeemCode(
    context,
    { email, purpose: 'password_reset', code },
    async (db, user) => {
      await storePassword(context, db, user, {
        passwordHash,
        action: 'password_reset',
      });
      return {
        userId: user.id,
        token: await startDeviceSession(context, db, user, device),
      };
    },
  );
  context.changes.publish(`user:${userId}`);
  return token;
}
