/** Each function serves many subscribers with a fixed number of queries. */
import { setImmediate as yieldEventLoop } from 'node:timers/promises';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { listUnreadCounts } from '../notifications/notificationQueries';
import { loadBusinessBatches } from './businessBatches';
import { loadCatalogBatch } from './catalogBatch';
import { groupBy } from './collections';
import {
  closeSocket,
  encodeBatch,
  HEARTBEAT_MESSAGE,
  sendMessage,
  type Subscriber,
} from './subscriber';

const SENDS_PER_EVENT_LOOP_TURN = 500;

export async function deliverBusinessChanges(
  context: ServerContext,
  subscribers: Subscriber[],
): Promise<void> {
  const results = await loadBusinessBatches(context, subscribers);
  const changedResults = results.filter(
    ({ batch }) => batch.wallet || batch.snapshots,
  );
  for (const { reader: subscriber, batch } of changedResults) {
    try {
      sendMessage(subscriber, encodeBatch(batch));
      Object.assign(subscriber.cursor, batch.cursor);
    } catch (error) {
      // A record that violates the contract must not block the other subscribers.
      context.logger.error({ err: error }, 'Sync batch could not be encoded');
      closeSocket(subscriber.socket, 'internal_error');
    }
  }
}

/**
 * Loads and encodes one message for all subscribers at the same catalog version.
 * Returns the subscribers that received an outage notice.
 */
export async function deliverCatalogChanges(
  { db }: ServerContext,
  subscribers: Subscriber[],
): Promise<Subscriber[]> {
  const groups = groupBy(subscribers, ({ cursor }) => cursor.catalog_version);
  const notifiedGroups: Subscriber[][] = [];

  for (const [version, group] of groups) {
    const batch = await loadCatalogBatch(db, version);
    if (batch.cursor.catalog_version === version) {
      continue;
    }
    const message = encodeBatch(batch);
    for (const [index, subscriber] of group.entries()) {
      sendMessage(subscriber, message);
      Object.assign(subscriber.cursor, batch.cursor);
      if ((index + 1) % SENDS_PER_EVENT_LOOP_TURN === 0) {
        await yieldEventLoop();
      }
    }
    if (batch.events.some(event => event.type === 'notification')) {
      notifiedGroups.push(group);
    }
  }
  return notifiedGroups.flat();
}

export async function deliverUnreadCounts(
  { db }: ServerContext,
  subscribers: Subscriber[],
): Promise<void> {
  const groups = groupBy(subscribers, ({ user }) => user.id);
  for (const unread of await listUnreadCounts(db, [...groups.keys()])) {
    const message = encodeBatch({ cursor: {}, events: [], unread });
    for (const subscriber of groups.get(unread.user_id) ?? []) {
      sendMessage(subscriber, message);
    }
  }
}

/** Closes the connections whose session was revoked or has expired. */
export async function closeUnauthorizedSockets(
  { db, clock }: ServerContext,
  subscribers: Subscriber[],
): Promise<void> {
  const sessionIds = subscribers.map(({ user }) => user.session_id);
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select('sessions.id')
    .where('sessions.id', '=', sql<string>`ANY(${sessionIds})`)
    .where('sessions.expires_at', '>', clock.now().toISOString())
    .where('users.status', '=', 'active')
    .execute();
  const validIds = new Set(sessions.map(session => session.id));
  for (const { user, socket } of subscribers) {
    if (!validIds.has(user.session_id)) {
      closeSocket(socket, 'unauthorized');
    }
  }
}

/** Checks sessions first, so a server that cannot reach the database sends no heartbeat. */
export async function deliverHeartbeats(
  context: ServerContext,
  subscribers: Subscriber[],
): Promise<void> {
  await closeUnauthorizedSockets(context, subscribers);
  for (const subscriber of subscribers) {
    if (subscriber.isAwaitingPong) {
      subscriber.socket.terminate();
    } else {
      subscriber.isAwaitingPong = true;
      subscriber.socket.ping();
      sendMessage(subscriber, HEARTBEAT_MESSAGE);
    }
  }
}
