import type { Catalog, SyncBatch, SyncEvent } from '@ramal/core';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY, cacheSyncedAccount } from '../queries/account';
import {
  cacheBalanceRequest,
  getRequestListKey,
} from '../queries/balanceRequests';
import { BUSINESSES_QUERY_KEY, cacheBusiness } from '../queries/businesses';
import { cacheProducts, CATALOG_QUERY_KEY } from '../queries/catalog';
import { cacheNotification, cacheUnreadCount } from '../queries/notifications';
import { runAfterFetch } from '../queries/patchQueries';
import { advanceSyncCursor } from '../queries/syncCursor';
import {
  BUSINESS_LIST_QUERY_KEYS,
  isSyncedQuery,
} from '../queries/syncedQueryKeys';
import {
  cacheTransaction,
  TRANSACTION_LISTS_QUERY_KEY,
} from '../queries/transactions';
import { cacheWallet } from '../queries/wallet';

/** After a database restore, cached versions would outrank the server's records. */
function discardCache(queryClient: QueryClient, { account }: SyncBatch): void {
  // The screens need an account at all times, so it is replaced instead of reset.
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_QUERY_KEY[0],
  });
}

/** Invalidates the outdated queries under `queryKey`, and refetches those on screen. */
function reloadQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isOutdated: (query: Query) => boolean = () => true,
): void {
  function reloadQuery(query: Query): void {
    if (isOutdated(query)) {
      void queryClient.invalidateQueries({
        queryKey: query.queryKey,
        exact: true,
      });
    }
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.fetchStatus === 'fetching') {
      // The response in flight may predate the snapshot.
      query.invalidate();
      runAfterFetch(query, () => reloadQuery(query));
    } else {
      reloadQuery(query);
    }
  }
}

function applySnapshots(
  queryClient: QueryClient,
  { snapshots = [], cursor }: SyncBatch,
): void {
  if (snapshots.includes('business')) {
    BUSINESS_LIST_QUERY_KEYS.forEach(key => reloadQueries(queryClient, key));
  }
  if (snapshots.includes('children')) {
    reloadQueries(queryClient, BUSINESSES_QUERY_KEY);
    // An open request shows its shop's balance.
    reloadQueries(queryClient, getRequestListKey('open'));
    reloadQueries(
      queryClient,
      TRANSACTION_LISTS_QUERY_KEY,
      query => !isSyncedQuery(queryClient, query.queryKey),
    );
  }
  if (snapshots.includes('catalog')) {
    reloadQueries(queryClient, CATALOG_QUERY_KEY, () => {
      const catalog = queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);
      return !catalog || catalog.version < (cursor.catalog_version ?? 0);
    });
  }
}

function applyProductEvents(
  queryClient: QueryClient,
  { events, cursor }: SyncBatch,
): void {
  const products = events.flatMap(event =>
    event.type === 'product_availability' ? event.record : [],
  );
  const retiredProductIds = events.flatMap(event =>
    event.type === 'product_retired' ? event.record.id : [],
  );
  if (products.length > 0 || retiredProductIds.length > 0) {
    const version = cursor.catalog_version;
    cacheProducts(queryClient, { products, retiredProductIds, version });
  }
}

function applyEvent(queryClient: QueryClient, event: SyncEvent): void {
  switch (event.type) {
    case 'ledger_entry':
    case 'transaction_status':
      return cacheTransaction(queryClient, event.record);
    case 'balance_request':
      return cacheBalanceRequest(queryClient, event.record);
    case 'business':
      return cacheBusiness(queryClient, event.record);
    case 'notification':
      return cacheNotification(queryClient, event.record);
  }
}

/** A batch confirms the data that it does not change, which moves the last-synced time. */
function markAsSynced(queryClient: QueryClient): void {
  const dataUpdatedAt = Date.now();
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data, isInvalidated } = query.state;
    if (data && !isInvalidated && isSyncedQuery(queryClient, query.queryKey)) {
      query.setState({ dataUpdatedAt });
    }
  }
}

/**
 * Writes `batch` to the cache. It is synchronous, so no save can store the new cursor without
 * the batch's data. Repeated and overlapping batches are harmless.
 */
export function applyBatch(queryClient: QueryClient, batch: SyncBatch): void {
  if (batch.is_rollback) {
    discardCache(queryClient, batch);
  }
  if (batch.account) {
    cacheSyncedAccount(queryClient, batch.account);
  }
  if (batch.wallet) {
    cacheWallet(queryClient, batch.wallet);
  }
  if (batch.unread) {
    cacheUnreadCount(queryClient, batch.unread);
  }
  applyProductEvents(queryClient, batch);
  batch.events.forEach(event => applyEvent(queryClient, event));
  applySnapshots(queryClient, batch);
  advanceSyncCursor(queryClient, batch.cursor);
  markAsSynced(queryClient);
}
