/** An operator has an outage in a category when none of its products there is available. */
import type { CategoryId } from '@ramal/core';
import { sql } from 'kysely';
import type { CatalogTransaction } from '../catalog/catalogTransaction';
import type { Database } from '../database/connection';

interface OperatorState {
  category_id: CategoryId;
  operator_name: string;
  available: boolean;
}

type OperatorStates = Map<string, OperatorState>;

export async function loadOperatorStates(
  db: Database,
): Promise<OperatorStates> {
  const rows = await db
    .selectFrom('products')
    .select([
      'category_id',
      'operator_name',
      sql<boolean>`bool_or(available)`.as('available'),
    ])
    .where('retired_at', 'is', null)
    .groupBy(['category_id', 'operator_name'])
    .execute();
  return new Map(
    rows.map(row => [`${row.category_id}:${row.operator_name}`, row]),
  );
}

/** Only the latest notice is kept, so a flapping operator cannot fill anyone's list. */
async function replaceNotice(
  { db, now, changeColumns }: CatalogTransaction,
  { available, ...payload }: OperatorState,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('user_id', 'is', null)
    .where('payload', '=', payload)
    .execute();
  await db
    .insertInto('notifications')
    .values({
      type: available ? 'operator_available' : 'operator_unavailable',
      payload,
      catalog_version: changeColumns.version,
      created_at: now,
    })
    .execute();
}

/** Writes one network-wide notice for each outage that `transaction` started or ended. */
export async function recordOutageNotices(
  transaction: CatalogTransaction,
  previousStates: OperatorStates,
): Promise<void> {
  for (const [key, state] of await loadOperatorStates(transaction.db)) {
    const previousState = previousStates.get(key);
    if (previousState && previousState.available !== state.available) {
      await replaceNotice(transaction, state);
    }
  }
}
