/** Checks e-mailed codes under the sign-in lockout. */
import { NIL as NIL_UUID } from 'uuid';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { checkCode, consumeCode, type CodePurpose } from './oneTimeCodes';
import { runSignInAttempt } from './signInAttempts';
import { findUserByEmail, type User } from './users';

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

/** An e-mail with no eligible user gets a key that matches no row, so it runs the same queries. */
async function findCodeOwner(db: Database, { email, purpose }: CodeAttempt) {
  const candidate = await findUserByEmail(db, email);
  const requiredStatus = purpose === 'invitation' ? 'invited' : 'active';
  const isEligible =
    purpose === 'deletion' || candidate?.status === requiredStatus;
  const user = isEligible ? candidate : undefined;
  return { user, key: { userId: user?.id ?? NIL_UUID, purpose } };
}

/** Returns the code's owner and leaves the code valid. */
export function verifyCode(
  context: ServerContext,
  attempt: CodeAttempt,
): Promise<User> {
  return runSignInAttempt(context, {
    email: attempt.email,
    failureCode: 'invalid_code',
    isPreliminary: true,
    async verify(db) {
      const { user, key } = await findCodeOwner(db, attempt);
      const isValid = await checkCode(context, db, key, attempt.code);
      return isValid ? user : undefined;
    },
  });
}

/** Consumes the code and runs `onRedeemed` in the same transaction. */
export async function redeemCode<Result>(
  context: ServerContext,
  attempt: CodeAttempt,
  onRedeemed: (db: Database, user: User) => Promise<Result>,
): Promise<Result> {
  const { result } = await runSignInAttempt(context, {
    email: attempt.email,
    failureCode: 'invalid_code',
    async verify(db) {
      const { user, key } = await findCodeOwner(db, attempt);
      const isValid = await consumeCode(context, db, key, attempt.code);
      return user && isValid
        ? { result: await onRedeemed(db, user) }
        : undefined;
    },
  });
  return result;
}
