import {
  idSchema,
  type Page,
  type Transaction,
  type TransactionQuery,
} from '@ramal/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import { loadTransactions } from './loadTransactions';
import { findMatchingEntries, type HistoryContext } from './matchingEntries';

const sortKeySchema = z.object({
  created_at: z.iso.datetime(),
  wallet_version: z.int(),
  id: idSchema,
});

async function addBusinessNames(
  db: Database,
  transactions: Transaction[],
): Promise<Transaction[]> {
  const businessIds = transactions.map(transaction => transaction.business_id);
  const businesses = await db
    .selectFrom('businesses')
    .select(['id', 'name'])
    .where('id', '=', sql<string>`ANY(${businessIds})`)
    .execute();
  const namesById = new Map(businesses.map(({ id, name }) => [id, name]));
  return transactions.map(transaction => ({
    ...transaction,
    business_name: namesById.get(transaction.business_id),
  }));
}

/** Lists the whole network unless `query.business_id` is set. Does not check scope. */
export async function listTransactions(
  context: HistoryContext,
  { limit, cursor, ...filters }: TransactionQuery,
): Promise<Page<Transaction>> {
  const before = decodeCursor(cursor, sortKeySchema);
  const sortKeys = await findMatchingEntries(
    context,
    filters,
    limit + 1,
    before,
  );
  const page = createPage(sortKeys, limit, sortKey => sortKey);
  const entryIds = page.items.map(sortKey => sortKey.id);
  const transactions = await loadTransactions(context.db, entryIds);
  return {
    items: filters.business_id
      ? transactions
      : await addBusinessNames(context.db, transactions),
    next_cursor: page.next_cursor,
  };
}
