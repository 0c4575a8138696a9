import type { Sale, Wallet } from '@ramal/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../appServices';

export const WALLET_QUERY_KEY = ['wallet'] as const;

function selectNewerWallet(queryClient: QueryClient, wallet: Wallet): Wallet {
  const cached = queryClient.getQueryData<Wallet>(WALLET_QUERY_KEY);
  return cached &&
    (cached.event_sequence > wallet.event_sequence ||
      cached.version > wallet.version ||
      (cached.event_sequence === wallet.event_sequence &&
        cached.today.day > wallet.today.day))
    ? cached
    : wallet;
}

export function getWalletQuery(services: AppServices) {
  return queryOptions({
    queryKey: WALLET_QUERY_KEY,
    queryFn: async ({ client }) =>
      selectNewerWallet(client, await services.wallet.getWallet()),
  });
}

/** Caches `wallet` unless a newer copy is already cached. */
export function cacheWallet(queryClient: QueryClient, wallet: Wallet): void {
  queryClient.setQueryData(
    WALLET_QUERY_KEY,
    selectNewerWallet(queryClient, wallet),
  );
}

/** Caches the balance that `sale` left, unless the cached wallet has later entries. */
export function cacheSaleBalance(queryClient: QueryClient, sale: Sale): void {
  const cached = queryClient.getQueryData<Wallet>(WALLET_QUERY_KEY);
  if (cached && cached.version <= sale.wallet_version) {
    queryClient.setQueryData<Wallet>(WALLET_QUERY_KEY, {
      ...cached,
      balance_minor: sale.balance_after_minor + sale.refunded_minor,
      version: sale.wallet_version,
    });
  }
}
