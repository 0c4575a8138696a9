/** A sale's second commit: its settlement, or the time of its next status check. */
import { calculateCommission, type Sale } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ServerContext } from '../context';
import { prepareStatement } from '../database/preparedStatement';
import { reportEmptyAccount } from '../overview/providerAccount';
import type { OrderOutcome, StatusOutcome } from '../provider/provider';
import { recordContradiction } from '../reconciliation/openDiscrepancies';
import { encryptPinCodes } from './pinCodes';
import { getSale, SALE_COLUMNS, toSale, type UnsettledSale } from './saleRows';
import { getNextCheckDelayMs, getSaleAgeMs } from './schedule';
import { decideSettlement, type Settlement } from './settlement';

interface ProviderResponse {
  outcome: OrderOutcome | StatusOutcome;
  requestedAt: Date;
  /** False while the seller's own request is still waiting for this response. */
  shouldNotify: boolean;
}

const SETTLEMENT_COLUMNS = [
  'status',
  'delivered_quantity',
  'refunded_minor',
  'provider_ref',
  'failure_reason',
  'settled_at',
  'version',
] as const;

const settleStatement = prepareStatement<
  Pick<Sale, (typeof SETTLEMENT_COLUMNS)[number]>
>(
  'settle_sale',
  `SELECT ${SETTLEMENT_COLUMNS.join()}
   FROM settle_sale($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
);

async function settleSale(
  context: ServerContext,
  sale: UnsettledSale,
  { deliveredQuantity, pins, providerRef, failureReason }: Settlement,
  shouldNotify: boolean,
): Promise<Sale> {
  const deliveredMinor = sale.amount_minor * deliveredQuantity;
  const encrypted =
    pins.length > 0
      ? encryptPinCodes(context.settings.pinCodeKeys, sale.id, pins)
      : null;
  const row = await context.walletQueue.acquire(sale.business_id, () =>
    settleStatement.getRow(context.pool, [
      sale.id,
      sale.business_id,
      deliveredQuantity,
      calculateCommission(deliveredMinor, sale.commission_bps),
      providerRef,
      failureReason,
      encrypted?.pins_encrypted,
      encrypted?.pins_key_id,
      shouldNotify,
      context.clock.now(),
    ]),
  );
  context.changes.publish(`business:${sale.business_id}`);
  return { ...sale, ...row };
}

async function scheduleNextCheck(
  { db }: ServerContext,
  sale: Sale,
  requestedAt: Date,
): Promise<Sale> {
  const delayMs = getNextCheckDelayMs(getSaleAgeMs(sale, requestedAt));
  const row = await db
    .updateTable('sales')
    .set({
      status: 'pending',
      next_check_at: addMilliseconds(requestedAt, delayMs),
    })
    .where('id', '=', sale.id)
    .where('status', 'in', ['created', 'pending'])
    .returning(SALE_COLUMNS)
    .executeTakeFirst();
  return row ? toSale(row) : getSale(db, sale.id);
}

/**
 * Returns the sale as it now stands. A sale that has already settled is left unchanged,
 * and a response that contradicts it opens a discrepancy.
 */
export async function applyOutcome(
  context: ServerContext,
  sale: UnsettledSale,
  { outcome, requestedAt, shouldNotify }: ProviderResponse,
): Promise<Sale> {
  if ('cause' in outcome) {
    context.logger.warn(
      { saleId: sale.id, ...outcome },
      'Provider call failed',
    );
  }
  if (outcome.status === 'failed' && outcome.reason === 'account_empty') {
    await reportEmptyAccount(context, sale.amount_minor * sale.quantity);
  }
  const ageMs = getSaleAgeMs(sale, requestedAt);
  const settlement = decideSettlement(sale, outcome, ageMs);
  const currentSale = settlement
    ? await settleSale(context, sale, settlement, shouldNotify)
    : await scheduleNextCheck(context, sale, requestedAt);
  await recordContradiction(context, currentSale, outcome, ageMs);
  return currentSale;
}
