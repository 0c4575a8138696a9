import type {
  Account,
  BalanceRequest,
  BalanceRequestPage,
  Business,
} from '@ramal/core';
import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { AppServices } from '../appServices';
import { ACCOUNT_QUERY_KEY } from './account';
import { patchQueries } from './patchQueries';

export const BALANCE_REQUESTS_QUERY_KEY = ['balanceRequests'] as const;
const DECISIONS_QUERY_KEY = ['balanceRequestDecisions'] as const;

const VIEW_FILTERS = {
  open: { direction: 'incoming', status: 'open' },
  decided: { direction: 'incoming', status: 'decided' },
  sent: { direction: 'outgoing' },
} as const;

export type RequestView = keyof typeof VIEW_FILTERS;

type RequestPages = InfiniteData<BalanceRequestPage>;

export function getViewKey(view: RequestView) {
  return [...BALANCE_REQUESTS_QUERY_KEY, view];
}

export function getRequestListQuery(services: AppServices, view: RequestView) {
  return infiniteQueryOptions({
    queryKey: getViewKey(view),
    queryFn: ({ pageParam }) =>
      services.balanceRequests.listBalanceRequests({
        query: { ...VIEW_FILTERS[view], cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next_cursor,
  });
}

function compareNewestFirst(a: BalanceRequest, b: BalanceRequest): number {
  return a.created_at + a.id < b.created_at + b.id ? 1 : -1;
}

/** A request that belongs to a page not yet loaded is left to arrive with that page. */
function storeInPages(
  data: RequestPages,
  request: BalanceRequest,
): RequestPages {
  const targetPage = data.pages.find(
    ({ items, next_cursor }) =>
      next_cursor === null ||
      items.some(item => compareNewestFirst(request, item) < 0),
  );
  if (!targetPage) {
    return data;
  }
  const otherItems = targetPage.items.filter(item => item.id !== request.id);
  const items = [request, ...otherItems].sort(compareNewestFirst);
  return {
    ...data,
    pages: data.pages.map(page =>
      page === targetPage ? { ...page, items } : page,
    ),
  };
}

function mapItems(
  data: RequestPages,
  transform: (items: BalanceRequest[]) => BalanceRequest[],
): RequestPages {
  const pages = data.pages.map(page => ({
    ...page,
    items: transform(page.items),
  }));
  return { ...data, pages };
}

/** Whether every page is loaded, so that the totals can be computed on the phone. */
function isComplete({ pages }: RequestPages): boolean {
  return pages.at(-1)?.next_cursor === null;
}

function recomputeOpenTotals(data: RequestPages): RequestPages {
  if (!isComplete(data)) {
    return data;
  }
  const requests = data.pages.flatMap(page => page.items);
  const open_totals = {
    request_count: requests.length,
    amount_minor: requests.reduce((sum, item) => sum + item.amount_minor, 0),
  };
  return { ...data, pages: data.pages.map(page => ({ ...page, open_totals })) };
}

function cacheIncomingRequest(
  queryClient: QueryClient,
  request: BalanceRequest,
): void {
  const isOpen = request.status === 'open';
  const openKey = getViewKey('open');
  patchQueries<RequestPages>(queryClient, openKey, data =>
    recomputeOpenTotals(
      isOpen
        ? storeInPages(data, request)
        : mapItems(data, items => items.filter(item => item.id !== request.id)),
    ),
  );
  if (!isOpen) {
    patchQueries<RequestPages>(queryClient, getViewKey('decided'), data =>
      storeInPages(data, request),
    );
  }

  const openPages = queryClient.getQueryData<RequestPages>(openKey);
  if (openPages && !isComplete(openPages)) {
    void queryClient.invalidateQueries({ queryKey: openKey });
  }
}

/** Stores `request` in the lists that it belongs to. An open copy never replaces a decided one. */
export function cacheBalanceRequest(
  queryClient: QueryClient,
  request: BalanceRequest,
): void {
  const decisionKey = [...DECISIONS_QUERY_KEY, request.id];
  if (request.status !== 'open') {
    queryClient.setQueryData(decisionKey, request.status);
  } else if (queryClient.getQueryData(decisionKey)) {
    return;
  }

  const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
  if (request.business_id === account?.business_id) {
    patchQueries<RequestPages>(queryClient, getViewKey('sent'), data =>
      storeInPages(data, request),
    );
  } else {
    cacheIncomingRequest(queryClient, request);
  }
}

/** Keeps the balance that an open request shows in step with its business. */
export function cacheRequesterBalance(
  queryClient: QueryClient,
  business: Business,
): void {
  patchQueries<RequestPages>(queryClient, getViewKey('open'), data =>
    mapItems(data, items =>
      items.map(item =>
        item.business_id === business.id
          ? { ...item, business_balance_minor: business.balance_minor }
          : item,
      ),
    ),
  );
}
