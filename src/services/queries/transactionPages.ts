/** Pure updates of the loaded pages of a transaction list. */
import { compareTransactions, type Page, type Transaction } from '@ramal/core';
import type { InfiniteData } from '@tanstack/react-query';
import { flattenPages, removeItem, upsertItem } from './pages';

export type TransactionPages = InfiniteData<Page<Transaction>>;

/** Only sales change after they are written. */
export function isNewerCopy(a: Transaction, b: Transaction): boolean {
  return a.type === 'sale' && b.type === 'sale' && a.version > b.version;
}

/** Combines two copies of a transaction. The newer one wins every field that both have. */
export function mergeTransaction(
  cached: Transaction | undefined,
  received: Transaction,
): Transaction {
  return cached && isNewerCopy(cached, received)
    ? { ...received, ...cached }
    : { ...cached, ...received };
}

export function findInPages(
  data: TransactionPages,
  id: string,
): Transaction | undefined {
  return flattenPages(data).find(item => item.id === id);
}

/** Inserts, replaces or, if it no longer matches the list, removes `transaction`. */
export function storeInPages(
  data: TransactionPages,
  transaction: Transaction,
  matchesList: (transaction: Transaction) => boolean,
): TransactionPages {
  const merged = mergeTransaction(
    findInPages(data, transaction.id),
    transaction,
  );
  return matchesList(merged)
    ? upsertItem(data, merged, compareTransactions)
    : removeItem(data, merged.id);
}
