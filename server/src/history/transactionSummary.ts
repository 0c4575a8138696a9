import type { TransactionRange, TransactionSummary } from '@ramal/core';
import { sql } from 'kysely';
import { matchAll, matchSales, matchWallet } from './filterConditions';
import type { HistoryContext } from './matchingEntries';

/**
 * Sums a range from the daily totals in one statement, so every figure is from the same
 * snapshot. A sale counts on the day it was made and a ledger entry on the day it was
 * posted. Covers the whole network unless `range.business_id` is set. Does not check scope.
 */
export function getTransactionSummary(
  { db, network }: HistoryContext,
  range: TransactionRange,
): Promise<TransactionSummary> {
  const { business_id, from = '-infinity', to = 'infinity' } = range;
  const isBusiness = matchAll([
    business_id && sql`business_id = ${business_id}`,
  ]);
  const isWallet = matchAll([business_id && matchWallet(business_id)]);

  // Balances are derived backwards from the current one, so days before `from` are never read.
  const summary = sql<TransactionSummary>`(
    WITH totals AS (
      SELECT kind, sum(amount_minor) AS since_start_minor,
        sum(amount_minor) FILTER (WHERE day <= ${to}) AS in_range_minor,
        sum(amount_minor) FILTER (WHERE day > ${to}) AS after_end_minor
      FROM daily_ledger_totals WHERE ${isWallet} AND day >= ${from} GROUP BY kind
    )
    SELECT settled.*, pending.*,
      balance_minor - (SELECT coalesce(sum(since_start_minor), 0) FROM totals) AS opening_balance_minor,
      balance_minor - (SELECT coalesce(sum(after_end_minor), 0) FROM totals) AS closing_balance_minor,
      (SELECT coalesce(json_agg(
        json_build_object('kind', kind, 'amount_minor', in_range_minor) ORDER BY kind), '[]')
       FROM totals WHERE in_range_minor IS NOT NULL) AS lines
    FROM (
      SELECT coalesce(sum(balance_minor), 0) AS balance_minor FROM wallets WHERE ${isBusiness}
    ) AS wallet, (
      SELECT coalesce(sum(sale_count), 0) AS sale_count,
        coalesce(sum(refunded_count), 0) AS refunded_count,
        coalesce(sum(face_value_minor), 0) AS face_value_minor,
        coalesce(sum(face_value_minor - charged_minor), 0) AS earnings_minor
      FROM daily_sales WHERE ${isBusiness} AND day BETWEEN ${from} AND ${to}
    ) AS settled, (
      SELECT count(*) AS pending_count, coalesce(sum(charged_minor), 0) AS pending_charged_minor
      FROM sales WHERE ${matchSales({ ...range, status: 'pending' }, network)}
    ) AS pending
  )`;
  return db
    .selectFrom(summary.as('summary'))
    .selectAll()
    .executeTakeFirstOrThrow();
}
