import { ApiError } from '@ramal/core';
import { MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import { createKeyedHash } from '../security/keyedHash';
import { announceAccountChange } from './accountEvents';
import {
  assertNotLocked,
  countAttempt,
  getFailedAttemptDetails,
  type LockoutPolicy,
} from './lockout';

export const PIN_POLICY: LockoutPolicy = {
  maxAttempts: 3,
  lockDurationMs: 15 * MINUTE_MS,
  lockedCode: 'pin_locked',
};

export function hashTransactionPin(
  { settings }: Pick<ServerContext, 'settings'>,
  userId: string,
  pin: string,
): string {
  return createKeyedHash(settings.secretKey, ['pin', userId, pin]);
}

/**
 * Throws unless `pin` is the user's and the user is not locked out. It commits on its own,
 * so that a failed attempt stays counted: call it before the transaction that it guards.
 */
export async function verifyTransactionPin(
  context: ServerContext,
  userId: string,
  pin: string,
): Promise<void> {
  const pinHash = hashTransactionPin(context, userId, pin);

  const attempt = await context.db.transaction().execute(async db => {
    const user = await db
      .selectFrom('users')
      .select([
        'business_id',
        'pin_hash',
        'pin_failed_count',
        'pin_locked_until',
      ])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const now = context.clock.now();
    assertNotLocked(PIN_POLICY, user.pin_locked_until, now);

    const isCorrect = user.pin_hash === pinHash;
    const counter = countAttempt(PIN_POLICY, {
      previousFailedCount: user.pin_failed_count,
      isCorrect,
      now,
    });
    await db
      .updateTable('users')
      .set({
        pin_failed_count: counter.failedCount,
        pin_locked_until: counter.lockedUntil,
      })
      .where('id', '=', userId)
      .execute();
    return { isCorrect, counter, businessId: user.business_id };
  });

  if (attempt.counter.lockedUntil) {
    await announceAccountChange(context, attempt.businessId);
  }
  if (!attempt.isCorrect) {
    const details = getFailedAttemptDetails(PIN_POLICY, attempt.counter);
    throw new ApiError('wrong_pin', 'pin is incorrect', details);
  }
}
