import { sql } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { appendEvent } from '../ledger/events';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { MAX_BUSINESS_EVENTS } from '../sync/limits';

/** Returns the ids of the notifications that were unread. */
async function updateReadState(
  db: Database,
  userId: string,
  notificationId?: string,
): Promise<string[]> {
  const isSelected = notificationId ? sql`id = ${notificationId}` : sql`true`;
  // FOR KEY SHARE skips a notice that a concurrent transaction deletes.
  const { rows } = await sql<{ id: string }>`
    WITH personal AS (
      UPDATE notifications SET read = true
      WHERE user_id = ${userId} AND NOT read AND ${isSelected}
      RETURNING id
    ), notices AS (
      INSERT INTO notice_reads (notification_id, user_id)
      SELECT id, ${userId} FROM notifications WHERE user_id IS NULL AND ${isSelected}
      FOR KEY SHARE SKIP LOCKED
      ON CONFLICT DO NOTHING
      RETURNING notification_id AS id
    )
    SELECT id FROM personal UNION ALL SELECT id FROM notices`.execute(db);
  return rows.map(row => row.id);
}

/** Marks every notification as read unless `notificationId` is given, and notifies the user's other devices. */
export async function markNotificationsRead(
  context: ServerContext,
  user: SessionUser,
  notificationId?: string,
): Promise<void> {
  if (user.role === 'admin') {
    await updateReadState(context.db, user.id, notificationId);
    return;
  }
  await runWalletTransaction(context, [user.business_id], async transaction => {
    const ids = await updateReadState(transaction.db, user.id, notificationId);
    // One event over the limit already gives every device a snapshot.
    for (const id of ids.slice(0, MAX_BUSINESS_EVENTS + 1)) {
      await appendEvent(transaction, user.business_id, 'notification', id);
    }
  });
}
