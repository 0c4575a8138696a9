import type { LedgerEntryKind, Movement, Transaction } from '@ramal/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { SALE_COLUMNS, toSale } from '../sales/saleRows';

export const MOVEMENT_TYPES: Record<
  Exclude<LedgerEntryKind, 'sale'>,
  Movement['type']
> = {
  sale_refund: 'refund',
  transfer_in: 'transfer',
  transfer_out: 'transfer',
  deposit: 'deposit',
  deposit_reversal: 'deposit',
  commission: 'commission',
  adjustment: 'adjustment',
};

async function loadMovements(
  db: Database,
  entryIds: string[],
): Promise<Movement[]> {
  const { rows } = await sql<Omit<Movement, 'type' | 'status'>>`
    SELECT e.id, e.txn_id, w.business_id, e.kind, e.amount_minor, e.balance_after_minor,
      e.wallet_version, e.created_at, t.is_reclaim, s.operator_name, s.category_id,
      s.input_type, s.target,
      coalesce(s.reference, d.reference COLLATE "C") AS reference,
      coalesce(t.note, a.note, CASE e.kind WHEN 'deposit_reversal' THEN d.reversal_note END) AS note,
      (SELECT name FROM businesses WHERE id =
        CASE e.kind WHEN 'transfer_in' THEN t.from_business_id ELSE t.to_business_id END
      ) AS counterparty_name
    FROM ledger_entries e
    JOIN wallets w ON w.id = e.wallet_id
    LEFT JOIN sales s ON s.id = e.txn_id
    LEFT JOIN transfers t ON t.id = e.txn_id
    LEFT JOIN deposits d ON d.id = e.txn_id
    LEFT JOIN adjustments a ON a.id = e.txn_id
    WHERE e.id = ANY(${entryIds}) AND e.kind <> 'sale'`.execute(db);
  return rows.map(row => ({
    ...row,
    type: MOVEMENT_TYPES[row.kind],
    status: 'succeeded',
  }));
}

/** Returns the transactions of the ledger entries that exist, in the order given. Does not check scope. */
export async function loadTransactions(
  db: Database,
  entryIds: string[],
): Promise<Transaction[]> {
  const saleRows = await db
    .selectFrom('sales')
    .select(SALE_COLUMNS)
    .where('id', '=', sql<string>`ANY(${entryIds})`)
    .execute();
  const transactionsById = new Map<string, Transaction>(
    saleRows.map(row => [row.id, toSale(row)]),
  );

  const movementIds = entryIds.filter(id => !transactionsById.has(id));
  if (movementIds.length > 0) {
    for (const movement of await loadMovements(db, movementIds)) {
      transactionsById.set(movement.id, movement);
    }
  }
  return entryIds.flatMap(id => transactionsById.get(id) ?? []);
}
