import { v7 as createUuid } from 'uuid';
import { postLedgerEntry } from '../ledger/postLedgerEntry';
import type { WalletTransaction } from '../ledger/walletTransaction';

interface NewDeposit {
  business_id: string;
  amount_minor: number;
  reference: string;
  created_by: string;
}

/** Writes a deposit and its ledger entry. */
export async function postDeposit(
  transaction: WalletTransaction,
  deposit: NewDeposit,
): Promise<{ depositId: string; entryId: string }> {
  const depositId = createUuid();
  await transaction.db
    .insertInto('deposits')
    .values({ ...deposit, id: depositId, created_at: transaction.now })
    .execute();
  const entryId = await postLedgerEntry(transaction, {
    businessId: deposit.business_id,
    txnId: depositId,
    kind: 'deposit',
    amountMinor: deposit.amount_minor,
  });
  return { depositId, entryId };
}
