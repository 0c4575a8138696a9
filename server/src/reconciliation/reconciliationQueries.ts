import { idSchema, type Page, type PageQuery } from '@ramal/core';
import type { Finding, FindingQuery, Reconciliation } from '@ramal/core/admin';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import type { Tables } from '../database/tables';
import { createNotFoundError } from '../network/scope';

export type FindingRow = Omit<
  Tables['reconciliation_findings'],
  'reconciliation_id'
>;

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

/** Adds each finding's business and discrepancy to the rows of the subquery `findings`. */
export function selectFindings(db: Database, findings: RawBuilder<FindingRow>) {
  return db
    .selectFrom(findings.as('f'))
    .leftJoin('sales', 'sales.id', 'f.sale_id')
    .leftJoin('businesses', 'businesses.id', 'sales.business_id')
    .leftJoin('discrepancies', join =>
      join
        .onRef('discrepancies.sale_id', '=', 'f.sale_id')
        .onRef(
          'discrepancies.provider_value_minor',
          'is not distinct from',
          'f.provider_value_minor',
        ),
    )
    .selectAll('f')
    .select([
      'businesses.name as business_name',
      'discrepancies.id as discrepancy_id',
      'discrepancies.resolved_at as discrepancy_resolved_at',
    ])
    .orderBy('f.kind')
    .orderBy('f.reference');
}

export async function listFindings(
  db: Database,
  reconciliationId: string,
  { kind, cursor, limit }: FindingQuery,
): Promise<Page<Finding>> {
  const { id } = await getReconciliation(db, reconciliationId);
  const findings = sql<FindingRow>`(
    SELECT * FROM reconciliation_findings WHERE reconciliation_id = ${id})`;
  let query = selectFindings(db, findings).limit(limit + 1);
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
