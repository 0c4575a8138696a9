import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // No retries: a lost request marks the app offline, and reconnecting refetches.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // The default mode would queue a sale while offline and send it on reconnect.
      // Variables hold passwords and PINs, so finished mutations are not cached.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
