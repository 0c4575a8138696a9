import type { Page } from '@ramal/core';
import type { AuditLogEntry, AuditQuery } from '@ramal/core/admin';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createPage } from '../database/pagination';
import {
  getTimeSortKey,
  matchCreationDays,
  matchOlderThanCursor,
} from '../database/timeFilters';

/** Ids are unique across tables, so at most one of these finds the subject. */
const SUBJECT_NAME = sql<string | null>`coalesce(
  (SELECT reference FROM deposits WHERE id = audit_log.subject_id),
  (SELECT reference FROM sales WHERE id = audit_log.subject_id),
  (SELECT reference FROM sales JOIN discrepancies d ON d.sale_id = sales.id
    WHERE d.id = audit_log.subject_id),
  (SELECT file_name FROM reconciliations WHERE id = audit_log.subject_id),
  (SELECT operator_name || ' ' || name FROM products WHERE id = audit_log.subject_id),
  (SELECT display_name FROM users WHERE id = audit_log.subject_id),
  (SELECT name FROM businesses WHERE id = audit_log.subject_id)
)`;

export async function listAuditEntries(
  { db, network }: ServerContext,
  query: AuditQuery,
): Promise<Page<AuditLogEntry>> {
  const rows = await db
    .selectFrom('audit_log')
    .leftJoin('users as actor', 'actor.id', 'audit_log.actor_user_id')
    .leftJoin('businesses', 'businesses.id', 'audit_log.business_id')
    .selectAll('audit_log')
    .select([
      'actor.display_name as actor_name',
      'actor.role as actor_role',
      'businesses.name as business_name',
      SUBJECT_NAME.as('subject_name'),
    ])
    // `and` skips the keys whose value is undefined.
    .where(expression =>
      expression.and({
        'audit_log.action': query.action,
        'audit_log.actor_user_id': query.actor_user_id,
        'audit_log.business_id': query.business_id,
      }),
    )
    .where(matchCreationDays('audit_log', query, network.time_zone))
    .where(matchOlderThanCursor('audit_log', query.cursor))
    .orderBy('audit_log.created_at', 'desc')
    .orderBy('audit_log.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, getTimeSortKey);
}
