import type { Catalog, Product } from '@ramal/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../appServices';
import { replaceData, updateQueries } from './patchQueries';

export const CATALOG_QUERY_KEY = ['catalog'] as const;
export const MOST_SOLD_QUERY_KEY = ['mostSoldProducts'] as const;

const MOST_SOLD_STALE_TIME_MS = 5 * 60_000;

function selectNewerCatalog(
  queryClient: QueryClient,
  catalog: Catalog,
): Catalog {
  const cached = queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);
  return cached && cached.version > catalog.version ? cached : catalog;
}

/** The catalog can be megabytes, so it is refetched only when invalidated. */
export function getCatalogQuery(services: AppServices) {
  return queryOptions({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: async ({ client }) =>
      selectNewerCatalog(client, await services.catalog.getCatalog()),
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}

export function getMostSoldQuery(services: AppServices) {
  return queryOptions({
    queryKey: MOST_SOLD_QUERY_KEY,
    queryFn: () => services.catalog.getMostSoldProducts(),
    staleTime: MOST_SOLD_STALE_TIME_MS,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

interface CatalogChanges {
  products: readonly Product[];
  retiredProductIds?: readonly string[];
  /** The catalog version that these changes bring the cache up to. */
  version?: number;
}

function mergeCatalogChanges(
  catalog: Catalog,
  {
    products,
    retiredProductIds = [],
    version = catalog.version,
  }: CatalogChanges,
): Catalog {
  if (version < catalog.version) {
    return catalog;
  }
  const productsById = new Map(
    catalog.products.map(product => [product.id, product]),
  );
  for (const product of products) {
    const cached = productsById.get(product.id);
    if (!cached || cached.version < product.version) {
      productsById.set(product.id, product);
    }
  }
  retiredProductIds.forEach(productId => productsById.delete(productId));
  return { ...catalog, version, products: [...productsById.values()] };
}

/** Merges `changes` into the cached catalog, if any. An older product never replaces a newer one. */
export function cacheProducts(
  queryClient: QueryClient,
  changes: CatalogChanges,
): void {
  updateQueries(queryClient, CATALOG_QUERY_KEY, query => {
    const catalog = queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);
    // An invalidated catalog lacks earlier changes, so it must not take their version.
    if (catalog && !query.state.isInvalidated) {
      replaceData(queryClient, query, mergeCatalogChanges(catalog, changes));
    }
  });
}
