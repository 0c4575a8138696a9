/**
 * Turns History's filters into SQL. Sales and each other kind of ledger entry get a
 * query of their own, so that each one reads an index in time order.
 */
import {
  addDays,
  getDayStart,
  parseTransactionSearch,
  type NetworkSettings,
  type SaleStatus,
  type TransactionFilters,
  type TransactionRange,
  type TransactionSearch,
  type TransactionSortKey,
} from '@ramal/core';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { ServerContext } from '../context';
import { MOVEMENT_TYPES } from './loadTransactions';

export type HistoryContext = Pick<ServerContext, 'db' | 'network'>;

type Condition = RawBuilder<SqlBool>;
type OptionalCondition = Condition | '' | null | undefined;

const SALE_STATUS_CONDITIONS: Record<SaleStatus, Condition> = {
  pending: sql`sales.settled_at IS NULL`,
  succeeded: sql`sales.status = 'succeeded'`,
  refunded: sql`sales.status = 'refunded'`,
};

const NEWEST_FIRST = sql`ORDER BY created_at DESC, wallet_version DESC, id DESC`;

export function matchAll(conditions: OptionalCondition[]): Condition {
  return sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` AND `)})`;
}

function matchAny(conditions: OptionalCondition[]): Condition {
  return sql`(${sql.join([sql`false`, ...conditions.filter(Boolean)], sql` OR `)})`;
}

export function matchWallet(businessId: string): Condition {
  return sql`wallet_id = (SELECT id FROM wallets WHERE business_id = ${businessId})`;
}

function matchDays(
  column: string,
  { from, to }: TransactionRange,
  timeZone: string,
): Condition {
  return matchAll([
    from && sql`${sql.ref(column)} >= ${getDayStart(from, timeZone)}`,
    to && sql`${sql.ref(column)} < ${getDayStart(addDays(to, 1), timeZone)}`,
  ]);
}

function matchSaleSearch({
  saleReference,
  targetPrefixes,
  targetSuffix,
}: TransactionSearch): Condition {
  return matchAny([
    saleReference && sql`sales.reference = ${saleReference}`,
    targetSuffix && sql`right(sales.target, 4) = ${targetSuffix}`,
    ...targetPrefixes.map(
      (prefix): Condition => sql`sales.target LIKE ${`${prefix}%`}`,
    ),
  ]);
}

function matchMovementSearch(
  type: string,
  search: TransactionSearch,
): Condition {
  switch (type) {
    case 'refund':
      return sql`txn_id IN (SELECT id FROM sales WHERE ${matchSaleSearch(search)})`;
    case 'deposit':
      return sql`txn_id IN (SELECT id FROM deposits WHERE
        ltrim(upper(regexp_replace(reference, '[^0-9A-Za-z]', '', 'g')), '0') = ${search.slipReference})`;
    default:
      return sql`false`;
  }
}

/** The condition on the `sales` table for every filter except `type`. */
export function matchSales(
  filters: TransactionFilters,
  network: NetworkSettings,
): Condition {
  const { business_id, status, q } = filters;
  return matchAll([
    business_id && sql`sales.business_id = ${business_id}`,
    matchDays('sales.created_at', filters, network.time_zone),
    status && SALE_STATUS_CONDITIONS[status],
    q && matchSaleSearch(parseTransactionSearch(q, network.calling_code)),
  ]);
}

/** Returns one `table WHERE condition` fragment for each source that `filters` can match. */
function listSources(filters: TransactionFilters, network: NetworkSettings) {
  const { business_id, status, q } = filters;
  const includesType = (type: string) => !filters.type || filters.type === type;
  const sources = includesType('sale')
    ? [sql`sales WHERE ${matchSales(filters, network)}`]
    : [];
  if (status && status !== 'succeeded') {
    return sources;
  }
  for (const [kind, type] of Object.entries(MOVEMENT_TYPES)) {
    if (includesType(type)) {
      const condition = matchAll([
        sql`kind = ${sql.lit(kind)}`,
        business_id && matchWallet(business_id),
        matchDays('created_at', filters, network.time_zone),
        q &&
          matchMovementSearch(
            type,
            parseTransactionSearch(q, network.calling_code),
          ),
      ]);
      sources.push(sql`ledger_entries WHERE ${condition}`);
    }
  }
  return sources;
}

/** Returns the keys of the newest `limit` matching entries that are older than `before`. */
export async function findMatchingEntries(
  { db, network }: HistoryContext,
  filters: TransactionFilters,
  limit: number,
  before?: TransactionSortKey,
): Promise<TransactionSortKey[]> {
  // The first comparison bounds the index scan; the second resolves equal times.
  const isOlder = before
    ? sql`created_at <= ${before.created_at} AND (created_at, wallet_version, id)
        < (${before.created_at}, ${before.wallet_version}, ${before.id})`
    : sql`true`;
  const queries = listSources(filters, network).map(
    source => sql`(SELECT created_at, wallet_version, id FROM ${source} AND ${isOlder}
      ${NEWEST_FIRST} LIMIT ${limit})`,
  );
  if (queries.length === 0) {
    return [];
  }
  const { rows } = await sql<TransactionSortKey>`
    SELECT * FROM (${sql.join(queries, sql` UNION ALL `)}) AS entries
    ${NEWEST_FIRST} LIMIT ${limit}`.execute(db);
  return rows;
}

/** Counts the matching entries, stopping at `limit`. */
export async function countMatchingEntries(
  { db, network }: HistoryContext,
  filters: TransactionFilters,
  limit: number,
): Promise<number> {
  const queries = listSources(filters, network).map(
    source => sql`SELECT 1 FROM ${source}`,
  );
  if (queries.length === 0) {
    return 0;
  }
  const { rows } = await sql<{ count: number }>`
    SELECT count(*) FROM (${sql.join(queries, sql` UNION ALL `)} LIMIT ${limit}) AS entries`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}
