import type { AuditAction } from '@ramal/core/admin';
import { v7 as createUuid } from 'uuid';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

interface AuditEntry {
  id?: string;
  /** Null for a server command or a background job. */
  actorUserId: string | null;
  action: AuditAction;
  businessId?: string | null;
  subjectId?: string;
  /** Amounts, ids and field names only; never personal data. */
  details?: Tables['audit_log']['details'];
}

/** Pass the transaction of the audited change, so that both commit or neither does. */
export async function recordAuditEntry(
  { db, now }: { db: Database; now: Date },
  entry: AuditEntry,
): Promise<void> {
  await db
    .insertInto('audit_log')
    .values({
      id: entry.id ?? createUuid(),
      actor_user_id: entry.actorUserId,
      action: entry.action,
      business_id: entry.businessId,
      subject_id: entry.subjectId,
      details: entry.details ?? {},
      created_at: now,
    })
    .execute();
}
