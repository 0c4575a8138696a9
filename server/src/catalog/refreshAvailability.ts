import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { runCatalogTransaction } from './catalogTransaction';

/** Copies the provider's availability list to the catalog. An unlisted product keeps its state. */
export async function refreshAvailability(
  context: ServerContext,
): Promise<void> {
  const products = await context.db
    .selectFrom('products')
    .select(['id', 'provider_code', 'provider_available', 'version'])
    .execute();
  const entries = await context.provider.listAvailability();
  const availabilityByCode = new Map(
    entries.map(entry => [entry.providerCode, entry.available]),
  );
  const changedProducts = products.filter(
    product =>
      availabilityByCode.get(product.provider_code) ===
      !product.provider_available,
  );
  if (changedProducts.length === 0) {
    return;
  }

  // The version check skips products that another server updated from a newer list.
  await runCatalogTransaction(context, ({ db, changeColumns }) =>
    sql`
      UPDATE products SET provider_available = NOT provider_available,
        version = ${changeColumns.version}, updated_at = ${changeColumns.updated_at}
      FROM unnest(
        ${changedProducts.map(product => product.id)}::uuid[],
        ${changedProducts.map(product => product.version)}::bigint[]
      ) AS changed (id, version)
      WHERE products.id = changed.id AND products.version = changed.version`.execute(
      db,
    ),
  );
}
