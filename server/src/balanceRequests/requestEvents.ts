import type { BalanceRequest } from '@ramal/core';
import { appendEvent } from '../ledger/events';
import type { WalletTransaction } from '../ledger/walletTransaction';

export type RequestParties = Pick<
  BalanceRequest,
  'id' | 'business_id' | 'distributor_id'
>;

/** Notifies the phones of both sides that a request was created or decided. */
export async function appendRequestEvents(
  transaction: WalletTransaction,
  request: RequestParties,
): Promise<void> {
  for (const businessId of [request.business_id, request.distributor_id]) {
    await appendEvent(transaction, businessId, 'balance_request', request.id);
  }
}
