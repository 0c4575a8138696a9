import { productSchema, type Catalog } from '@ramal/core';
import type { Database } from '../database/connection';

const PRODUCT_COLUMNS = productSchema.keyof().options;
const RECENT_ENTRY_COUNT = 200;
const MOST_SOLD_COUNT = 5;

export async function getCatalogVersion(db: Database): Promise<number> {
  const network = await db
    .selectFrom('network')
    .select('catalog_version')
    .executeTakeFirstOrThrow();
  return network.catalog_version;
}

export async function getCatalog(db: Database): Promise<Catalog> {
  // Read first: products newer than this version are harmless, older ones would stay stale.
  const version = await getCatalogVersion(db);
  const categories = await db
    .selectFrom('categories')
    .selectAll()
    .orderBy('sort')
    .execute();
  const products = await db
    .selectFrom('products')
    .select(PRODUCT_COLUMNS)
    .where('retired_at', 'is', null)
    .orderBy('id')
    .execute();
  return { version, categories, products };
}

export async function listMostSoldProductIds(
  db: Database,
  businessId: string,
): Promise<string[]> {
  const walletId = db
    .selectFrom('wallets')
    .select('id')
    .where('business_id', '=', businessId);
  const recentEntryIds = db
    .selectFrom('ledger_entries')
    .select('id')
    .where('wallet_id', '=', walletId)
    .orderBy('wallet_version', 'desc')
    .limit(RECENT_ENTRY_COUNT);
  const rows = await db
    .selectFrom('sales')
    .select('product_id')
    .where('id', 'in', recentEntryIds)
    .where('status', '=', 'succeeded')
    .groupBy('product_id')
    .orderBy(db.fn.countAll(), 'desc')
    .orderBy('product_id')
    .limit(MOST_SOLD_COUNT)
    .execute();
  return rows.map(row => row.product_id);
}
