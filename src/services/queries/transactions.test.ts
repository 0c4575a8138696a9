import { createQueryClient } from '../session/queryClient';
import { ACCOUNT_QUERY_KEY } from './account';
import {
  cacheTransaction,
  findCachedTransaction,
  getTransactionListQuery,
  getTransactionQuery,
  getTransactionSummaryQuery,
} from './transactions';

const services = { transactions: { listTransactions: jest.fn() } };

let queryClient;

function buildSale(walletVersion, fields = {}) {
  return {
    type: 'sale',
    id: `sale-${walletVersion}`,
    business_id: 'shop',
    created_at: '2027-03-10T17:00:00.000Z',
    wallet_version: walletVersion,
    status: 'pending',
    version: 1,
    ...fields,
  };
}

const buildSettledSale = walletVersion =>
  buildSale(walletVersion, { status: 'succeeded', version: 2 });
const getListKey = filters =>
  getTransactionListQuery(services, filters).queryKey;
const readList = (filters = {}) =>
  queryClient.getQueryData(getListKey(filters)).pages[0].items;

function setList(items, { filters = {}, nextCursor = null } = {}) {
  queryClient.setQueryData(getListKey(filters), {
    pages: [{ items, next_cursor: nextCursor }],
    pageParams: [undefined],
  });
}

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, {
    business_id: 'shop',
    network: { time_zone: 'America/Bogota', calling_code: '57' },
  });
});

afterEach(() => queryClient.clear());

it('inserts transactions in ledger order, whatever order they arrive in', () => {
  setList([buildSale(1)]);

  [3, 2, 3].forEach(version =>
    cacheTransaction(queryClient, buildSale(version)),
  );

  expect(readList()).toEqual([buildSale(3), buildSale(2), buildSale(1)]);
});

it('never replaces a sale with an older copy', () => {
  setList([buildSettledSale(1)]);

  cacheTransaction(queryClient, buildSale(1));

  expect(readList()).toEqual([buildSettledSale(1)]);
});

it('moves a settled sale between the lists filtered by status', () => {
  setList([buildSale(1)], { filters: { status: 'pending' } });
  setList([], { filters: { status: 'succeeded' } });

  cacheTransaction(queryClient, buildSettledSale(1));

  expect(readList({ status: 'pending' })).toEqual([]);
  expect(readList({ status: 'succeeded' })).toEqual([buildSettledSale(1)]);
});

it('leaves out a transaction that belongs to a page not yet loaded', () => {
  setList([buildSale(5)], { nextCursor: 'next' });

  cacheTransaction(queryClient, buildSale(2));

  expect(readList()).toEqual([buildSale(5)]);
});

it("keeps another business's transaction out of the user's own list", () => {
  setList([]);

  cacheTransaction(queryClient, buildSale(1, { business_id: 'child' }));

  expect(readList()).toEqual([]);
});

it('keeps the fetched detail fields when a sale settles', () => {
  const detailFields = { created_by_name: 'Marta Ríos' };
  queryClient.setQueryData(
    getTransactionQuery(services, 'sale-1').queryKey,
    buildSale(1, detailFields),
  );

  cacheTransaction(queryClient, buildSettledSale(1));

  expect(findCachedTransaction(queryClient, 'sale-1')).toEqual({
    ...buildSettledSale(1),
    ...detailFields,
  });
});

it('keeps a transaction that arrives while an older response is in flight', async () => {
  services.transactions.listTransactions.mockResolvedValue({
    items: [buildSale(1)],
    next_cursor: null,
  });
  const fetching = queryClient.fetchInfiniteQuery(
    getTransactionListQuery(services),
  );

  cacheTransaction(queryClient, buildSettledSale(1));
  await fetching;
  await new Promise(setImmediate);

  expect(readList()).toEqual([buildSettledSale(1)]);
});

it('leaves an invalidated list invalidated', async () => {
  setList([]);
  await queryClient.invalidateQueries();

  cacheTransaction(queryClient, buildSale(1));

  expect(queryClient.getQueryState(getListKey({})).isInvalidated).toBe(true);
});

it('invalidates the summaries', () => {
  const { queryKey } = getTransactionSummaryQuery(services, {});
  queryClient.setQueryData(queryKey, { sale_count: 0 });

  cacheTransaction(queryClient, buildSale(1));

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
