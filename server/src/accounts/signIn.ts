import type { DeviceFields, SignInBody } from '@ramal/core';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { redeemCode } from './codeAttempts';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { runSignInAttempt } from './signInAttempts';
import { findUserByEmail, type User } from './users';

/** Returns the new session's token. An account with no language takes the device's. */
export async function startDeviceSession(
  { clock }: ServerContext,
  db: Database,
  user: User,
  { device_name, locale }: DeviceFields,
): Promise<string> {
  if (locale && !user.locale) {
    await db
      .updateTable('users')
      .set({ locale })
      .where('id', '=', user.id)
      .execute();
  }
  return createSession({ db, now: clock.now() }, user, device_name);
}

async function signInWithPassword(
  context: ServerContext,
  { email, password = '', ...device }: SignInBody,
): Promise<string> {
  const candidate = await findUserByEmail(context.db, email);
  const isCorrect = await verifyPassword(candidate?.password_hash, password);
  return runSignInAttempt(context, {
    email,
    failureCode: 'invalid_credentials',
    async verify(db) {
      // Read again under the lock: a reset may have committed while the password was hashed.
      const user = await findUserByEmail(db, email);
      const canSignIn =
        isCorrect &&
        user?.status === 'active' &&
        user.password_hash === candidate?.password_hash;
      return canSignIn
        ? startDeviceSession(context, db, user, device)
        : undefined;
    },
  });
}

/** Returns the new session's token. */
export function signIn(
  context: ServerContext,
  body: SignInBody,
): Promise<string> {
  const { email, code } = body;
  if (code === undefined) {
    return signInWithPassword(context, body);
  }
  return redeemCode(context, { email, purpose: 'sign_in', code }, (db, user) =>
    startDeviceSession(context, db, user, body),
  );
}
