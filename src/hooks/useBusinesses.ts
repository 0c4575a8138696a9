import type { Business, BusinessFilters } from '@ramal/core';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryState,
} from '@tanstack/react-query';
import {
  cacheChangedBusiness,
  findCachedBusiness,
  findCachedMatches,
  getBusinessListQuery,
  getBusinessQuery,
  getDailySalesQuery,
  getNetworkSummaryQuery,
} from '../services/queries/businesses';
import { useAccount, useServices } from './useSession';
import { useWallet } from './useWallet';

const INVALID_DATA_REFETCH_DELAY_MS = 3_000;

/** Refetches once for a burst of changes to the businesses. */
function getRefetchDelay({
  state,
}: {
  state: Pick<QueryState, 'isInvalidated' | 'status'>;
}): number | false {
  return (
    state.isInvalidated &&
    state.status === 'success' &&
    INVALID_DATA_REFETCH_DELAY_MS
  );
}

/** Totals are fetched only while their screen is focused. */
function useAggregateOptions() {
  return { enabled: useIsFocused(), refetchInterval: getRefetchDelay };
}

/** `cachedMatches` is empty once the server has responded. */
export function useBusinesses(filters: BusinessFilters) {
  const queryClient = useQueryClient();
  const options = getBusinessListQuery(useServices(), filters);
  const query = useInfiniteQuery({
    ...options,
    enabled: useIsFocused(),
    // A refetch reloads every page, so a longer list relies on the live updates of its rows.
    refetchInterval: ({ state }) =>
      state.data?.pages.length === 1 && getRefetchDelay({ state }),
  });
  return {
    query,
    queryKey: options.queryKey,
    cachedMatches: query.data ? [] : findCachedMatches(queryClient, filters),
  };
}

/** Starts from the copy in a cached list, if there is one. */
export function useBusiness(id: string, { enabled = true } = {}) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getBusinessQuery(useServices(), id),
    initialData: () => findCachedBusiness(queryClient, id),
    initialDataUpdatedAt: 0,
    enabled,
  });
}

export function useDailySales(businessId: string) {
  return useQuery({
    ...getDailySalesQuery(useServices(), businessId),
    ...useAggregateOptions(),
  });
}

export function useNetworkSummary() {
  return useQuery({
    ...getNetworkSummaryQuery(useServices()),
    ...useAggregateOptions(),
  });
}

/** The balance on the parent's side of a transfer: the user's own, unless the user is an admin. */
export function useParentBalance(parentId: string): number | undefined {
  const isOwnBusiness = useAccount().business_id === parentId;
  const wallet = useWallet().data;
  const parent = useBusiness(parentId, { enabled: !isOwnBusiness }).data;
  return (isOwnBusiness ? wallet : parent)?.balance_minor;
}

/** Runs a call that responds with the changed business, and caches that response. */
export function useBusinessMutation<Input = void>(
  sendChange: (input: Input) => Promise<Business>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: business => cacheChangedBusiness(queryClient, business),
  });
}
