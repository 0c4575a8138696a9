/** The alerts that are read from current records. Each query reads a partial index or a small table. */
import { OVERDUE_SALE_MINUTES, type Alert } from '@ramal/core/admin';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { getErasureDueTime } from '../accounts/deletion';
import type { ServerContext } from '../context';

const ROW_COUNT = sql<number>`count(*)`;
/** Makes an aggregate over no rows return no row. */
const HAS_ROWS = sql<boolean>`count(*) > 0`;

async function findOverdueSales({
  db,
  clock,
}: ServerContext): Promise<Alert[]> {
  const cutoff = subMinutes(clock.now(), OVERDUE_SALE_MINUTES).toISOString();
  const rows = await db
    .selectFrom('sales')
    .select([ROW_COUNT.as('count'), sql<string>`min(created_at)`.as('since')])
    .where('settled_at', 'is', null)
    .where('created_at', '<', cutoff)
    .having(HAS_ROWS)
    .execute();
  return rows.map(row => ({ type: 'overdue_sales', ...row }));
}

async function findOpenDiscrepancies({ db }: ServerContext): Promise<Alert[]> {
  const rows = await db
    .selectFrom('discrepancies')
    .select([
      ROW_COUNT.as('count'),
      sql<number>`sum(amount_minor)`.as('amount_minor'),
    ])
    .where('resolved_at', 'is', null)
    .having(HAS_ROWS)
    .execute();
  return rows.map(row => ({ type: 'open_discrepancies', ...row }));
}

async function findDebtsOverLimit({ db }: ServerContext): Promise<Alert[]> {
  const rows = await db
    .selectFrom('wallets')
    .innerJoin('businesses', 'businesses.id', 'wallets.business_id')
    .select([
      ROW_COUNT.as('count'),
      sql<number>`-sum(balance_minor)`.as('amount_minor'),
    ])
    .where('status', '<>', 'removed')
    .where(sql<boolean>`balance_minor + credit_limit_minor < 0`)
    .having(HAS_ROWS)
    .execute();
  return rows.map(row => ({ type: 'debts_over_limit', ...row }));
}

async function findUnavailableOperators({
  db,
}: ServerContext): Promise<Alert[]> {
  const rows = await db
    .selectFrom('products')
    .select([
      'operator_name',
      'category_id',
      sql<string>`max(updated_at)`.as('since'),
    ])
    .where('retired_at', 'is', null)
    .groupBy(['operator_name', 'category_id'])
    .having(sql<boolean>`NOT bool_or(available)`)
    .orderBy('operator_name')
    .execute();
  return rows.map(row => ({ type: 'operator_unavailable', ...row }));
}

async function findDeletionRequests({ db }: ServerContext): Promise<Alert[]> {
  const rows = await db
    .selectFrom('users')
    .select([
      ROW_COUNT.as('count'),
      sql<string>`min(deletion_requested_at)`.as('requested_at'),
    ])
    .where('deletion_requested_at', 'is not', null)
    .where('status', '<>', 'erased')
    .having(HAS_ROWS)
    .execute();
  return rows.map(({ count, requested_at }) => ({
    type: 'deletion_requests',
    count,
    next_due_at: getErasureDueTime(requested_at).toISOString(),
  }));
}

async function findEmptyCatalog({ db }: ServerContext): Promise<Alert[]> {
  const product = await db
    .selectFrom('products')
    .select('id')
    .where('retired_at', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return product ? [] : [{ type: 'no_products' }];
}

async function findEmptyNetwork({ db }: ServerContext): Promise<Alert[]> {
  const business = await db
    .selectFrom('businesses')
    .select('id')
    .where('status', '<>', 'removed')
    .limit(1)
    .executeTakeFirst();
  return business ? [] : [{ type: 'no_distributors' }];
}

/** Most urgent first. The queries run in turn, which leaves the pool's connections to sales. */
export async function listRecordAlerts(
  context: ServerContext,
): Promise<Alert[]> {
  return [
    ...(await findOverdueSales(context)),
    ...(await findOpenDiscrepancies(context)),
    ...(await findDebtsOverLimit(context)),
    ...(await findDeletionRequests(context)),
    ...(await findUnavailableOperators(context)),
    ...(await findEmptyCatalog(context)),
    ...(await findEmptyNetwork(context)),
  ];
}
