import type { LedgerEntryKind } from '@ramal/core';
import { sql } from 'kysely';
import { v7 as createUuid } from 'uuid';
import {
  getLockedWallet,
  type LockedWallet,
  type WalletTransaction,
} from './walletTransaction';

interface NewLedgerEntry {
  businessId: string;
  /** The id of the record that causes the entry. */
  txnId: string;
  kind: Exclude<LedgerEntryKind, 'sale'>;
  /** Negative for a debit. The caller has checked the funds. */
  amountMinor: number;
}

/** Changes a balance, with its ledger entry and event. Returns the entry's id. */
export async function postLedgerEntry(
  transaction: WalletTransaction,
  { businessId, txnId, kind, amountMinor }: NewLedgerEntry,
): Promise<string> {
  const wallet = getLockedWallet(transaction, businessId);
  const entryId = createUuid();
  const posting = sql<LockedWallet>`post_ledger_entry(
    ${wallet.id}, ${wallet.version}, ${entryId}, ${txnId},
    ${kind}, ${amountMinor}, ${transaction.now})`;
  const updatedWallet = await transaction.db
    .selectFrom(posting.as('wallet'))
    .select(['id', 'business_id', 'balance_minor', 'version'])
    .executeTakeFirstOrThrow();
  transaction.wallets.set(businessId, updatedWallet);
  return entryId;
}
