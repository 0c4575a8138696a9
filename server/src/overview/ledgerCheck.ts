/** The integrity check reads the whole ledger, so a job runs it and the overview reads its result. */
import { MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runOnOneServer } from '../jobs/runOnOneServer';
import { checkLedgerIntegrity } from '../ledger/integrity';

const SCHEDULE = { name: 'ledger_check', intervalMs: 15 * MINUTE_MS };

async function storeLedgerCheck({
  db,
  clock,
  logger,
}: ServerContext): Promise<void> {
  const checkedAt = clock.now();
  const report = await checkLedgerIntegrity(db);
  if (!report.is_balanced) {
    logger.error(report, 'Ledger integrity check failed');
  }
  const columns = {
    is_balanced: report.is_balanced,
    difference_minor: report.wallet_total_minor - report.expected_total_minor,
    mismatched_wallet_id: report.mismatched_wallet_ids[0] ?? null,
    checked_at: checkedAt,
  };
  await db
    .insertInto('ledger_check')
    .values(columns)
    .onConflict(conflict =>
      conflict.column('is_singleton').doUpdateSet(columns),
    )
    .execute();
}

export function refreshLedgerCheck(context: ServerContext): Promise<void> {
  return runOnOneServer(context, SCHEDULE, () => storeLedgerCheck(context));
}

export function findLedgerCheck(db: Database) {
  return db
    .selectFrom('ledger_check')
    .leftJoin('wallets', 'wallets.id', 'ledger_check.mismatched_wallet_id')
    .select(['is_balanced', 'difference_minor', 'checked_at', 'business_id'])
    .executeTakeFirst();
}
