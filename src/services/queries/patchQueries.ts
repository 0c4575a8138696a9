/** Applies a changed record to cached queries without a request. */
import {
  replaceEqualDeep,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { selectFirstPage } from './pages';

/** Runs `callback` once the result of the query's fetch in flight has been cached. */
export function runAfterFetch(query: Query, callback: () => void): void {
  void Promise.allSettled([query.promise]).then(callback);
}

/** Runs `update` now, and again after a fetch in flight, whose response may predate the change. */
export function updateQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (query: Query) => void,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    update(query);
    if (query.state.fetchStatus === 'fetching') {
      runAfterFetch(query, () => update(query));
    }
  }
}

/** Keeps the query's staleness: one new record does not make the rest of its data current. */
export function replaceData(
  queryClient: QueryClient,
  query: Query,
  data: unknown,
): void {
  const { dataUpdatedAt, isInvalidated } = query.state;
  queryClient.setQueryData(query.queryKey, data, { updatedAt: dataUpdatedAt });
  if (isInvalidated) {
    query.invalidate();
  }
}

/** Transforms the data of every query under `queryKey` that has any. */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  transform: (data: Data) => Data,
): void {
  updateQueries(queryClient, queryKey, query => {
    const data = queryClient.getQueryData<Data>(query.queryKey);
    if (data === undefined) {
      return;
    }
    // A write restarts the query's refetch timer, so unchanged data is not written.
    const nextData = replaceEqualDeep(data, transform(data));
    if (nextData !== data) {
      replaceData(queryClient, query, nextData);
    }
  });
}

/** Keeps only a list's first page, because a refetch makes one request for each loaded page. */
export function dropLaterPages(
  queryClient: QueryClient,
  queryKey: QueryKey,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  const data = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
  if (query && data) {
    replaceData(queryClient, query, selectFirstPage(data));
  }
}
