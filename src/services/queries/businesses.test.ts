import { QueryClient } from '@tanstack/react-query';
import {
  cacheBusiness,
  findCachedBusiness,
  getBusinessListQuery,
} from './businesses';

const LISTED_SHOP = { id: 'shop', version: 5, balance_minor: 1_000 };

async function setUpCachedList() {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const services = {
    businesses: {
      listBusinesses: async () => ({ items: [LISTED_SHOP], next_cursor: null }),
    },
  };
  const listQuery = getBusinessListQuery(services, {});
  await queryClient.fetchInfiniteQuery(listQuery);
  return {
    queryClient,
    getListState: () => queryClient.getQueryState(listQuery.queryKey),
  };
}

describe('cacheBusiness', () => {
  it('replaces the listed copy with a newer one', async () => {
    const { queryClient, getListState } = await setUpCachedList();
    const newerShop = { ...LISTED_SHOP, version: 6, balance_minor: 31_000 };

    cacheBusiness(queryClient, newerShop);

    expect(getListState().data.pages[0].items).toEqual([newerShop]);
  });

  it('ignores an older copy', async () => {
    const { queryClient } = await setUpCachedList();

    cacheBusiness(queryClient, {
      ...LISTED_SHOP,
      version: 4,
      balance_minor: 0,
    });

    expect(findCachedBusiness(queryClient, 'shop')).toEqual(LISTED_SHOP);
  });

  it('invalidates the list when a business outside it changes', async () => {
    const { queryClient, getListState } = await setUpCachedList();

    cacheBusiness(queryClient, { ...LISTED_SHOP, id: 'other-shop' });

    expect(getListState().isInvalidated).toBe(true);
  });
});
