import type { Deposit } from '@ramal/core/admin';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../network/scope';

/** Selects the API's deposit record. Callers filter on `deposits` and `businesses`. */
export function selectDeposits(db: Database) {
  return db
    .selectFrom('deposits')
    .innerJoin('businesses', 'businesses.id', 'deposits.business_id')
    .innerJoin('users', 'users.id', 'deposits.created_by')
    .innerJoin('ledger_entries', join =>
      join
        .onRef('ledger_entries.txn_id', '=', 'deposits.id')
        .on('ledger_entries.kind', '=', 'deposit'),
    )
    .selectAll('deposits')
    .select([
      'businesses.name as business_name',
      'users.display_name as created_by_name',
      'ledger_entries.balance_after_minor',
    ]);
}

export function getDeposit(db: Database, id: string): Promise<Deposit> {
  return selectDeposits(db)
    .where('deposits.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}
