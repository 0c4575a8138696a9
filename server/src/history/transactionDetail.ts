import {
  buildTimeline,
  type Transaction,
  type TransactionDetail,
} from '@ramal/core';
import { sql } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import type { Database } from '../database/connection';
import { assertCanViewBusiness, createNotFoundError } from '../network/scope';
import { loadTransactions } from './loadTransactions';
import { matchWallet } from './filterConditions';

function getRecordId(transaction: Transaction): string {
  return transaction.type === 'sale' ? transaction.id : transaction.txn_id;
}

/** Reads one wallet only: the other side of a transfer would disclose that business's balance. */
function listLedgerEntries(db: Database, transaction: Transaction) {
  const recordId = getRecordId(transaction);
  return db
    .selectFrom('ledger_entries')
    .select(['id', 'kind', 'amount_minor', 'balance_after_minor', 'created_at'])
    .where(
      sql<boolean>`(id = ${recordId} OR (txn_id = ${recordId} AND kind <> 'sale'))`,
    )
    .where(matchWallet(transaction.business_id))
    .orderBy('wallet_version')
    .execute();
}

function getNames(db: Database, transaction: Transaction) {
  const recordId = getRecordId(transaction);
  const authorId =
    transaction.type === 'sale'
      ? transaction.user_id
      : sql`(SELECT created_by FROM transfers WHERE id = ${recordId}
          UNION ALL SELECT created_by FROM deposits WHERE id = ${recordId}
            AND ${transaction.kind === 'deposit'}
          UNION ALL SELECT reversed_by FROM deposits WHERE id = ${recordId}
            AND ${transaction.kind === 'deposit_reversal'}
          UNION ALL SELECT created_by FROM adjustments WHERE id = ${recordId})`;
  return db
    .selectFrom('businesses')
    .select([
      'name as business_name',
      sql<
        string | null
      >`(SELECT display_name FROM users WHERE id = ${authorId})`.as(
        'created_by_name',
      ),
    ])
    .where('id', '=', transaction.business_id)
    .executeTakeFirstOrThrow();
}

export async function getTransactionDetail(
  db: Database,
  user: SessionUser,
  transactionId: string,
): Promise<TransactionDetail> {
  const [transaction] = await loadTransactions(db, [transactionId]);
  if (!transaction) {
    throw createNotFoundError();
  }
  await assertCanViewBusiness(db, user, transaction.business_id);
  const [names, entries] = await Promise.all([
    getNames(db, transaction),
    listLedgerEntries(db, transaction),
  ]);
  return {
    ...transaction,
    ...names,
    ledger_entries: entries,
    timeline: buildTimeline(transaction, entries),
  };
}
