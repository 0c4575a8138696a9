/** Invariants of the stored data. They recompute each figure without the server's own code. */
import { sql } from 'kysely';
import { checkLedgerIntegrity } from '../../../server/src/ledger/integrity';
import type { Simulation } from '../simulation';

/** Selects the rows that only one of two queries returns. */
function selectDifference(actualQuery: string, expectedQuery: string): string {
  return `
    WITH actual AS (${actualQuery}), expected AS (${expectedQuery})
    SELECT 'unexpected' AS problem, * FROM (TABLE actual EXCEPT ALL TABLE expected) extra
    UNION ALL
    SELECT 'missing', * FROM (TABLE expected EXCEPT ALL TABLE actual) missing`;
}

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES: Record<string, string> = {
  'every sale is settled': `
    SELECT id, status, created_at, next_check_at FROM sales
    WHERE status NOT IN ('succeeded', 'refunded') OR settled_at IS NULL`,

  'each wallet equals the sum of its entries': `
    SELECT w.id, w.balance_minor, sum(e.amount_minor) AS entry_total_minor
    FROM wallets w LEFT JOIN ledger_entries e ON e.wallet_id = w.id
    GROUP BY w.id
    HAVING w.balance_minor <> coalesce(sum(e.amount_minor), 0) OR w.version <> count(e.id)`,

  'entries are gapless and each continues the previous one': `
    SELECT * FROM (
      SELECT *, row_number() OVER wallet AS expected_version,
        sum(amount_minor) OVER wallet AS expected_balance_minor,
        lag(created_at) OVER wallet AS previous_created_at
      FROM ledger_entries WINDOW wallet AS (PARTITION BY wallet_id ORDER BY wallet_version)
    ) entries
    WHERE wallet_version <> expected_version OR balance_after_minor <> expected_balance_minor
      OR created_at < previous_created_at`,

  'entries match the records behind them': selectDifference(
    `SELECT w.business_id, e.txn_id, e.kind::text, sum(e.amount_minor) AS amount_minor
     FROM ledger_entries e JOIN wallets w ON w.id = e.wallet_id GROUP BY 1, 2, 3`,
    `SELECT business_id, id, 'sale', -charged_minor FROM sales
     UNION ALL SELECT business_id, id, 'sale_refund', refunded_minor FROM sales
       WHERE refunded_minor > 0
     UNION ALL SELECT from_business_id, id, 'transfer_out', -amount_minor FROM transfers
     UNION ALL SELECT to_business_id, id, 'transfer_in', amount_minor FROM transfers
     UNION ALL SELECT business_id, id, 'deposit', amount_minor FROM deposits
     UNION ALL SELECT business_id, id, 'deposit_reversal', -amount_minor FROM deposits
       WHERE reversed_at IS NOT NULL
     UNION ALL SELECT business_id, id, 'commission', amount_minor FROM commissions
     UNION ALL SELECT business_id, id, 'adjustment', amount_minor FROM adjustments`,
  ),

  'a sale refunds exactly its undelivered units': `
    SELECT id, status, quantity, delivered_quantity, charged_minor, refunded_minor FROM sales
    WHERE refunded_minor * quantity <> charged_minor * (quantity - delivered_quantity)
      OR (status = 'succeeded') <> (delivered_quantity > 0)`,

  'no sale overdraws or comes from a suspended business': `
    SELECT e.id, e.balance_after_minor, p.credit_limit_minor, p.status
    FROM ledger_entries e LEFT JOIN probed_debits p ON p.entry_id = e.id
    WHERE e.kind = 'sale' AND (
      p.status IS DISTINCT FROM 'active' OR e.balance_after_minor < -p.credit_limit_minor)`,

  'no transfer overdraws': `
    SELECT * FROM ledger_entries WHERE kind = 'transfer_out' AND balance_after_minor < 0`,

  'no write-off exceeds the debt': `
    SELECT * FROM ledger_entries
    WHERE balance_after_minor > 0
      AND txn_id IN (SELECT id FROM adjustments WHERE reason = 'debt_write_off')`,

  'granted credit stays within the allowance': `
    SELECT * FROM probed_credit_grants WHERE exposure_minor > allowance_minor`,

  'an approval transfers the requested amount': `
    SELECT r.id FROM balance_requests r JOIN transfers t ON t.id = r.transfer_id
    WHERE (t.from_business_id, t.to_business_id, t.amount_minor)
      <> (r.distributor_id, r.business_id, r.amount_minor)`,

  'events are gapless': selectDifference(
    'SELECT business_id, sequence FROM all_events',
    'SELECT business_id, generate_series(1, event_sequence) FROM wallets',
  ),

  'each entry has one event, in ledger order': selectDifference(
    `SELECT business_id, record_id, row_number() OVER (PARTITION BY business_id ORDER BY sequence)
     FROM all_events WHERE type = 'ledger_entry'`,
    `SELECT w.business_id, e.id, e.wallet_version
     FROM ledger_entries e JOIN wallets w ON w.id = e.wallet_id`,
  ),

  'each change of a sale has one event': selectDifference(
    `SELECT business_id, record_id, count(*) FROM all_events
     WHERE type = 'transaction_status' GROUP BY 1, 2`,
    'SELECT business_id, id, version - 1 FROM sales',
  ),

  'daily ledger totals equal a recount': selectDifference(
    'SELECT wallet_id, day, kind, amount_minor FROM daily_ledger_totals',
    `SELECT wallet_id, (created_at AT TIME ZONE time_zone)::date, kind, sum(amount_minor)
     FROM ledger_entries, network GROUP BY 1, 2, 3`,
  ),

  'daily sales equal a recount': selectDifference(
    `SELECT business_id, day, sale_count, refunded_count, face_value_minor, charged_minor
     FROM daily_sales`,
    `SELECT business_id, (created_at AT TIME ZONE time_zone)::date,
       count(*) FILTER (WHERE status = 'succeeded'), count(*) FILTER (WHERE status = 'refunded'),
       sum(amount_minor * delivered_quantity), sum(charged_minor - refunded_minor)
     FROM sales, network GROUP BY 1, 2`,
  ),

  'posted commission equals a recount': selectDifference(
    `SELECT business_id, sum(amount_minor) FROM commissions
     GROUP BY 1 HAVING sum(amount_minor) <> 0`,
    `SELECT parent_id, sum(amount_minor * delivered_quantity * commission_bps / 10000)
     FROM sales JOIN probed_settlements ON sale_id = id
     WHERE parent_id IS NOT NULL AND amount_minor * delivered_quantity * commission_bps >= 10000
     GROUP BY 1`,
  ),

  'the database detects no deadlock': `
    SELECT deadlocks FROM pg_stat_database WHERE datname = current_database() AND deadlocks > 0`,
};

export async function checkDatabase({
  context: { db },
  report,
}: Simulation): Promise<void> {
  const integrity = await checkLedgerIntegrity(db);
  if (!integrity.is_balanced) {
    report.addViolation('both ledger equations hold', integrity);
  }
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await sql.raw(query).execute(db);
    rows.forEach(row => report.addViolation(invariant, row));
  }
}
