/** Compares the responses that clients received with the database. */
import { sql } from 'kysely';
import type { MoneyRecord, RequestHistory } from '../moneyRequests';
import type { Report } from '../report';
import type { Simulation } from '../simulation';

type StoredRecord = MoneyRecord & Record<string, unknown>;

/** Selects every record that an operation has created. */
const RECORD_QUERIES = {
  sale: 'SELECT * FROM sales',
  transfer: `SELECT * FROM transfers t
    WHERE NOT EXISTS (SELECT FROM balance_requests WHERE transfer_id = t.id)`,
  approval: "SELECT * FROM balance_requests WHERE status = 'approved'",
  // The opening balances are deposits too, with other references.
  deposit: `SELECT id, business_id, amount_minor, reference, created_at FROM deposits
    WHERE reference LIKE 'SLIP-%'`,
  deposit_reversal: 'SELECT * FROM deposits WHERE reversed_at IS NOT NULL',
  debt_write_off: "SELECT * FROM adjustments WHERE reason = 'debt_write_off'",
  discrepancy_resolution:
    'SELECT * FROM discrepancies WHERE resolved_at IS NOT NULL',
};

const SETTLEMENT_FIELDS = [
  'status',
  'delivered_quantity',
  'refunded_minor',
  'provider_ref',
  'failure_reason',
  'settled_at',
  'version',
];

function listChangedFields(
  result: MoneyRecord,
  record: StoredRecord,
): string[] {
  const status = 'status' in result && result.status;
  const wasReversed =
    status === 'succeeded' && record.failure_reason === 'reversed';
  const mutableFields =
    status === 'pending' || wasReversed ? SETTLEMENT_FIELDS : [];
  return Object.entries(result)
    .filter(([field, value]) => field in record && record[field] !== value)
    .map(([field]) => field)
    .filter(field => !mutableFields.includes(field));
}

function checkHistory(
  report: Report,
  { results, isVoided }: RequestHistory,
  recordsById: Map<string, StoredRecord>,
): void {
  if (isVoided && results.length > 0) {
    report.addViolation('a voided id has no record', results);
  }
  if (new Set(results.map(result => result.id)).size > 1) {
    report.addViolation('a request id has one record', results);
  }
  for (const result of results) {
    const record = recordsById.get(result.id);
    if (!record || listChangedFields(result, record).length > 0) {
      report.addViolation('every response still holds', { result, record });
    }
  }
}

export async function checkResponses({
  context,
  report,
  requestHistories,
}: Simulation): Promise<void> {
  for (const [operation, query] of Object.entries(RECORD_QUERIES)) {
    const { rows } = await sql.raw<StoredRecord>(query).execute(context.db);
    const recordsById = new Map(rows.map(row => [row.id, row]));
    const histories = requestHistories.filter(
      ({ request }) => request.operation === operation,
    );
    histories.forEach(history => checkHistory(report, history, recordsById));

    // Clients retry until they know the outcome, so they have seen every valid record.
    const returnedIds = new Set(
      histories.flatMap(({ results }) => results.map(result => result.id)),
    );
    for (const row of rows.filter(({ id }) => !returnedIds.has(id))) {
      report.addViolation('a refused or voided request has no record', {
        operation,
        row,
      });
    }
    report.incrementCount(`records: ${operation}`, rows.length);
  }
  report.incrementCount(
    'voided ids',
    requestHistories.filter(history => history.isVoided).length,
  );
}

/** A move responds with the business as it now stands, so only the number of moves is comparable. */
export async function checkMoves({
  context,
  report,
  requestHistories,
}: Simulation): Promise<void> {
  const moves = await context.db
    .selectFrom('audit_log')
    .select('id')
    .where('action', '=', 'business_moved')
    .execute();
  const acceptedCount = requestHistories.filter(
    ({ request, results }) =>
      request.operation === 'business_move' && results.length > 0,
  ).length;
  if (moves.length !== acceptedCount) {
    report.addViolation('each accepted move is applied once', {
      acceptedCount,
      appliedCount: moves.length,
    });
  }
  report.incrementCount('records: business_move', moves.length);
}
