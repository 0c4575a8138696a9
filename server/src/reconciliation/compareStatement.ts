/** Compares a statement with sales inside PostgreSQL. It locks no wallet and no sale. */
import type { ReconciliationTotals, StatementPeriod } from '@ramal/core/admin';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { IS_NEW_REPORT, RECORDED_VALUE_MINOR } from './openDiscrepancies';
import type { StatementOrder } from './statementFile';

const INSERT_BATCH_SIZE = 5_000;
const END_OF_DAY = '24:00';

async function loadStatementOrders(
  db: Database,
  orders: StatementOrder[],
): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE statement_orders (
      reference text COLLATE "C", statement_row integer, delivered_minor bigint,
      is_reversed boolean, is_pending boolean
    ) ON COMMIT DROP`.execute(db);
  for (let index = 0; index < orders.length; index += INSERT_BATCH_SIZE) {
    const batch = orders.slice(index, index + INSERT_BATCH_SIZE);
    await sql`
      INSERT INTO statement_orders
      SELECT * FROM json_populate_recordset(NULL::statement_orders, ${JSON.stringify(batch)})
    `.execute(db);
  }
  await sql`ANALYZE statement_orders`.execute(db);
}

/**
 * A sale is missing at the provider only if it was both made and settled inside the period.
 * One that spans either end may belong to the adjacent statement.
 */
async function createComparisonTable(
  db: Database,
  { from_day, to_day, cutoff_time = END_OF_DAY }: StatementPeriod,
  timeZone: string,
): Promise<void> {
  const start = sql`(${from_day}::timestamp AT TIME ZONE ${timeZone})`;
  const end = sql`((${to_day}::date + ${cutoff_time}::time) AT TIME ZONE ${timeZone})`;
  await sql`
    CREATE TEMPORARY TABLE comparison ON COMMIT DROP AS
    WITH listed AS (
      SELECT o.reference, o.statement_row, o.is_pending, s.id AS sale_id,
        ${RECORDED_VALUE_MINOR} AS sale_value_minor,
        CASE WHEN o.is_reversed THEN 0 WHEN NOT o.is_pending THEN o.delivered_minor END
          AS provider_value_minor
      FROM statement_orders o LEFT JOIN sales s USING (reference)
      LEFT JOIN discrepancy_histories h ON h.sale_id = s.id
    )
    SELECT reference, statement_row, sale_id, sale_value_minor, provider_value_minor,
      CASE
        WHEN sale_id IS NULL THEN 'missing_in_network'
        WHEN is_pending OR sale_value_minor IS NULL THEN 'unsettled'
        WHEN sale_value_minor <> provider_value_minor THEN 'amount_differs'
        ELSE 'matched'
      END AS kind
    FROM listed
    UNION ALL
    SELECT reference, NULL, id, ${RECORDED_VALUE_MINOR}, NULL, 'missing_at_provider'
    FROM sales s LEFT JOIN discrepancy_histories h ON h.sale_id = s.id
    WHERE status = 'succeeded'
      AND created_at >= ${start} AND created_at < ${end} AND settled_at < ${end}
      AND NOT EXISTS (SELECT FROM statement_orders o WHERE o.reference = s.reference)`.execute(
    db,
  );
}

function sumComparison(db: Database): Promise<ReconciliationTotals> {
  const totals = sql<ReconciliationTotals>`(
    SELECT count(statement_row) AS order_count,
      count(*) FILTER (WHERE kind = 'matched') AS matched_count,
      coalesce(sum(sale_value_minor) FILTER (WHERE kind = 'matched'), 0) AS matched_value_minor,
      count(*) FILTER (WHERE kind = 'amount_differs') AS amount_differs_count,
      count(*) FILTER (WHERE kind = 'missing_at_provider') AS missing_at_provider_count,
      count(*) FILTER (WHERE kind = 'missing_in_network') AS missing_in_network_count,
      count(*) FILTER (WHERE kind = 'unsettled') AS unsettled_count,
      count(*) FILTER (WHERE kind IN ('amount_differs', 'missing_at_provider') AND ${IS_NEW_REPORT})
        AS new_discrepancy_count
    FROM comparison r LEFT JOIN discrepancy_histories h USING (sale_id)
  )`;
  return db
    .selectFrom(totals.as('totals'))
    .selectAll()
    .executeTakeFirstOrThrow();
}

/** Leaves a temporary `comparison` table, with a row for each order, until `transaction` ends. */
export async function compareStatement(
  transaction: Database,
  orders: StatementOrder[],
  period: StatementPeriod,
  timeZone: string,
): Promise<ReconciliationTotals> {
  await loadStatementOrders(transaction, orders);
  await createComparisonTable(transaction, period, timeZone);
  return sumComparison(transaction);
}
