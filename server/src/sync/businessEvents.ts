/** Loads the events of many businesses, with their records, in a fixed number of queries. */
import type { SyncEvent } from '@ramal/core';
import { sql } from 'kysely';
import { selectBalanceRequests } from '../balanceRequests/requestQueries';
import type { Database } from '../database/connection';
import type { EventType } from '../database/tables/ledger';
import { loadTransactions } from '../history/loadTransactions';
import { loadNotifications } from '../notifications/notificationQueries';
import { groupBy, loadByKey } from './collections';

/** The events that one user needs: after `afterSequence`, up to and including `lastSequence`. */
export interface EventRange {
  userId: string;
  businessId: string | null;
  afterSequence: number;
  lastSequence: number;
}

export interface RangeContent {
  events: SyncEvent[];
  /** False when some of the range's events have been pruned. */
  isComplete: boolean;
  hasBusinessChanged: boolean;
}

interface EventRow {
  range_index: number;
  user_id: string;
  type: EventType;
  record_id: string;
}

async function loadEventRows(
  db: Database,
  ranges: EventRange[],
): Promise<EventRow[]> {
  if (ranges.every(range => range.afterSequence === range.lastSequence)) {
    return [];
  }
  // OFFSET 0 keeps the subquery a primary key range scan for each business.
  const { rows } = await sql<EventRow>`
    SELECT r.ordinality - 1 AS range_index, r.user_id, e.type, e.record_id
    FROM unnest(
      ${ranges.map(range => range.userId)}::uuid[],
      ${ranges.map(range => range.businessId)}::uuid[],
      ${ranges.map(range => range.afterSequence)}::bigint[],
      ${ranges.map(range => range.lastSequence)}::bigint[]
    ) WITH ORDINALITY AS r (user_id, business_id, after_sequence, last_sequence, ordinality),
    LATERAL (
      SELECT sequence, type, record_id FROM events
      WHERE business_id = r.business_id
        AND sequence > r.after_sequence AND sequence <= r.last_sequence
      OFFSET 0
    ) e
    ORDER BY r.ordinality, e.sequence`.execute(db);
  return rows;
}

async function loadRecords(db: Database, rows: EventRow[]) {
  const selectRows = (...types: EventType[]) =>
    rows.filter(row => types.includes(row.type));
  const [transactions, requests, notifications] = await Promise.all([
    loadByKey(
      selectRows('ledger_entry', 'transaction_status').map(
        row => row.record_id,
      ),
      ids => loadTransactions(db, ids),
      transaction => transaction.id,
    ),
    loadByKey(
      selectRows('balance_request').map(row => row.record_id),
      ids =>
        selectBalanceRequests(db)
          .where('balance_requests.id', '=', sql<string>`ANY(${ids})`)
          .execute(),
      request => request.id,
    ),
    loadByKey(
      selectRows('notification').map(row => ({
        userId: row.user_id,
        notificationId: row.record_id,
      })),
      pairs => loadNotifications(db, pairs),
      notification => `${notification.recipient_id}:${notification.id}`,
    ),
  ]);
  return { transactions, requests, notifications };
}

/** Returns undefined for a deleted record and for another user's notification. */
function buildEvent(
  { type, record_id, user_id }: EventRow,
  records: Awaited<ReturnType<typeof loadRecords>>,
): SyncEvent | undefined {
  switch (type) {
    case 'ledger_entry':
    case 'transaction_status': {
      const record = records.transactions.get(record_id);
      return record && { type, record };
    }
    case 'balance_request': {
      const record = records.requests.get(record_id);
      return record && { type, record };
    }
    case 'notification': {
      const record = records.notifications.get(`${user_id}:${record_id}`);
      return record && { type, record };
    }
    case 'business':
      // Delivered as the batch's `account`.
      return undefined;
  }
}

/** Returns each range with its content. */
export async function loadRangeContents<Range extends EventRange>(
  db: Database,
  ranges: Range[],
): Promise<(Range & RangeContent)[]> {
  const allRows = await loadEventRows(db, ranges);
  const records = await loadRecords(db, allRows);
  const rowsByRange = groupBy(allRows, row => row.range_index);
  return ranges.map((range, index) => {
    const rows = rowsByRange.get(index) ?? [];
    return {
      ...range,
      events: rows.flatMap(row => buildEvent(row, records) ?? []),
      isComplete: rows.length === range.lastSequence - range.afterSequence,
      hasBusinessChanged: rows.some(row => row.type === 'business'),
    };
  });
}
