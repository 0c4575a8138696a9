import type { Operator, SwitchOperatorBody } from '@ramal/core/admin';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../network/scope';
import { runCatalogTransaction } from './catalogTransaction';

function selectOperators(db: Database) {
  const count = db.fn.countAll<number>();
  return db
    .selectFrom('products')
    .select([
      'operator_name',
      count.as('product_count'),
      count.filterWhere('available', '=', true).as('available_count'),
      count
        .filterWhere('availability_override', '=', false)
        .as('switched_off_count'),
    ])
    .where('retired_at', 'is', null)
    .groupBy('operator_name');
}

export function listOperators(db: Database): Promise<Operator[]> {
  return selectOperators(db).orderBy('operator_name').execute();
}

export function switchOperator(
  context: ServerContext,
  actorUserId: string,
  { operator_name, available }: SwitchOperatorBody,
): Promise<Operator> {
  return runCatalogTransaction(context, async transaction => {
    await transaction.db
      .updateTable('products')
      .set({ availability_override: available, ...transaction.changeColumns })
      .where('operator_name', '=', operator_name)
      .where('retired_at', 'is', null)
      .where('availability_override', 'is distinct from', available)
      .execute();
    await recordAuditEntry(transaction, {
      actorUserId,
      action: 'operator_switched',
      details: { operator_name, available },
    });
    return selectOperators(transaction.db)
      .where('operator_name', '=', operator_name)
      .executeTakeFirstOrThrow(() => createNotFoundError());
  });
}
