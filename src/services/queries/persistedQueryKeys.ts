import type { QueryKey } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from './account';
import { BALANCE_REQUESTS_QUERY_KEY } from './balanceRequests';
import { PERSISTED_BUSINESS_QUERY_KEYS } from './businesses';
import { CATALOG_QUERY_KEY, MOST_SOLD_QUERY_KEY } from './catalog';
import {
  NOTIFICATIONS_QUERY_KEY,
  UNREAD_COUNT_QUERY_KEY,
} from './notifications';
import { SYNC_CURSOR_QUERY_KEY } from './syncCursor';
import {
  TRANSACTION_SUMMARIES_QUERY_KEY,
  UNFILTERED_TRANSACTIONS_QUERY_KEY,
} from './transactions';
import { WALLET_QUERY_KEY } from './wallet';

/**
 * Key prefixes of the queries that are stored for offline use, unencrypted.
 * Earlier ones take priority when the size limit is reached.
 */
export const PERSISTED_QUERY_KEYS: readonly QueryKey[] = [
  ACCOUNT_QUERY_KEY,
  WALLET_QUERY_KEY,
  UNREAD_COUNT_QUERY_KEY,
  SYNC_CURSOR_QUERY_KEY,
  NOTIFICATIONS_QUERY_KEY,
  UNFILTERED_TRANSACTIONS_QUERY_KEY,
  TRANSACTION_SUMMARIES_QUERY_KEY,
  CATALOG_QUERY_KEY,
  MOST_SOLD_QUERY_KEY,
  BALANCE_REQUESTS_QUERY_KEY,
  ...PERSISTED_BUSINESS_QUERY_KEYS,
];
