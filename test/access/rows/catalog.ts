import { SIGNED_IN, type AccessRows } from '../accessTable';

export const catalog: AccessRows<'catalog'> = {
  getCatalog: {
    expected: SIGNED_IN,
    sendRequest: ({ api }) => api.catalog.getCatalog(),
  },
  getMostSoldProducts: {
    expected: { ...SIGNED_IN, admin: 'forbidden' },
    sendRequest: ({ api }) => api.catalog.getMostSoldProducts(),
  },
};
