import { ApiError } from '@ramal/core';
import type {
  CreateReconciliationQuery,
  Reconciliation,
  StatementPeriod,
  StatementPreview,
} from '@ramal/core/admin';
import { sql } from 'kysely';
import { v7 as createUuid } from 'uuid';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { compareStatement } from './compareStatement';
import { openDiscrepancies } from './openDiscrepancies';
import {
  getReconciliation,
  selectFindings,
  type FindingRow,
} from './reconciliationQueries';
import { readStatementFile } from './statementFile';

const PREVIEWED_FINDINGS_PER_KIND = 25;

const PREVIEWED_FINDINGS = sql<FindingRow>`(
  SELECT * FROM (
    SELECT *, row_number() OVER (PARTITION BY kind ORDER BY reference) AS rank_in_kind
    FROM comparison WHERE kind <> 'matched'
  ) ranked WHERE rank_in_kind <= ${PREVIEWED_FINDINGS_PER_KIND})`;

const CONTRADICTED_SALES = sql`
  SELECT sale_id, provider_value_minor FROM comparison
  WHERE kind IN ('amount_differs', 'missing_at_provider')`;

async function listDaysWithSales(
  db: Database,
  { from_day, to_day }: StatementPeriod,
): Promise<string[]> {
  const rows = await db
    .selectFrom('daily_sales')
    .select('day')
    .distinct()
    .where('day', '>=', from_day)
    .where('day', '<=', to_day)
    .where('sale_count', '>', 0)
    .orderBy('day')
    .execute();
  return rows.map(row => row.day);
}

export async function previewReconciliation(
  { db, network }: ServerContext,
  file: Buffer,
  period: StatementPeriod,
): Promise<StatementPreview> {
  const { orders, days, ...report } = await readStatementFile(
    file,
    network,
    period,
  );
  if (report.problems.length > 0) {
    return { ...report, totals: null, findings: [], uncovered_days: [] };
  }
  const daysWithSales = await listDaysWithSales(db, period);
  const uncoveredDays = daysWithSales.filter(day => !days.has(day));
  return db.transaction().execute(async transaction => {
    const totals = await compareStatement(
      transaction,
      orders,
      period,
      network.time_zone,
    );
    const findings = await selectFindings(
      transaction,
      PREVIEWED_FINDINGS,
    ).execute();
    return { ...report, totals, findings, uncovered_days: uncoveredDays };
  });
}

async function saveFindings(
  transaction: Database,
  reconciliationId: string,
): Promise<void> {
  await sql`
    INSERT INTO reconciliation_findings (reconciliation_id, kind, reference, statement_row,
      sale_id, sale_value_minor, provider_value_minor)
    SELECT ${reconciliationId}, kind, reference, statement_row,
      sale_id, sale_value_minor, provider_value_minor
    FROM comparison WHERE kind <> 'matched'`.execute(transaction);
}

export async function createReconciliation(
  context: ServerContext,
  actorUserId: string,
  file: Buffer,
  {
    file_name,
    max_new_discrepancy_count,
    ...period
  }: CreateReconciliationQuery,
): Promise<Reconciliation> {
  const { network, clock } = context;
  const { orders, problems } = await readStatementFile(file, network, period);
  if (problems[0]) {
    throw new ApiError(
      'invalid_request',
      `The file has problem ${problems[0].code}; its preview lists every problem`,
    );
  }

  return context.db.transaction().execute(async db => {
    const transaction = { db, now: clock.now() };
    const totals = await compareStatement(
      db,
      orders,
      period,
      network.time_zone,
    );
    const openedCount = await openDiscrepancies(
      transaction,
      'statement',
      CONTRADICTED_SALES,
    );
    if (openedCount > max_new_discrepancy_count) {
      throw new ApiError(
        'preview_outdated',
        `The statement opens ${openedCount} discrepancies, above max_new_discrepancy_count`,
      );
    }

    const id = createUuid();
    const details = { ...period, new_discrepancy_count: openedCount };
    await db
      .insertInto('reconciliations')
      .values({
        id,
        file_name,
        ...totals,
        ...details,
        created_by: actorUserId,
        created_at: transaction.now,
      })
      .execute();
    await saveFindings(db, id);
    await recordAuditEntry(transaction, {
      actorUserId,
      action: 'statement_reconciled',
      subjectId: id,
      details,
    });
    return getReconciliation(db, id);
  });
}
