import {
  getNetworkDay,
  type SyncBatch,
  type SyncCursor,
  type Wallet,
} from '@ramal/core';
import { sql } from 'kysely';
import { listAccounts } from '../accounts/account';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { selectWallets } from '../ledger/wallets';
import { listUnreadCounts } from '../notifications/notificationQueries';
import { loadRangeContents, type RangeContent } from './businessEvents';
import { loadByKey } from './collections';
import { MAX_BUSINESS_EVENTS } from './limits';

export interface StreamReader {
  user: Pick<SessionUser, 'id' | 'business_id'>;
  cursor: SyncCursor;
}

/** The newest events after the reader's cursor. An admin has no wallet and an empty stream. */
function getEventRange<Reader extends StreamReader>(
  reader: Reader,
  wallet: Wallet | undefined,
) {
  const lastSequence = wallet?.event_sequence ?? 0;
  const missedCount = lastSequence - (reader.cursor.sequence ?? lastSequence);
  const eventCount = Math.min(Math.max(missedCount, 0), MAX_BUSINESS_EVENTS);
  return {
    reader,
    wallet,
    userId: reader.user.id,
    businessId: reader.user.business_id,
    afterSequence: lastSequence - eventCount,
    lastSequence,
  };
}

type LoadedRange = ReturnType<typeof getEventRange> & RangeContent;

function needsSnapshot(range: LoadedRange): boolean {
  return (
    !range.isComplete || range.afterSequence !== range.reader.cursor.sequence
  );
}

function needsAccount(range: LoadedRange): boolean {
  return needsSnapshot(range) || range.hasBusinessChanged;
}

function needsUnreadCount(range: LoadedRange): boolean {
  return (
    needsSnapshot(range) ||
    range.events.some(event => event.type === 'notification')
  );
}

function buildBatch(range: LoadedRange, today: string): SyncBatch {
  const { reader, wallet, events, lastSequence } = range;
  const cursor = { sequence: lastSequence, day: wallet?.today.day ?? today };
  if (needsSnapshot(range)) {
    const isRollback = (reader.cursor.sequence ?? 0) > lastSequence;
    return {
      cursor,
      // The client reloads its lists, but still has to announce recent notifications.
      events: events.filter(event => event.type === 'notification'),
      wallet,
      snapshots: ['business'],
      is_rollback: isRollback || undefined,
    };
  }
  const isUnchanged =
    cursor.sequence === reader.cursor.sequence &&
    cursor.day === reader.cursor.day;
  return { cursor, events, wallet: isUnchanged ? undefined : wallet };
}

/** Builds each reader's batch of its business's stream. The query count is independent of the reader count. */
export async function loadBusinessBatches<Reader extends StreamReader>(
  context: ServerContext,
  readers: Reader[],
): Promise<{ reader: Reader; batch: SyncBatch }[]> {
  const { db, clock, network } = context;
  // Read first: the wallet fixes the new cursor, and every other record is at least as new.
  const wallets = await loadByKey(
    readers.flatMap(reader => reader.user.business_id ?? []),
    ids =>
      selectWallets(context)
        .where('wallets.business_id', '=', sql<string>`ANY(${ids})`)
        .execute(),
    wallet => wallet.business_id,
  );
  const ranges = await loadRangeContents(
    db,
    readers.map(reader =>
      getEventRange(reader, wallets.get(reader.user.business_id ?? '')),
    ),
  );
  const accounts = await loadByKey(
    ranges.filter(needsAccount).map(range => range.userId),
    userIds => listAccounts(context, userIds),
    account => account.id,
  );
  const unreadCounts = await loadByKey(
    ranges.filter(needsUnreadCount).map(range => range.userId),
    userIds => listUnreadCounts(db, userIds),
    unreadCount => unreadCount.user_id,
  );

  const today = getNetworkDay(clock.now(), network.time_zone);
  return ranges.map(range => ({
    reader: range.reader,
    batch: {
      ...buildBatch(range, today),
      account: accounts.get(range.userId),
      unread: unreadCounts.get(range.userId),
    },
  }));
}
