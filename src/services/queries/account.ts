import type { Account } from '@ramal/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../appServices';
import { patchQueries } from './patchQueries';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

export function getAccountQuery(services: AppServices) {
  return queryOptions({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => services.account.getAccount(),
  });
}

function getBusinessVersion({ business }: Account): number {
  return business?.version ?? 0;
}

/** Caches `account` only if its business is newer, so that it never undoes a profile edit. */
export function cacheSyncedAccount(
  queryClient: QueryClient,
  account: Account,
): void {
  function selectNewerAccount(cached: Account): Account {
    return getBusinessVersion(cached) >= getBusinessVersion(account)
      ? cached
      : account;
  }

  if (!queryClient.getQueryData(ACCOUNT_QUERY_KEY)) {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  }
  patchQueries(queryClient, ACCOUNT_QUERY_KEY, selectNewerAccount);
}
