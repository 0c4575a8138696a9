import type { Tables } from '../database/tables';
import { notifyBusiness } from './events';
import { postLedgerEntry } from './postLedgerEntry';
import type { WalletTransaction } from './walletTransaction';

/** Records an adjustment with its ledger entry, notifies the business and returns the record. */
export async function postAdjustment(
  transaction: WalletTransaction,
  fields: Omit<Tables['adjustments'], 'created_at'>,
) {
  const { id, business_id, amount_minor } = fields;
  const adjustment = await transaction.db
    .insertInto('adjustments')
    .values({ ...fields, created_at: transaction.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const entryId = await postLedgerEntry(transaction, {
    businessId: business_id,
    txnId: id,
    kind: 'adjustment',
    amountMinor: amount_minor,
  });
  await notifyBusiness(transaction, business_id, {
    type: 'balance_adjusted',
    payload: { transaction_id: entryId, amount_minor },
  });
  return adjustment;
}
