import { queryOptions } from '@tanstack/react-query';
import type { AppServices } from '../appServices';

export const CATALOG_QUERY_KEY = ['catalog'] as const;

const STALE_TIME_MS = 5 * 60_000;

/** The catalog can be megabytes, so it is refetched only when stale. */
export function getCatalogQuery(services: AppServices) {
  return queryOptions({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => services.catalog.getCatalog(),
    staleTime: STALE_TIME_MS,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}
