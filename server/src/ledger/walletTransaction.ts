import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

export interface LockedWallet {
  id: string;
  business_id: string;
  balance_minor: number;
  version: number;
}

export interface WalletTransaction {
  db: Database;
  now: Date;
  /** By business id. `postLedgerEntry` keeps them current. */
  wallets: Map<string, LockedWallet>;
}

export function getLockedWallet(
  transaction: WalletTransaction,
  businessId: string,
): LockedWallet {
  const wallet = transaction.wallets.get(businessId);
  if (!wallet) {
    throw new Error(`Wallet of business ${businessId} is not locked`);
  }
  return wallet;
}

/**
 * Runs `callback` in a transaction that first locks the wallets of `businessIds` in id order,
 * and wakes their listeners after the commit. A business's wallet lock also guards its status,
 * parent, credit, requests and event stream. `callback` must query only through `transaction.db`.
 */
export async function runWalletTransaction<Result>(
  context: ServerContext,
  businessIds: readonly string[],
  callback: (transaction: WalletTransaction) => Promise<Result>,
): Promise<Result> {
  const sortedIds = [...new Set(businessIds)].sort();

  const result = await context.walletQueue.acquire(sortedIds, () =>
    context.db.transaction().execute(async db => {
      const rows = await db
        .selectFrom('wallets')
        .select(['id', 'business_id', 'balance_minor', 'version'])
        .where('business_id', 'in', sortedIds)
        .orderBy('business_id')
        .forNoKeyUpdate()
        .execute();
      const wallets = new Map(rows.map(row => [row.business_id, row]));
      return callback({ db, now: context.clock.now(), wallets });
    }),
  );

  for (const businessId of sortedIds) {
    context.changes.publish(`business:${businessId}`);
  }
  return result;
}
