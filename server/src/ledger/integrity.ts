import { sql } from 'kysely';
import type { Database } from '../database/connection';

const MAX_REPORTED_WALLETS = 100;

interface LedgerTotals {
  /** Wallets whose balance differs from the sum of their entries. */
  mismatched_wallet_ids: string[];
  wallet_total_minor: number;
  /** From the records behind the ledger, not from its entries. */
  expected_total_minor: number;
}

export interface IntegrityReport extends LedgerTotals {
  is_balanced: boolean;
}

/** Checks both ledger equations in one snapshot. Reads the whole ledger. */
export async function checkLedgerIntegrity(
  db: Database,
): Promise<IntegrityReport> {
  const totalsQuery = sql<LedgerTotals>`(SELECT
    ARRAY(
      SELECT wallets.id::text FROM wallets
      LEFT JOIN (
        SELECT wallet_id, sum(amount_minor) AS total_minor FROM ledger_entries GROUP BY wallet_id
      ) entries ON entries.wallet_id = wallets.id
      WHERE wallets.balance_minor <> coalesce(entries.total_minor, 0)
      LIMIT ${MAX_REPORTED_WALLETS}
    ) AS mismatched_wallet_ids,
    (SELECT coalesce(sum(balance_minor), 0) FROM wallets) AS wallet_total_minor,
    (SELECT coalesce(sum(amount_minor), 0) FROM deposits WHERE reversed_at IS NULL)
      + (SELECT coalesce(sum(amount_minor), 0) FROM commissions)
      + (SELECT coalesce(sum(amount_minor), 0) FROM adjustments)
      - (SELECT coalesce(sum(charged_minor - refunded_minor), 0) FROM sales)
      AS expected_total_minor
  )`;
  const totals = await db
    .selectFrom(totalsQuery.as('totals'))
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    ...totals,
    is_balanced:
      totals.mismatched_wallet_ids.length === 0 &&
      totals.wallet_total_minor === totals.expected_total_minor,
  };
}
