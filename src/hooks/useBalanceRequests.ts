import type { BalanceRequest } from '@ramal/core';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {
  BALANCE_REQUESTS_QUERY_KEY,
  cacheBalanceRequest,
  getRequestListQuery,
  type RequestView,
} from '../services/queries/balanceRequests';
import { useAccount, useServices } from './useSession';

export function useBalanceRequests(view: RequestView) {
  return useInfiniteQuery(getRequestListQuery(useServices(), view));
}

/** The count and sum of the requests that wait for the user. Undefined for a seller. */
export function useOpenRequestTotals() {
  const { data } = useInfiniteQuery({
    ...getRequestListQuery(useServices(), 'open'),
    enabled: useAccount().role !== 'seller',
    select: ({ pages }) => pages[0]?.open_totals,
  });
  return data;
}

/** Runs a call that responds with the changed request, and caches that response. */
export function useRequestMutation<Input = void>(
  sendChange: (input: Input) => Promise<BalanceRequest>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: request => cacheBalanceRequest(queryClient, request),
    // The other side may have acted first, or the call may have succeeded with its response lost.
    onError() {
      void queryClient.invalidateQueries({
        queryKey: BALANCE_REQUESTS_QUERY_KEY,
      });
    },
  });
}
