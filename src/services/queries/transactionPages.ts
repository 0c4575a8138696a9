/** Pure updates of the loaded pages of a transaction list. */
import { compareTransactions, type Page, type Transaction } from '@ramal/core';
import type { InfiniteData } from '@tanstack/react-query';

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

export function flattenPages({ pages }: TransactionPages): Transaction[] {
  return pages.flatMap(page => page.items);
}

export function findInPages(
  data: TransactionPages,
  id: string,
): Transaction | undefined {
  return flattenPages(data).find(item => item.id === id);
}

/** Whether `transaction` sorts before the rows that `page.next_cursor` leads to. */
function isBeforeNextPage(
  page: Page<Transaction>,
  transaction: Transaction,
): boolean {
  const lastItem = page.items.at(-1);
  return (
    page.next_cursor === null ||
    (lastItem !== undefined && compareTransactions(transaction, lastItem) <= 0)
  );
}

/**
 * Inserts, replaces or, if it no longer matches the list, removes `transaction`.
 * One that belongs to a page not yet loaded is left to arrive with that page.
 */
export function storeInPages(
  data: TransactionPages,
  transaction: Transaction,
  matchesList: (transaction: Transaction) => boolean,
): TransactionPages {
  const merged = mergeTransaction(
    findInPages(data, transaction.id),
    transaction,
  );
  const targetPage = data.pages.find(page => isBeforeNextPage(page, merged));
  if (!targetPage) {
    return data;
  }
  const otherItems = targetPage.items.filter(item => item.id !== merged.id);
  const items = matchesList(merged)
    ? [merged, ...otherItems].sort(compareTransactions)
    : otherItems;
  return {
    ...data,
    pages: data.pages.map(page =>
      page === targetPage ? { ...page, items } : page,
    ),
  };
}
