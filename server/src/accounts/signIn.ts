import type { SignInBody } from '@ramal/core';
import type { ServerContext } from '../context';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { recordSignInAttempt } from './signInAttempts';

/** Returns the new session's token. */
export async function signIn(
  context: ServerContext,
  { email, password, device_name }: SignInBody,
): Promise<string> {
  const { db, clock } = context;
  const candidate = await db
    .selectFrom('users')
    .select(['id', 'role', 'password_hash'])
    .where('email', '=', email)
    .where('status', '=', 'active')
    .executeTakeFirst();
  const isCorrect = await verifyPassword(candidate?.password_hash, password);
  const user = await recordSignInAttempt(context, {
    email,
    verifiedUser: isCorrect ? candidate : undefined,
    failureCode: 'invalid_credentials',
  });
  return createSession({ db, now: clock.now() }, user, device_name);
}
