import type {
  Business,
  BusinessFilters,
  BusinessPage,
  NetworkSummary,
} from '@ramal/core';
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { filterBusinesses } from '../../utils/filterBusinesses';
import type { AppServices } from '../appServices';
import { cacheRequesterBalance } from './balanceRequests';
import { CURSOR_PAGING_OPTIONS, flattenPages, replaceItems } from './pages';
import { patchQueries, updateQueries } from './patchQueries';
import { invalidateBusinessTransactions } from './transactions';

export const BUSINESSES_QUERY_KEY = ['businesses'] as const;
const LISTS_QUERY_KEY = [...BUSINESSES_QUERY_KEY, 'list'] as const;
const UNFILTERED_LIST_QUERY_KEY = [...LISTS_QUERY_KEY, 'unfiltered'] as const;
const DETAILS_QUERY_KEY = [...BUSINESSES_QUERY_KEY, 'detail'] as const;
const DAILY_SALES_QUERY_KEY = [...BUSINESSES_QUERY_KEY, 'dailySales'] as const;
const SUMMARY_QUERY_KEY = [...BUSINESSES_QUERY_KEY, 'summary'] as const;

export const PERSISTED_BUSINESS_QUERY_KEYS = [
  SUMMARY_QUERY_KEY,
  UNFILTERED_LIST_QUERY_KEY,
  DETAILS_QUERY_KEY,
  DAILY_SALES_QUERY_KEY,
];

type BusinessPages = InfiniteData<BusinessPage>;

export function getBusinessListQuery(
  services: AppServices,
  filters: BusinessFilters,
) {
  const hasFilters = Object.values(filters).some(Boolean);
  return infiniteQueryOptions({
    queryKey: hasFilters
      ? [...LISTS_QUERY_KEY, filters]
      : UNFILTERED_LIST_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      services.businesses.listBusinesses({
        query: { ...filters, cursor: pageParam },
      }),
    ...CURSOR_PAGING_OPTIONS,
  });
}

function selectNewerBusiness(
  cached: Business | undefined,
  received: Business,
): Business {
  return cached && cached.version > received.version ? cached : received;
}

function listCachedCopies(queryClient: QueryClient): Business[] {
  const details = queryClient
    .getQueriesData<Business>({ queryKey: DETAILS_QUERY_KEY })
    .flatMap(([, business]) => business ?? []);
  const listedBusinesses = queryClient
    .getQueriesData<BusinessPages>({ queryKey: LISTS_QUERY_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  const summary = queryClient.getQueryData<NetworkSummary>(SUMMARY_QUERY_KEY);
  return [
    ...details,
    ...listedBusinesses,
    ...(summary?.low_balance_businesses ?? []),
  ];
}

/** Returns the newest copy of a business that any cached query holds. */
export function findCachedBusiness(
  queryClient: QueryClient,
  id: string,
): Business | undefined {
  return listCachedCopies(queryClient)
    .filter(business => business.id === id)
    .reduce<Business | undefined>(selectNewerBusiness, undefined);
}

/** Returns the cached businesses that match `filters`. The server may have more. */
export function findCachedMatches(
  queryClient: QueryClient,
  filters: BusinessFilters,
): Business[] {
  const businessesById = new Map<string, Business>();
  for (const copy of listCachedCopies(queryClient)) {
    businessesById.set(
      copy.id,
      selectNewerBusiness(businessesById.get(copy.id), copy),
    );
  }
  return filterBusinesses([...businessesById.values()], filters);
}

export function getBusinessQuery(services: AppServices, id: string) {
  return queryOptions({
    queryKey: [...DETAILS_QUERY_KEY, id],
    async queryFn({ client }) {
      const business = await services.businesses.getBusiness({
        params: { id },
      });
      return selectNewerBusiness(findCachedBusiness(client, id), business);
    },
  });
}

export function getDailySalesQuery(services: AppServices, id: string) {
  return queryOptions({
    queryKey: [...DAILY_SALES_QUERY_KEY, id],
    queryFn: () =>
      services.businesses.getBusinessDailySales({ params: { id } }),
  });
}

export function getNetworkSummaryQuery(services: AppServices) {
  return queryOptions({
    queryKey: SUMMARY_QUERY_KEY,
    queryFn: () => services.businesses.getNetworkSummary(),
  });
}

function replaceBusiness(items: Business[], business: Business): Business[] {
  return items.map(item =>
    item.id === business.id ? selectNewerBusiness(item, business) : item,
  );
}

/**
 * Replaces every cached copy of `business`, unless a newer one is cached. Totals and list
 * membership cannot be derived from one record, so their queries are marked as invalid.
 */
export function cacheBusiness(
  queryClient: QueryClient,
  business: Business,
): void {
  const { id } = business;
  if (
    selectNewerBusiness(findCachedBusiness(queryClient, id), business) !==
    business
  ) {
    return;
  }

  patchQueries<Business>(queryClient, [...DETAILS_QUERY_KEY, id], cached =>
    selectNewerBusiness(cached, business),
  );
  patchQueries<BusinessPages>(queryClient, LISTS_QUERY_KEY, data =>
    replaceItems(data, page => replaceBusiness(page.items, business)),
  );
  patchQueries<NetworkSummary>(queryClient, SUMMARY_QUERY_KEY, summary => ({
    ...summary,
    low_balance_businesses: replaceBusiness(
      summary.low_balance_businesses,
      business,
    ),
  }));
  cacheRequesterBalance(queryClient, business);

  for (const queryKey of [
    LISTS_QUERY_KEY,
    SUMMARY_QUERY_KEY,
    [...DAILY_SALES_QUERY_KEY, id],
  ]) {
    updateQueries(queryClient, queryKey, query => query.invalidate());
  }
  invalidateBusinessTransactions(queryClient, id);
}

/** Caches the response to the user's own change, and refetches the visible totals at once. */
export function cacheChangedBusiness(
  queryClient: QueryClient,
  business: Business,
): void {
  queryClient.setQueryData<Business>(
    [...DETAILS_QUERY_KEY, business.id],
    cached => selectNewerBusiness(cached, business),
  );
  cacheBusiness(queryClient, business);
  void queryClient.invalidateQueries({ queryKey: BUSINESSES_QUERY_KEY });
}
