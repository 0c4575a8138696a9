import { QueryClient } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from './account';
import { cacheBalanceRequest, getRequestListKey } from './balanceRequests';

const OPEN_REQUEST = {
  id: 'request-1',
  business_id: 'shop',
  amount_minor: 20_000,
  status: 'open',
  created_at: '2027-03-10T17:00:00.000Z',
};
const APPROVED_REQUEST = { ...OPEN_REQUEST, status: 'approved' };

/** Caches `requests` in order on a distributor's phone, and returns the first page of each view. */
function cacheRequests(...requests) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const views = ['open', 'decided', 'sent'];
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, { business_id: 'distributor' });
  for (const view of views) {
    queryClient.setQueryData(getRequestListKey(view), {
      pages: [{ items: [], next_cursor: null }],
      pageParams: [undefined],
    });
  }

  requests.forEach(request => cacheBalanceRequest(queryClient, request));
  return Object.fromEntries(
    views.map(view => [
      view,
      queryClient.getQueryData(getRequestListKey(view)).pages[0],
    ]),
  );
}

describe('cacheBalanceRequest', () => {
  it('counts a repeated open request once', () => {
    const { open } = cacheRequests(OPEN_REQUEST, OPEN_REQUEST);

    expect(open.open_totals).toEqual({
      request_count: 1,
      amount_minor: 20_000,
    });
  });

  it('moves a decided request to the decided list', () => {
    const { open, decided } = cacheRequests(OPEN_REQUEST, APPROVED_REQUEST);

    expect(open.items).toEqual([]);
    expect(decided.items).toEqual([APPROVED_REQUEST]);
  });

  it('ignores an open copy that arrives after the decision', () => {
    const { open } = cacheRequests(APPROVED_REQUEST, OPEN_REQUEST);

    expect(open.items).toEqual([]);
  });

  it("lists the business's own request as sent", () => {
    const ownRequest = { ...OPEN_REQUEST, business_id: 'distributor' };

    expect(cacheRequests(ownRequest)).toMatchObject({
      open: { items: [] },
      sent: { items: [ownRequest] },
    });
  });
});
