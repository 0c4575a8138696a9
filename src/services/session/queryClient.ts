import { QueryClient, type Query } from '@tanstack/react-query';
import { isSyncedQuery } from '../queries/syncedQueryKeys';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const isSynced = ({ queryKey }: Query) =>
    isSyncedQuery(queryClient, queryKey);
  const getRefetchPolicy = (query: Query) =>
    isSynced(query) ? query.isStale() : 'always';

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // No retries: a lost request marks the app offline, and reconnecting refetches.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: query => (isSynced(query) ? Infinity : STALE_TIME_MS),
        refetchOnReconnect: getRefetchPolicy,
        refetchOnWindowFocus: getRefetchPolicy,
      },
      // The default mode would queue a sale while offline and send it on reconnect.
      // Variables hold passwords and PINs, so finished mutations are not cached.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
  return queryClient;
}
