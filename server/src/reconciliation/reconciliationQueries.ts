import { idSchema, type Page, type PageQuery } from '@ramal/core';
import type { Finding, FindingQuery, Reconciliation } from '@ramal/core/admin';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import { createNotFoundError } from '../network/scope';

const findingKeySchema = z.tuple([z.string(), z.string()]);

function selectReconciliations(db: Database) {
  return db
    .selectFrom('reconciliations as r')
    .innerJoin('users', 'users.id', 'r.created_by')
    .selectAll('r')
    .select('users.display_name as created_by_name');
}

export function getReconciliation(
  db: Database,
  reconciliationId: string,
): Promise<Reconciliation> {
  return selectReconciliations(db)
    .where('r.id', '=', reconciliationId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
}

/** Ids are UUID version 7, which sorts by creation time. */
export async function listReconciliations(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<Reconciliation>> {
  let query = selectReconciliations(db)
    .orderBy('r.id', 'desc')
    .limit(limit + 1);
  const lastId = decodeCursor(cursor, idSchema);
  if (lastId) {
    query = query.where('r.id', '<', lastId);
  }
  return createPage(await query.execute(), limit, row => row.id);
}

export async function listFindings(
  db: Database,
  reconciliationId: string,
  { kind, cursor, limit }: FindingQuery,
): Promise<Page<Finding>> {
  const { id } = await getReconciliation(db, reconciliationId);
  let query = db
    .selectFrom('reconciliation_findings as f')
    .leftJoin('sales', 'sales.id', 'f.sale_id')
    .leftJoin('businesses', 'businesses.id', 'sales.business_id')
    .leftJoin('discrepancies', 'discrepancies.sale_id', 'f.sale_id')
    .selectAll('f')
    .select([
      'businesses.name as business_name',
      'discrepancies.id as discrepancy_id',
      'discrepancies.resolved_at as discrepancy_resolved_at',
    ])
    .where('f.reconciliation_id', '=', id)
    .orderBy('f.kind')
    .orderBy('f.reference')
    .limit(limit + 1);
  if (kind) {
    query = query.where('f.kind', '=', kind);
  }
  const lastKey = decodeCursor(cursor, findingKeySchema);
  if (lastKey) {
    query = query.where(
      sql<boolean>`(f.kind, f.reference) > (${sql.join(lastKey)})`,
    );
  }
  const rows = await query.execute();
  return createPage(rows, limit, row => [row.kind, row.reference]);
}
