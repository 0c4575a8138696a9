import {
  productSchema,
  type SyncBatch,
  type SyncEvent,
  type UserNotification,
} from '@ramal/core';
import { getCatalogVersion } from '../catalog/catalogQueries';
import type { Database } from '../database/connection';
import { MAX_PRODUCT_EVENTS } from './limits';

/** Returns null when more than MAX_PRODUCT_EVENTS products changed. */
async function loadProductEvents(
  db: Database,
  afterVersion: number,
): Promise<SyncEvent[] | null> {
  const rows = await db
    .selectFrom('products')
    .select([...productSchema.keyof().options, 'retired_at'])
    .where('version', '>', afterVersion)
    .orderBy('version')
    .limit(MAX_PRODUCT_EVENTS + 1)
    .execute();
  if (rows.length > MAX_PRODUCT_EVENTS) {
    return null;
  }
  return rows.map(({ retired_at, ...record }) => ({
    type: retired_at ? 'product_retired' : 'product_availability',
    record,
  }));
}

/** The notices are reported unread, because every user receives the same batch. */
async function loadNoticeEvents(
  db: Database,
  afterVersion: number,
  lastVersion: number,
): Promise<SyncEvent[]> {
  const notices = await db
    .selectFrom('notifications')
    .select(['id', 'user_id', 'type', 'payload', 'read', 'created_at'])
    .where('user_id', 'is', null)
    .where('catalog_version', '>', afterVersion)
    .where('catalog_version', '<=', lastVersion)
    .orderBy('catalog_version')
    .$castTo<UserNotification>()
    .execute();
  return notices.map(record => ({ type: 'notification', record }));
}

/** Builds the batch of the catalog's stream after `afterVersion`. */
export async function loadCatalogBatch(
  db: Database,
  afterVersion: number | undefined,
): Promise<SyncBatch> {
  const version = await getCatalogVersion(db);
  const cursor = { catalog_version: version };
  if (afterVersion === version) {
    return { cursor, events: [] };
  }
  if (afterVersion === undefined) {
    return { cursor, events: [], snapshots: ['catalog'] };
  }
  if (afterVersion > version) {
    return { cursor, events: [], snapshots: ['catalog'], is_rollback: true };
  }
  const productEvents = await loadProductEvents(db, afterVersion);
  const noticeEvents = await loadNoticeEvents(db, afterVersion, version);
  return productEvents
    ? { cursor, events: [...productEvents, ...noticeEvents] }
    : { cursor, events: noticeEvents, snapshots: ['catalog'] };
}
