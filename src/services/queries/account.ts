import { queryOptions } from '@tanstack/react-query';
import type { AppServices } from '../appServices';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

export function getAccountQuery(services: AppServices) {
  return queryOptions({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => services.account.getAccount(),
  });
}
