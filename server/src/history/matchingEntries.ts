/**
 * Finds the ledger entries that match History's filters. Sales and each other kind of
 * entry get a subquery of their own, so that each one reads an index in time order.
 */
import type {
  TransactionFilters,
  TransactionSortKey,
  TransactionType,
} from '@ramal/core';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { matchMovements, matchSales } from './filterConditions';
import { MOVEMENT_TYPES } from './loadTransactions';

export type HistoryContext = Pick<ServerContext, 'db' | 'network'>;

interface EntrySource {
  type: TransactionType;
  /** `FROM table WHERE condition` */
  clauses: RawBuilder<unknown>;
  /** The first column of the table's index for one business. */
  ownerColumn: string;
}

const NEWEST_FIRST = sql`created_at DESC, wallet_version DESC, id DESC`;

/** Queried first instead of joined, so that the planner knows how many entries the wallet has. */
async function getWalletId(db: Database, businessId: string): Promise<string> {
  const wallet = await db
    .selectFrom('wallets')
    .select('id')
    .where('business_id', '=', businessId)
    .executeTakeFirstOrThrow();
  return wallet.id;
}

async function listSources(
  { db, network }: HistoryContext,
  filters: TransactionFilters,
): Promise<EntrySource[]> {
  const walletId =
    filters.business_id && (await getWalletId(db, filters.business_id));
  const sources: EntrySource[] = [
    {
      type: 'sale',
      clauses: sql`FROM sales WHERE ${matchSales(filters, network)}`,
      ownerColumn: 'business_id',
    },
    ...Object.entries(MOVEMENT_TYPES).map(([kind, type]) => ({
      type,
      clauses: sql`FROM ledger_entries
        WHERE kind = ${sql.lit(kind)} AND ${matchMovements(type, walletId, filters, network)}`,
      ownerColumn: 'wallet_id',
    })),
  ];
  return sources.filter(({ type }) => !filters.type || type === filters.type);
}

/** Returns the keys of the newest `limit` matching entries that are older than `before`. */
export async function findMatchingEntries(
  context: HistoryContext,
  filters: TransactionFilters,
  limit: number,
  before?: TransactionSortKey,
): Promise<TransactionSortKey[]> {
  // The first comparison bounds the index scan; the second resolves equal times.
  const isOlder = before
    ? sql`created_at <= ${before.created_at} AND (created_at <> ${before.created_at}
        OR (wallet_version, id) < (${before.wallet_version}, ${before.id}))`
    : sql`true`;
  const sources = await listSources(context, filters);
  const queries = sources.map(({ clauses, ownerColumn }) => {
    const order = filters.business_id
      ? sql`${sql.ref(ownerColumn)} DESC, ${NEWEST_FIRST}`
      : NEWEST_FIRST;
    return sql`(SELECT created_at, wallet_version, id ${clauses} AND ${isOlder}
      ORDER BY ${order} LIMIT ${limit})`;
  });
  const { rows } = await sql<TransactionSortKey>`
    SELECT * FROM (${sql.join(queries, sql` UNION ALL `)}) AS entries
    ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`.execute(context.db);
  return rows;
}

/** Counts the matching entries, stopping at `limit`. */
export async function countMatchingEntries(
  context: HistoryContext,
  filters: TransactionFilters,
  limit: number,
): Promise<number> {
  const sources = await listSources(context, filters);
  const queries = sources.map(({ clauses }) => sql`SELECT 1 ${clauses}`);
  const entries = sql`(${sql.join(queries, sql` UNION ALL `)} LIMIT ${limit})`;
  const { count } = await context.db
    .selectFrom(entries.as('entries'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
