import { ACCOUNT_QUERY_KEY } from '../queries/account';
import { CATALOG_QUERY_KEY } from '../queries/catalog';
import {
  listCachedNotifications,
  NOTIFICATIONS_QUERY_KEY,
  UNREAD_COUNT_QUERY_KEY,
} from '../queries/notifications';
import { getSyncCursor } from '../queries/syncCursor';
import { WALLET_QUERY_KEY } from '../queries/wallet';
import { createQueryClient } from '../session/queryClient';
import { applyBatch } from './applyBatch';

const OUTAGE_NOTICE = {
  id: 'outage',
  type: 'operator_unavailable',
  payload: { operator_name: 'Claro', category_id: 'airtime' },
  read: false,
  created_at: '2027-03-10T17:00:00.000Z',
};
const RECOVERY_NOTICE = {
  ...OUTAGE_NOTICE,
  id: 'recovery',
  type: 'operator_available',
  created_at: '2027-03-10T18:00:00.000Z',
};

let queryClient;

/** A batch in which every record has `version`. */
function buildBatch(version, day = '2027-03-10') {
  return {
    cursor: { sequence: version, catalog_version: version, day },
    events: [{ type: 'product_availability', record: { id: 'a', version } }],
    wallet: { version, event_sequence: version, today: { day } },
    account: { role: 'seller', business: { version } },
    unread: { count: 0, version },
  };
}

function readVersions() {
  return new Set([
    getSyncCursor(queryClient).sequence,
    queryClient.getQueryData(WALLET_QUERY_KEY).version,
    queryClient.getQueryData(ACCOUNT_QUERY_KEY).business.version,
    queryClient.getQueryData(UNREAD_COUNT_QUERY_KEY).version,
  ]);
}

function applyNotifications(...records) {
  const events = records.map(record => ({ type: 'notification', record }));
  applyBatch(queryClient, { cursor: {}, events });
}

/** Applies `batch` while a catalog fetch that returns version 1 is in flight. */
async function applyDuringCatalogFetch(batch) {
  const fetch = queryClient.query({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: async () => ({ version: 1, products: [] }),
    staleTime: 0,
  });
  applyBatch(queryClient, batch);
  await fetch;
  await jest.advanceTimersByTimeAsync(0);
  return queryClient.getQueryState(CATALOG_QUERY_KEY);
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  queryClient.setQueryData(CATALOG_QUERY_KEY, { version: 1, products: [] });
  queryClient.setQueryData(NOTIFICATIONS_QUERY_KEY, {
    pages: [{ items: [], next_cursor: null }],
    pageParams: [undefined],
  });
});

test('an older batch does not overwrite a newer one', () => {
  applyBatch(queryClient, buildBatch(5));
  applyBatch(queryClient, buildBatch(4));
  expect(readVersions()).toEqual(new Set([5]));
  expect(queryClient.getQueryData(CATALOG_QUERY_KEY).products).toEqual([
    { id: 'a', version: 5 },
  ]);
});

test("yesterday's totals do not overwrite today's", () => {
  applyBatch(queryClient, buildBatch(5, '2027-03-11'));
  applyBatch(queryClient, buildBatch(5, '2027-03-10'));
  expect(queryClient.getQueryData(WALLET_QUERY_KEY).today.day).toBe(
    '2027-03-11',
  );
});

test('a rollback replaces records that have higher versions', () => {
  applyBatch(queryClient, buildBatch(5));
  applyBatch(queryClient, { ...buildBatch(2), is_rollback: true });
  expect(readVersions()).toEqual(new Set([2]));
  expect(queryClient.getQueryData(CATALOG_QUERY_KEY)).toBeUndefined();
});

test('an event survives an older response that was in flight', async () => {
  const { data } = await applyDuringCatalogFetch(buildBatch(2));
  expect(data.products).toEqual([{ id: 'a', version: 2 }]);
});

test.each([
  [1, false],
  [2, true],
])(
  'a snapshot at version %i leaves a fetch of version 1 with isInvalidated %s',
  async (version, expected) => {
    const { isInvalidated } = await applyDuringCatalogFetch({
      cursor: { catalog_version: version },
      events: [],
      snapshots: ['catalog'],
    });
    expect(isInvalidated).toBe(expected);
  },
);

test('a heartbeat moves the last-synced time', () => {
  applyBatch(queryClient, buildBatch(2));
  jest.advanceTimersByTime(25_000);
  applyBatch(queryClient, { cursor: {}, events: [] });
  expect(queryClient.getQueryState(WALLET_QUERY_KEY).dataUpdatedAt).toBe(
    Date.now(),
  );
});

test('a read notification stays read', () => {
  applyNotifications({ ...OUTAGE_NOTICE, read: true }, OUTAGE_NOTICE);
  expect(listCachedNotifications(queryClient)).toMatchObject([{ read: true }]);
});

test("keeps only an operator's newest notice, in any order of arrival", () => {
  applyNotifications(OUTAGE_NOTICE, RECOVERY_NOTICE, OUTAGE_NOTICE);
  expect(listCachedNotifications(queryClient)).toEqual([RECOVERY_NOTICE]);
});
