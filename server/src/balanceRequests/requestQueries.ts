import {
  type BalanceRequest,
  type BalanceRequestPage,
  type BalanceRequestQuery,
} from '@ramal/core';
import { sql, type SqlBool } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import { getTimeSortKey, matchOlderThanCursor } from '../database/timeFilters';
import { createNotFoundError } from '../network/scope';

/** Selects the API's balance request record. Callers filter on `balance_requests`. */
export function selectBalanceRequests(db: Database) {
  return db
    .selectFrom('balance_requests')
    .selectAll('balance_requests')
    .select([
      sql<string>`(SELECT name FROM businesses WHERE id = balance_requests.business_id)`.as(
        'business_name',
      ),
      sql<string>`(SELECT name FROM businesses WHERE id = balance_requests.distributor_id)`.as(
        'distributor_name',
      ),
      sql<number | null>`(
        SELECT balance_minor FROM wallets
        WHERE business_id = balance_requests.business_id AND balance_requests.status = 'open'
      )`.as('business_balance_minor'),
    ]);
}

/** Does not check scope. */
export function getBalanceRequest(
  db: Database,
  id: string,
): Promise<BalanceRequest> {
  return selectBalanceRequests(db)
    .where('balance_requests.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** An admin receives every request and sends none. */
function buildDirectionFilter(user: SessionUser, query: BalanceRequestQuery) {
  const defaultDirection = user.role === 'seller' ? 'outgoing' : 'incoming';
  const isIncoming = (query.direction ?? defaultDirection) === 'incoming';
  if (user.role === 'admin') {
    return sql.lit(isIncoming);
  }
  const column = sql.ref(isIncoming ? 'distributor_id' : 'business_id');
  return sql<SqlBool>`${column} = ${user.business_id}`;
}

export async function listBalanceRequests(
  db: Database,
  user: SessionUser,
  query: BalanceRequestQuery,
): Promise<BalanceRequestPage> {
  const directionFilter = buildDirectionFilter(user, query);

  let pageQuery = selectBalanceRequests(db)
    .where(directionFilter)
    .where(matchOlderThanCursor('balance_requests', query.cursor))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);
  if (query.status) {
    const operator = query.status === 'open' ? '=' : '<>';
    pageQuery = pageQuery.where('status', operator, 'open');
  }

  const totalsQuery = db
    .selectFrom('balance_requests')
    .select([
      sql<number>`count(*)`.as('request_count'),
      sql<number>`coalesce(sum(amount_minor), 0)`.as('amount_minor'),
    ])
    .where(directionFilter)
    .where('status', '=', 'open');

  const [rows, openTotals] = await Promise.all([
    pageQuery.execute(),
    totalsQuery.executeTakeFirstOrThrow(),
  ]);
  return {
    ...createPage(rows, query.limit, getTimeSortKey),
    open_totals: openTotals,
  };
}
