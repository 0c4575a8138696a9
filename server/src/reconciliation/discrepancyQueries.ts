import type { Page } from '@ramal/core';
import type { Discrepancy, DiscrepancyQuery } from '@ramal/core/admin';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import { getTimeSortKey, matchOlderThanCursor } from '../database/timeFilters';
import { createNotFoundError } from '../network/scope';

export function selectDiscrepancies(db: Database) {
  return db
    .selectFrom('discrepancies as d')
    .innerJoin('sales', 'sales.id', 'd.sale_id')
    .innerJoin('businesses', 'businesses.id', 'd.business_id')
    .leftJoin('users', 'users.id', 'd.resolved_by')
    .selectAll('d')
    .select([
      'sales.reference',
      'sales.input_type',
      'businesses.name as business_name',
      'users.display_name as resolved_by_name',
    ]);
}

export function getDiscrepancy(
  db: Database,
  discrepancyId: string,
): Promise<Discrepancy> {
  return selectDiscrepancies(db)
    .where('d.id', '=', discrepancyId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
}

export async function listDiscrepancies(
  db: Database,
  { status, sale_id, cursor, limit }: DiscrepancyQuery,
): Promise<Page<Discrepancy>> {
  let query = selectDiscrepancies(db)
    .where(matchOlderThanCursor('d', cursor))
    .orderBy('d.created_at', 'desc')
    .orderBy('d.id', 'desc')
    .limit(limit + 1);
  if (status) {
    query = query.where(
      'd.resolved_at',
      status === 'open' ? 'is' : 'is not',
      null,
    );
  }
  if (sale_id) {
    query = query.where('d.sale_id', '=', sale_id);
  }
  return createPage(await query.execute(), limit, getTimeSortKey);
}
