import { normalizeSearchText, type Page } from '@ramal/core';
import type { AdminProduct, ProductQuery } from '@ramal/core/admin';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import { ADMIN_PRODUCT_COLUMNS } from './productRows';

/** An operator's open-amount products come before its fixed values. */
const SORT_KEY = sql`operator_name, coalesce(face_value_minor, 0), provider_code`;
const sortKeySchema = z.tuple([z.string(), z.int(), z.string()]);

/** Includes retired products. */
export function selectSortedProducts(db: Database) {
  return db
    .selectFrom('products')
    .select(ADMIN_PRODUCT_COLUMNS)
    .orderBy(SORT_KEY);
}

export async function listProducts(
  db: Database,
  { q = '', category_id, status, cursor, limit }: ProductQuery,
): Promise<Page<AdminProduct>> {
  let query = selectSortedProducts(db)
    .where('retired_at', status === 'retired' ? 'is not' : 'is', null)
    .limit(limit + 1);
  if (status) {
    query = query.where('available', '=', status === 'available');
  }
  if (category_id) {
    query = query.where('category_id', '=', category_id);
  }
  for (const word of normalizeSearchText(q).split(' ')) {
    query = query.where(sql`strpos(search_text, ${word})`, '>', 0);
  }
  const lastKey = decodeCursor(cursor, sortKeySchema);
  if (lastKey) {
    query = query.where(sql<boolean>`(${SORT_KEY}) > (${sql.join(lastKey)})`);
  }
  return createPage(await query.execute(), limit, product => [
    product.operator_name,
    product.face_value_minor ?? 0,
    product.provider_code,
  ]);
}
