import type { ServerContext } from '../context';
import { appendEvent } from '../ledger/events';
import { runWalletTransaction } from '../ledger/walletTransaction';

/**
 * Sends a user's account to their phones. Call it after the change commits, because a wallet
 * must be locked before any other row. `businessId` is null for an admin, whose phones poll.
 */
export async function announceAccountChange(
  context: ServerContext,
  businessId: string | null,
): Promise<void> {
  if (businessId) {
    await runWalletTransaction(context, [businessId], transaction =>
      appendEvent(transaction, businessId, 'business', businessId),
    );
  }
}
