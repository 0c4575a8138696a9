import { createQueryClient } from '../session/queryClient';
import { cacheProducts, CATALOG_QUERY_KEY } from './catalog';

const PRODUCT = { id: 'claro', available: true, version: 5 };

function applyChanges(changes) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(CATALOG_QUERY_KEY, {
    version: 5,
    categories: [],
    products: [PRODUCT],
  });
  cacheProducts(queryClient, changes);
  return queryClient.getQueryData(CATALOG_QUERY_KEY).products;
}

beforeEach(() => jest.useFakeTimers());

test('a newer product replaces the cached one', () => {
  const newer = { ...PRODUCT, available: false, version: 6 };
  expect(applyChanges({ products: [newer] })).toEqual([newer]);
});

test('an older product is ignored', () => {
  expect(
    applyChanges({ products: [{ ...PRODUCT, available: false, version: 4 }] }),
  ).toEqual([PRODUCT]);
});

test('a retired product is removed', () => {
  expect(applyChanges({ products: [], retiredProductIds: ['claro'] })).toEqual(
    [],
  );
});
