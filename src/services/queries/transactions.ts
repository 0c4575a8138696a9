import {
  matchesTransactionFilters,
  type Account,
  type Transaction,
  type TransactionDetailFields,
  type TransactionFilters,
  type TransactionRange,
} from '@ramal/core';
import {
  infiniteQueryOptions,
  queryOptions,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { AppServices } from '../appServices';
import { ACCOUNT_QUERY_KEY } from './account';
import { CURSOR_PAGING_OPTIONS } from './pages';
import { dropLaterPages, replaceData, updateQueries } from './patchQueries';
import {
  findInPages,
  isNewerCopy,
  mergeTransaction,
  storeInPages,
  type TransactionPages,
} from './transactionPages';

export const TRANSACTIONS_QUERY_KEY = ['transactions'] as const;
export const TRANSACTION_LISTS_QUERY_KEY = [
  ...TRANSACTIONS_QUERY_KEY,
  'list',
] as const;
const DETAILS_QUERY_KEY = [...TRANSACTIONS_QUERY_KEY, 'detail'] as const;
/** The lists without a `business_id`: the user's own business or, for an admin, the network. */
export const OWN_TRANSACTIONS_QUERY_KEY = [
  ...TRANSACTION_LISTS_QUERY_KEY,
  'own',
] as const;
export const UNFILTERED_TRANSACTIONS_QUERY_KEY = [
  ...OWN_TRANSACTIONS_QUERY_KEY,
  'unfiltered',
] as const;
export const TRANSACTION_SUMMARIES_QUERY_KEY = [
  ...TRANSACTIONS_QUERY_KEY,
  'summary',
] as const;

const PAGE_SIZE = 50;
/** A first page that new transactions have grown past this is fetched again. */
const MAX_FIRST_PAGE_SIZE = 300;

/** The detail fields are absent until the transaction is fetched by its id. */
export type CachedTransaction = Transaction & Partial<TransactionDetailFields>;

function getListQueryKey(filters: TransactionFilters): QueryKey {
  if (filters.business_id) {
    return [...TRANSACTION_LISTS_QUERY_KEY, filters];
  }
  return Object.values(filters).some(Boolean)
    ? [...OWN_TRANSACTIONS_QUERY_KEY, filters]
    : [...UNFILTERED_TRANSACTIONS_QUERY_KEY, filters];
}

export function getTransactionListQuery(
  services: AppServices,
  filters: TransactionFilters = {},
) {
  return infiniteQueryOptions({
    queryKey: getListQueryKey(filters),
    queryFn: ({ pageParam }) =>
      services.transactions.listTransactions({
        query: { ...filters, limit: PAGE_SIZE, cursor: pageParam },
      }),
    ...CURSOR_PAGING_OPTIONS,
  });
}

/** Returns the newest copy of a transaction that any cached list or detail holds. */
export function findCachedTransaction(
  queryClient: QueryClient,
  id: string,
): CachedTransaction | undefined {
  return queryClient
    .getQueriesData<TransactionPages>({ queryKey: TRANSACTION_LISTS_QUERY_KEY })
    .flatMap(([, data]) => (data && findInPages(data, id)) ?? [])
    .reduce<CachedTransaction | undefined>(
      mergeTransaction,
      queryClient.getQueryData([...DETAILS_QUERY_KEY, id]),
    );
}

export function getTransactionQuery(services: AppServices, id: string) {
  return queryOptions({
    queryKey: [...DETAILS_QUERY_KEY, id],
    async queryFn({ client }): Promise<CachedTransaction> {
      const detail = await services.transactions.getTransaction({
        params: { id },
      });
      return mergeTransaction(findCachedTransaction(client, id), detail);
    },
  });
}

export function getTransactionSummaryQuery(
  services: AppServices,
  range: TransactionRange,
) {
  return queryOptions({
    queryKey: [...TRANSACTION_SUMMARIES_QUERY_KEY, range],
    queryFn: () =>
      services.transactions.getTransactionSummary({ query: range }),
  });
}

/** Refetches the visible summary and the first page of a list, dropping its later pages. */
export function refreshTransactions(
  queryClient: QueryClient,
  filters: TransactionFilters,
): Promise<unknown> {
  const queryKey = getListQueryKey(filters);
  dropLaterPages(queryClient, queryKey);
  return Promise.all([
    queryClient.invalidateQueries({ queryKey, exact: true }),
    queryClient.invalidateQueries({
      queryKey: TRANSACTION_SUMMARIES_QUERY_KEY,
    }),
  ]);
}

/** Marks a managed business's lists, details and summaries stale, and refetches those on screen. */
export function invalidateBusinessTransactions(
  queryClient: QueryClient,
  businessId: string,
): void {
  const scope = { business_id: businessId };
  void queryClient.invalidateQueries({ queryKey: getListQueryKey(scope) });
  void queryClient.invalidateQueries({
    queryKey: DETAILS_QUERY_KEY,
    predicate: ({ queryKey }) =>
      queryClient.getQueryData<Transaction>(queryKey)?.business_id ===
      businessId,
  });
  updateQueries(
    queryClient,
    [...TRANSACTION_SUMMARIES_QUERY_KEY, scope],
    query => query.invalidate(),
  );
}

function storeInList(
  queryClient: QueryClient,
  query: Query,
  transaction: Transaction,
): void {
  const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
  const data = queryClient.getQueryData<TransactionPages>(query.queryKey);
  if (!account || !data) {
    return;
  }
  const filters = query.queryKey.at(-1) as TransactionFilters;
  const businessId = filters.business_id ?? account.business_id ?? undefined;
  const nextData = storeInPages(data, transaction, item =>
    matchesTransactionFilters(
      item,
      { ...filters, business_id: businessId },
      account.network,
    ),
  );
  replaceData(queryClient, query, nextData);
  if (nextData.pages.some(page => page.items.length > MAX_FIRST_PAGE_SIZE)) {
    void queryClient.invalidateQueries(
      { queryKey: query.queryKey, exact: true },
      { cancelRefetch: false },
    );
  }
}

/**
 * Stores `transaction` in its detail and in every cached list whose filters it matches,
 * without a request. An older copy never replaces a newer one.
 */
export function cacheTransaction(
  queryClient: QueryClient,
  transaction: Transaction,
): void {
  const cached = findCachedTransaction(queryClient, transaction.id);
  if (cached && isNewerCopy(cached, transaction)) {
    return;
  }

  const detailKey = [...DETAILS_QUERY_KEY, transaction.id];
  if (!queryClient.getQueryData(detailKey)) {
    queryClient.setQueryData(detailKey, transaction, { updatedAt: 0 });
  }
  updateQueries(queryClient, detailKey, query =>
    replaceData(
      queryClient,
      query,
      mergeTransaction(queryClient.getQueryData(detailKey), transaction),
    ),
  );
  updateQueries(queryClient, TRANSACTION_LISTS_QUERY_KEY, query =>
    storeInList(queryClient, query, transaction),
  );
  updateQueries(queryClient, TRANSACTION_SUMMARIES_QUERY_KEY, query =>
    query.invalidate(),
  );
}
