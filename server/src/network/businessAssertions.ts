/** Preconditions on a business's status and kind. Each throws an ApiError. */
import { ApiError } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import type { WalletTransaction } from '../ledger/walletTransaction';
import { getBusinessState, type BusinessState } from './businessState';

export function createNotActiveError({ id, status }: BusinessState): ApiError {
  return new ApiError('business_not_active', `Business ${id} is ${status}`);
}

/** Passes for an active or suspended business. */
export function assertActivated(business: BusinessState): void {
  if (business.status !== 'active' && business.status !== 'suspended') {
    throw createNotActiveError(business);
  }
}

export function assertActive(business: BusinessState): void {
  assertActivated(business);
  if (business.status === 'suspended') {
    throw new ApiError('suspended', `Business ${business.id} is suspended`);
  }
}

export function assertDistributor({ id, is_distributor }: BusinessState): void {
  if (!is_distributor) {
    throw new ApiError(
      'not_distributor',
      `Business ${id} is not a distributor`,
    );
  }
}

/** A suspended distributor only reads. The caller holds its wallet lock. */
export async function assertCallerActive(
  { db }: WalletTransaction,
  user: SessionUser,
): Promise<void> {
  if (user.business_id) {
    assertActive(await getBusinessState(db, user.business_id));
  }
}
