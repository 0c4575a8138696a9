import {
  type Page,
  type PageQuery,
  type UnreadCount,
  type UserNotification,
} from '@ramal/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import { getTimeSortKey, matchOlderThanCursor } from '../database/timeFilters';

// These fragments refer to a notification as `n` and to its recipient as `u`.
const IS_NOTICE_FOR_USER = sql`n.user_id IS NULL AND n.created_at >= u.created_at`;
const IS_NOTICE_READ = sql`EXISTS (
  SELECT FROM notice_reads r WHERE r.notification_id = n.id AND r.user_id = u.id)`;
const NOTIFICATION_COLUMNS = sql`n.id, n.user_id, n.type, n.payload, n.created_at,
  n.read OR ${IS_NOTICE_READ} AS read`;

export async function listNotifications(
  db: Database,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<UserNotification>> {
  const isAfterCursor = matchOlderThanCursor('n', cursor);
  const pageClause = sql`ORDER BY n.created_at DESC, n.id DESC LIMIT ${
    limit + 1
  }`;
  // Two branches instead of OR, so that each is an ordered index range.
  const { rows } = await sql<UserNotification>`
    SELECT ${NOTIFICATION_COLUMNS}
    FROM users u, LATERAL (
      (SELECT * FROM notifications n WHERE n.user_id = ${userId} AND ${isAfterCursor} ${pageClause})
      UNION ALL
      (SELECT * FROM notifications n WHERE ${IS_NOTICE_FOR_USER} AND ${isAfterCursor})
    ) n
    WHERE u.id = ${userId} ${pageClause}`.execute(db);
  return createPage(rows, limit, getTimeSortKey);
}

/** Returns the notification of each pair that exists and that the pair's user receives. */
export async function loadNotifications(
  db: Database,
  pairs: { userId: string; notificationId: string }[],
): Promise<(UserNotification & { recipient_id: string })[]> {
  const { rows } = await sql<UserNotification & { recipient_id: string }>`
    SELECT ${NOTIFICATION_COLUMNS}, u.id AS recipient_id
    FROM unnest(
      ${pairs.map(pair => pair.userId)}::uuid[],
      ${pairs.map(pair => pair.notificationId)}::uuid[]
    ) AS pair (user_id, notification_id)
    JOIN users u ON u.id = pair.user_id
    JOIN notifications n ON n.id = pair.notification_id
    WHERE n.user_id = u.id OR (${IS_NOTICE_FOR_USER})`.execute(db);
  return rows;
}

export async function listUnreadCounts(
  db: Database,
  userIds: string[],
): Promise<(UnreadCount & { user_id: string })[]> {
  // Creating or reading a notification advances one of the two streams, hence the version.
  const { rows } = await sql<UnreadCount & { user_id: string }>`
    WITH notices AS MATERIALIZED (
      SELECT id, user_id, created_at FROM notifications WHERE user_id IS NULL
    )
    SELECT u.id AS user_id,
      (SELECT count(*) FROM notifications n WHERE n.user_id = u.id AND NOT n.read)
        + (SELECT count(*) FROM notices n WHERE ${IS_NOTICE_FOR_USER} AND NOT ${IS_NOTICE_READ})
        AS count,
      coalesce((SELECT event_sequence FROM wallets WHERE business_id = u.business_id), 0)
        + (SELECT catalog_version FROM network) AS version
    FROM users u WHERE u.id = ANY(${userIds})`.execute(db);
  return rows;
}

export async function getUnreadCount(
  db: Database,
  userId: string,
): Promise<UnreadCount> {
  const [unreadCount] = await listUnreadCounts(db, [userId]);
  if (!unreadCount) {
    throw new Error(`User ${userId} does not exist`);
  }
  return unreadCount;
}
