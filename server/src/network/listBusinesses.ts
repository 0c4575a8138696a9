import { idSchema, type BusinessPage, type BusinessQuery } from '@ramal/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import { buildBusinessFilter } from './businessFilters';
import { selectBusinesses } from './businessQueries';

export function selectBusinessTotals(
  db: Database,
  filter: Expression<SqlBool>,
) {
  return db
    .selectFrom('businesses')
    .innerJoin('wallets', 'wallets.business_id', 'businesses.id')
    .where(filter)
    .select([
      sql<number>`count(*)`.as('business_count'),
      sql<number>`coalesce(sum(wallets.balance_minor), 0)`.as('balance_minor'),
    ]);
}

export async function listBusinesses(
  db: Database,
  user: SessionUser,
  query: BusinessQuery,
): Promise<BusinessPage> {
  const filter = buildBusinessFilter(user, query);
  // The cursor holds only an id: the sort key is personal data, and too long for a URL.
  const lastId = decodeCursor(query.cursor, idSchema);
  const lastSortKey = db
    .selectFrom('businesses')
    .select('search_text')
    .where('id', '=', lastId ?? null)
    .$if(user.role !== 'admin', builder =>
      builder.where('parent_business_id', '=', user.business_id),
    );
  const isAfterCursor = sql<SqlBool>`(businesses.search_text, businesses.id) > (${lastSortKey}, ${lastId})`;

  const [rows, totals] = await Promise.all([
    selectBusinesses(db)
      .where(filter)
      .$if(lastId !== undefined, builder => builder.where(isAfterCursor))
      .orderBy('businesses.search_text')
      .orderBy('businesses.id')
      .limit(query.limit + 1)
      .execute(),
    lastId ? null : selectBusinessTotals(db, filter).executeTakeFirstOrThrow(),
  ]);
  return { ...createPage(rows, query.limit, row => row.id), totals };
}
