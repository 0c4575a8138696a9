import { ApiError } from '@ramal/core';
import type {
  AdminProduct,
  CatalogPreview,
  ImportCounts,
  ProductChange,
} from '@ramal/core/admin';
import { sql } from 'kysely';
import { v7 as createUuid } from 'uuid';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { readCatalogFile } from './catalogFile';
import {
  runCatalogTransaction,
  type CatalogTransaction,
} from './catalogTransaction';
import { selectSortedProducts } from './listProducts';
import { planImport } from './planImport';
import { toProductColumns } from './productRows';

export async function previewCatalogImport(
  { db, network }: ServerContext,
  file: Buffer,
): Promise<CatalogPreview> {
  const catalogFile = await readCatalogFile(file, network);
  return planImport(catalogFile, await selectSortedProducts(db).execute());
}

/** Sends the rows as one JSON parameter, since a statement takes at most 65,535. */
async function upsertProducts(
  transaction: CatalogTransaction,
  changes: ProductChange[],
  products: AdminProduct[],
): Promise<void> {
  const retirementTimes = new Map(
    products.map(product => [product.provider_code, product.retired_at]),
  );
  const rows = changes.map(({ fields }) => {
    const retiredAt = retirementTimes.get(fields.provider_code) ?? null;
    return {
      id: createUuid(),
      ...toProductColumns(transaction, fields, retiredAt),
    };
  });
  if (!rows[0]) {
    return;
  }
  const names = Object.keys(rows[0]).filter(name => name !== 'id');
  const columns = sql.join(names.map(name => sql.ref(name)));
  const newValues = sql.join(names.map(name => sql.ref(`excluded.${name}`)));
  await sql`
    INSERT INTO products (id, ${columns})
    SELECT id, ${columns} FROM json_populate_recordset(NULL::products, ${JSON.stringify(rows)})
    ON CONFLICT (provider_code) DO UPDATE SET (${columns}) = (${newValues})`.execute(
    transaction.db,
  );
}

/** Plans the import again under the catalog lock, and applies it only if it is what was previewed. */
export async function importCatalog(
  context: ServerContext,
  actorUserId: string,
  file: Buffer,
  fingerprint: string,
): Promise<ImportCounts> {
  const catalogFile = await readCatalogFile(file, context.network);
  return runCatalogTransaction(context, async transaction => {
    const products = await selectSortedProducts(transaction.db).execute();
    const { plan } = await planImport(catalogFile, products);
    if (plan?.fingerprint !== fingerprint) {
      throw new ApiError(
        'preview_outdated',
        'fingerprint does not match the changes that the file makes now',
      );
    }
    await upsertProducts(transaction, plan.changes, products);
    const { added_count, changed_count } = plan.counts;
    await recordAuditEntry(transaction, {
      actorUserId,
      action: 'catalog_imported',
      details: { added_count, changed_count },
    });
    return plan.counts;
  });
}
