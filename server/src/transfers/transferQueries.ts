import type { Transfer } from '@ramal/core';
import type { Database } from '../database/connection';

/** Does not check scope. */
export function getTransfer(db: Database, id: string): Promise<Transfer> {
  return db
    .selectFrom('transfers')
    .innerJoin('ledger_entries as debit', 'debit.txn_id', 'transfers.id')
    .innerJoin('ledger_entries as credit', 'credit.txn_id', 'transfers.id')
    .selectAll('transfers')
    .select([
      'debit.balance_after_minor as from_balance_after_minor',
      'credit.balance_after_minor as to_balance_after_minor',
    ])
    .where('transfers.id', '=', id)
    .where('debit.kind', '=', 'transfer_out')
    .where('credit.kind', '=', 'transfer_in')
    .executeTakeFirstOrThrow();
}
