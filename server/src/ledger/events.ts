import type { NotificationContent } from '@ramal/core';
import { sql } from 'kysely';
import type { EventType } from '../database/tables/ledger';
import { getLockedWallet, type WalletTransaction } from './walletTransaction';

/** Notifies a business's phones that a record changed. Ledger entries append their own event. */
export async function appendEvent(
  transaction: WalletTransaction,
  businessId: string,
  type: EventType,
  recordId: string,
): Promise<void> {
  const wallet = getLockedWallet(transaction, businessId);
  await sql`SELECT append_event(
    ${wallet.business_id}, ${type}, ${recordId}, ${transaction.now})`.execute(
    transaction.db,
  );
}

/** `relatedBusinessId` is required when the payload names or quotes another business. */
export async function notifyBusiness(
  transaction: WalletTransaction,
  businessId: string,
  { type, payload }: NotificationContent,
  relatedBusinessId: string | null = null,
): Promise<void> {
  const wallet = getLockedWallet(transaction, businessId);
  await sql`SELECT notify_business(
    ${wallet.business_id}, ${type}, ${JSON.stringify(payload)},
    ${relatedBusinessId}, ${transaction.now})`.execute(transaction.db);
}
