/** Credit must not create money: a distributor's total exposure stays within its allowance. */
import { ApiError } from '@ramal/core';
import { sql } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import { verifyTransactionPin } from '../accounts/transactionPin';
import type { ServerContext } from '../context';
import {
  getLockedWallet,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { getBusinessState } from './businessState';

/** The sum of `getCreditExposure` over joined `businesses` and `wallets` rows. A top-level distributor uses no allowance. */
export const CREDIT_EXPOSURE_SUM = sql<number>`coalesce(
  sum(greatest(businesses.credit_limit_minor, -wallets.balance_minor))
    FILTER (WHERE businesses.parent_business_id IS NOT NULL), 0)`;

/**
 * Refuses to let a distributor's exposure grow past its allowance. Call it before writing the
 * change. The other children need no lock, because a sale never raises a child's exposure.
 */
export async function assertWithinAllowance(
  transaction: WalletTransaction,
  distributorId: string,
  addedExposureMinor: number,
): Promise<void> {
  if (addedExposureMinor <= 0) {
    return;
  }
  const { business_id } = getLockedWallet(transaction, distributorId);
  const distributor = await getBusinessState(transaction.db, business_id);
  const { used_minor } = await transaction.db
    .selectFrom('businesses')
    .innerJoin('wallets', 'wallets.business_id', 'businesses.id')
    .select(CREDIT_EXPOSURE_SUM.as('used_minor'))
    .where('businesses.parent_business_id', '=', distributor.id)
    .executeTakeFirstOrThrow();

  const allowanceMinor = distributor.credit_allowance_minor;
  if (used_minor + addedExposureMinor > allowanceMinor) {
    throw new ApiError(
      'credit_allowance_exceeded',
      `Exposure ${used_minor} + ${addedExposureMinor} exceeds credit_allowance_minor ${allowanceMinor}`,
      { field: 'credit_limit_minor' },
    );
  }
}

/** A missing `pin` is refused without counting as a failed attempt. */
export async function verifyPinForCredit(
  context: ServerContext,
  user: SessionUser,
  pin: string | undefined,
): Promise<void> {
  if (pin === undefined) {
    throw createPinRequiredError();
  }
  await verifyTransactionPin(context, user.id, pin);
}

export function createPinRequiredError(): ApiError {
  return new ApiError(
    'pin_required',
    'pin is required to raise credit_limit_minor',
    { field: 'pin' },
  );
}
