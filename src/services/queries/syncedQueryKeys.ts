import type { Account } from '@ramal/core';
import {
  partialMatchKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from './account';
import { BALANCE_REQUESTS_QUERY_KEY } from './balanceRequests';
import { CATALOG_QUERY_KEY } from './catalog';
import {
  NOTIFICATIONS_QUERY_KEY,
  UNREAD_COUNT_QUERY_KEY,
} from './notifications';
import { SYNC_CURSOR_QUERY_KEY } from './syncCursor';
import { OWN_TRANSACTIONS_QUERY_KEY } from './transactions';
import { WALLET_QUERY_KEY } from './wallet';

/** Key prefixes of the lists that a business's events update. A snapshot reloads them. */
export const BUSINESS_LIST_QUERY_KEYS: readonly QueryKey[] = [
  BALANCE_REQUESTS_QUERY_KEY,
  NOTIFICATIONS_QUERY_KEY,
  OWN_TRANSACTIONS_QUERY_KEY,
];

const SYNCED_QUERY_KEYS: readonly QueryKey[] = [
  ...BUSINESS_LIST_QUERY_KEYS,
  ACCOUNT_QUERY_KEY,
  CATALOG_QUERY_KEY,
  SYNC_CURSOR_QUERY_KEY,
  UNREAD_COUNT_QUERY_KEY,
  WALLET_QUERY_KEY,
];

/** An admin has no business and so no event stream. */
export function hasEventStream(queryClient: QueryClient): boolean {
  return queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.role !== 'admin';
}

/** Whether the sync cursor covers a query, which is then fresh until it is invalidated. */
export function isSyncedQuery(
  queryClient: QueryClient,
  queryKey: QueryKey,
): boolean {
  return (
    SYNCED_QUERY_KEYS.some(prefix => partialMatchKey(queryKey, prefix)) &&
    hasEventStream(queryClient)
  );
}
