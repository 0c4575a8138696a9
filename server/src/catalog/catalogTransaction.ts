import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import {
  loadOperatorStates,
  recordOutageNotices,
} from '../notifications/outageNotices';

export interface CatalogTransaction {
  db: Database;
  now: Date;
  /** To be written to every product that the transaction inserts or updates. */
  changeColumns: { version: number; updated_at: Date };
}

/**
 * Runs `callback` in a transaction that takes the next catalog version, and wakes listeners
 * after the commit. The row lock on `network` makes versions follow commit order.
 * An outage that `callback` starts or ends is announced in the same commit.
 */
export async function runCatalogTransaction<Result>(
  context: ServerContext,
  callback: (transaction: CatalogTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await context.db.transaction().execute(async db => {
    const { version } = await db
      .updateTable('network')
      .set(column => ({ catalog_version: column('catalog_version', '+', 1) }))
      .returning('catalog_version as version')
      .executeTakeFirstOrThrow();
    const now = context.clock.now();
    const transaction = {
      db,
      now,
      changeColumns: { version, updated_at: now },
    };
    const operatorStates = await loadOperatorStates(db);
    const callbackResult = await callback(transaction);
    await recordOutageNotices(transaction, operatorStates);
    return callbackResult;
  });
  context.changes.publish('catalog');
  return result;
}
