import { MutationCache, QueryClient } from '@tanstack/react-query';
import { subscribeToSession } from './session';

export const queryClient: QueryClient = new QueryClient({
  // Also after a failure: a refusal often means that the page was out of date,
  // and a request without a response may have taken effect.
  mutationCache: new MutationCache({
    onSettled() {
      void queryClient.invalidateQueries();
    },
  }),
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    // The default mode would hold a mutation made offline and send it later, unattended.
    // gcTime 0 drops its variables, which can hold a PIN or a password.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

subscribeToSession(() => queryClient.clear());
