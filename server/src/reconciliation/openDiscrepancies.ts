/** Opening a discrepancy records a contradiction and moves no balance. */
import type { Sale } from '@ramal/core';
import type { DiscrepancySource } from '@ramal/core/admin';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { OrderOutcome, StatusOutcome } from '../provider/provider';
import { NOT_FOUND_GRACE_MS } from '../sales/schedule';

// These fragments refer to a sale as `s`, to its row of `discrepancy_histories` as `h`
// and to the provider's report as `r`.
export const RECORDED_VALUE_MINOR = sql`
  coalesce(h.accepted_value_minor, s.amount_minor * s.delivered_quantity)`;
/** Each reported value opens at most one discrepancy, so a repeated report moves no money twice. */
export const IS_NEW_REPORT = sql`(h.sale_id IS NULL OR (h.accepts_reports
  AND array_position(h.reported_values_minor, r.provider_value_minor) IS NULL))`;

/**
 * `reports` selects `sale_id` and `provider_value_minor`. Opens a discrepancy for each new
 * report that differs from its sale's recorded value, and returns how many it opened.
 *
 * `due_minor` prices the provider's value at the sale's own rate, flooring the discount, and
 * never exceeds the charge that the seller confirmed.
 */
export async function openDiscrepancies(
  { db, now }: { db: Database; now: Date },
  source: DiscrepancySource,
  reports: RawBuilder<unknown>,
): Promise<number> {
  const result = await sql`
    INSERT INTO discrepancies (sale_id, sequence_number, business_id, source, sale_value_minor,
      provider_value_minor, amount_minor, created_at)
    SELECT s.id, coalesce(h.discrepancy_count, 0) + 1, s.business_id, ${source},
      ${RECORDED_VALUE_MINOR}, r.provider_value_minor, abs(paid_minor - due_minor), ${now}
    FROM (${reports}) r
    JOIN sales s ON s.id = r.sale_id
    LEFT JOIN discrepancy_histories h ON h.sale_id = r.sale_id
    CROSS JOIN LATERAL (
      SELECT least(coalesce(r.provider_value_minor, 0), s.amount_minor * s.quantity) AS value_minor,
        (s.amount_minor * s.quantity)::numeric AS ordered_minor
    ) face
    CROSS JOIN LATERAL (
      SELECT s.charged_minor - s.refunded_minor + coalesce(h.extra_charge_minor, 0) AS paid_minor,
        value_minor - div(value_minor * (ordered_minor - s.charged_minor), ordered_minor)
          AS due_minor
    ) price
    WHERE ${RECORDED_VALUE_MINOR} <> coalesce(r.provider_value_minor, 0) AND ${IS_NEW_REPORT}
    -- A fixed order keeps two concurrent runs from deadlocking on the unique index.
    ORDER BY s.id
    ON CONFLICT (sale_id, sequence_number) DO NOTHING`.execute(db);
  return Number(result.numAffectedRows);
}

/** Null means that the provider has no such order; undefined, that the response proves nothing. */
function getReportedQuantity(
  outcome: OrderOutcome | StatusOutcome,
  ageMs: number,
): number | null | undefined {
  switch (outcome.status) {
    case 'delivered':
      return outcome.deliveredQuantity;
    case 'failed':
    case 'reversed':
      return 0;
    case 'not_found':
      return ageMs >= NOT_FOUND_GRACE_MS ? null : undefined;
    case 'not_sent':
    case 'pending':
    case 'unknown':
      return undefined;
  }
}

/** Runs after every provider response, so it queries only when `outcome` may contradict `sale`. */
export async function recordContradiction(
  { db, clock }: ServerContext,
  sale: Sale,
  outcome: OrderOutcome | StatusOutcome,
  ageMs: number,
): Promise<void> {
  const quantity = getReportedQuantity(outcome, ageMs);
  // A charge leaves `delivered_quantity` at 0, so a reversal can contradict a refunded sale.
  const mayContradict =
    (quantity ?? 0) !== sale.delivered_quantity ||
    outcome.status === 'reversed';
  if (sale.status === 'pending' || quantity === undefined || !mayContradict) {
    return;
  }
  const valueMinor = quantity === null ? null : quantity * sale.amount_minor;
  await openDiscrepancies(
    { db, now: clock.now() },
    'provider_response',
    sql`SELECT ${sale.id}::uuid AS sale_id, ${valueMinor}::bigint AS provider_value_minor`,
  );
}
