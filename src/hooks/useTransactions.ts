import type { TransactionFilters, TransactionRange } from '@ramal/core';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { flattenPages } from '../services/queries/pages';
import {
  findCachedTransaction,
  getTransactionListQuery,
  getTransactionQuery,
  getTransactionSummaryQuery,
} from '../services/queries/transactions';
import { useServices } from './useSession';

const SUMMARY_REFETCH_DELAY_MS = 300;

/** `data` holds the rows of every loaded page, newest first. */
export function useTransactions(filters: TransactionFilters = {}) {
  return useInfiniteQuery({
    ...getTransactionListQuery(useServices(), filters),
    select: flattenPages,
  });
}

/** The cached rows of the unfiltered list. Never makes a request. */
export function useCachedTransactions(businessId?: string) {
  return useInfiniteQuery({
    ...getTransactionListQuery(useServices(), { business_id: businessId }),
    select: flattenPages,
    enabled: false,
  }).data;
}

/** Starts from the copy in a cached list, if there is one, and fetches the detail fields. */
export function useTransaction(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getTransactionQuery(useServices(), id),
    initialData: () => findCachedTransaction(queryClient, id),
    refetchOnMount: query =>
      query.state.data?.ledger_entries ? true : 'always',
  });
}

/** Fetches only while the screen is focused, and once for a burst of new transactions. */
export function useTransactionSummary(range: TransactionRange) {
  return useQuery({
    ...getTransactionSummaryQuery(useServices(), range),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.isInvalidated &&
      state.status === 'success' &&
      SUMMARY_REFETCH_DELAY_MS,
  });
}
