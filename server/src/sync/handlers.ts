import type { SyncBatch, SyncEvent, syncRoutes } from '@ramal/core';
import type { Database } from '../database/connection';
import type { Handlers } from '../http/handlers';
import {
  getUnreadCount,
  loadNotifications,
} from '../notifications/notificationQueries';
import { loadBusinessBatches } from './businessBatches';
import { loadCatalogBatch } from './catalogBatch';

function mergeBatches(first: SyncBatch, second: SyncBatch): SyncBatch {
  const snapshots = [...(first.snapshots ?? []), ...(second.snapshots ?? [])];
  return {
    cursor: { ...first.cursor, ...second.cursor },
    events: [...first.events, ...second.events],
    wallet: second.wallet ?? first.wallet,
    account: second.account ?? first.account,
    unread: second.unread ?? first.unread,
    snapshots: snapshots.length > 0 ? snapshots : undefined,
    is_rollback: second.is_rollback ?? first.is_rollback,
  };
}

/** Replaces a catalog batch's notices with one user's copies, and adds that user's unread count. */
async function personalizeNotices(
  db: Database,
  userId: string,
  batch: SyncBatch,
): Promise<SyncBatch> {
  const pairs = batch.events
    .filter(event => event.type === 'notification')
    .map(event => ({ userId, notificationId: event.record.id }));
  if (pairs.length === 0) {
    return batch;
  }
  const notices = await loadNotifications(db, pairs);
  return {
    ...batch,
    events: [
      ...batch.events.filter(event => event.type !== 'notification'),
      ...notices.map((record): SyncEvent => ({ type: 'notification', record })),
    ],
    unread: await getUnreadCount(db, userId),
  };
}

export const syncHandlers: Handlers<typeof syncRoutes> = {
  async getChanges({ context, user, query: cursor }) {
    const { db } = context;
    const catalogBatch = await personalizeNotices(
      db,
      user.id,
      await loadCatalogBatch(db, cursor.catalog_version),
    );
    const results = await loadBusinessBatches(context, [{ user, cursor }]);
    return results
      .map(result => result.batch)
      .reduce(mergeBatches, catalogBatch);
  },
};
