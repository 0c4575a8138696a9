/** Refunds the part of a succeeded sale that the provider did not deliver. */
import { calculateCommission } from '@ramal/core';
import type { Discrepancy } from '@ramal/core/admin';
import { sql } from 'kysely';
import { appendEvent, notifyBusiness } from '../ledger/events';
import { postLedgerEntry } from '../ledger/postLedgerEntry';
import type { WalletTransaction } from '../ledger/walletTransaction';
import { SALE_COLUMNS, type SaleRow } from '../sales/saleRows';

async function addSaleToTotals(
  { db, now }: WalletTransaction,
  saleId: string,
  sign: 1 | -1,
): Promise<void> {
  await sql`SELECT add_sale_to_totals(sales, ${sign}, ${now}) FROM sales WHERE id = ${saleId}`.execute(
    db,
  );
}

async function reduceDelivery(
  { db }: WalletTransaction,
  { sale_id, provider_value_minor, amount_minor }: Discrepancy,
): Promise<SaleRow> {
  const sale = await db
    .selectFrom('sales')
    .leftJoin('businesses', 'businesses.id', 'sales.distributor_id')
    .select(['amount_minor', 'commission_bps', 'commission_minor'])
    .select('businesses.status as distributor_status')
    .where('sales.id', '=', sale_id)
    .executeTakeFirstOrThrow();
  const deliveredMinor = provider_value_minor ?? 0;

  return db
    .updateTable('sales')
    .set(column => ({
      // A unit that was delivered for less than its face value still counts as delivered.
      delivered_quantity: Math.ceil(deliveredMinor / sale.amount_minor),
      status: deliveredMinor > 0 ? 'succeeded' : 'refunded',
      failure_reason: deliveredMinor > 0 ? null : 'reversed',
      refunded_minor: column('refunded_minor', '+', amount_minor),
      // A removed distributor's wallet must stay at zero.
      commission_minor:
        sale.distributor_status === 'removed'
          ? sale.commission_minor
          : calculateCommission(deliveredMinor, sale.commission_bps),
      version: column('version', '+', 1),
    }))
    .where('id', '=', sale_id)
    .returning(SALE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Also corrects the daily totals and takes back the commission on the refunded part. */
export async function refundSale(
  transaction: WalletTransaction,
  discrepancy: Discrepancy,
): Promise<void> {
  const { sale_id, business_id, amount_minor } = discrepancy;
  await addSaleToTotals(transaction, sale_id, -1);
  const sale = await reduceDelivery(transaction, discrepancy);
  await addSaleToTotals(transaction, sale_id, 1);
  await appendEvent(transaction, business_id, 'transaction_status', sale_id);

  const entryId = await postLedgerEntry(transaction, {
    businessId: business_id,
    txnId: sale_id,
    kind: 'sale_refund',
    amountMinor: amount_minor,
  });

  if (sale.status === 'succeeded') {
    await notifyBusiness(transaction, business_id, {
      type: 'balance_adjusted',
      payload: { transaction_id: entryId, amount_minor },
    });
    return;
  }
  await notifyBusiness(transaction, business_id, {
    type: 'sale_refunded',
    payload: {
      transaction_id: sale_id,
      operator_name: sale.operator_name,
      category_id: sale.category_id,
      amount_minor: sale.amount_minor * sale.quantity,
      refunded_minor: amount_minor,
    },
  });
}
