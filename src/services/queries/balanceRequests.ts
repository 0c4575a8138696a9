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
import {
  compareNewestFirst,
  CURSOR_PAGING_OPTIONS,
  flattenPages,
  removeItem,
  replaceItems,
  upsertItem,
} from './pages';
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

export function getRequestListKey(view: RequestView) {
  return [...BALANCE_REQUESTS_QUERY_KEY, view];
}

export function getRequestListQuery(services: AppServices, view: RequestView) {
  return infiniteQueryOptions({
    queryKey: getRequestListKey(view),
    queryFn: ({ pageParam }) =>
      services.balanceRequests.listBalanceRequests({
        query: { ...VIEW_FILTERS[view], cursor: pageParam },
      }),
    ...CURSOR_PAGING_OPTIONS,
  });
}

/** Whether every page is loaded, so that the totals can be computed on the phone. */
function isComplete({ pages }: RequestPages): boolean {
  return pages.at(-1)?.next_cursor === null;
}

function recomputeOpenTotals(data: RequestPages): RequestPages {
  if (!isComplete(data)) {
    return data;
  }
  const requests = flattenPages(data);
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
  const openKey = getRequestListKey('open');
  patchQueries<RequestPages>(queryClient, openKey, data =>
    recomputeOpenTotals(
      isOpen
        ? upsertItem(data, request, compareNewestFirst)
        : removeItem(data, request.id),
    ),
  );
  if (!isOpen) {
    patchQueries<RequestPages>(
      queryClient,
      getRequestListKey('decided'),
      data => upsertItem(data, request, compareNewestFirst),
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
    patchQueries<RequestPages>(queryClient, getRequestListKey('sent'), data =>
      upsertItem(data, request, compareNewestFirst),
    );
  } else {
    cacheIncomingRequest(queryClient, request);
  }
}

/** Keeps the balance that an open request shows in sync with its business. */
export function cacheRequesterBalance(
  queryClient: QueryClient,
  business: Business,
): void {
  patchQueries<RequestPages>(queryClient, getRequestListKey('open'), data =>
    replaceItems(data, ({ items }) =>
      items.map(item =>
        item.business_id === business.id
          ? { ...item, business_balance_minor: business.balance_minor }
          : item,
      ),
    ),
  );
}
