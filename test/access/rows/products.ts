import { ADMIN, type AccessRows } from '../accessTable';

export const products: AccessRows<'products'> = {
  listProducts: {
    expected: ADMIN,
    sendRequest: ({ api }) => api.products.listProducts({ query: {} }),
  },
  createProduct: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.products.createProduct({
        body: {
          provider_code: 'ACCESS-1',
          category_id: 'pins',
          operator_name: 'Xbox',
          name: 'Gift card',
          input_type: 'none',
          face_value_minor: 30_000,
          discount_bps: 300,
        },
      }),
  },
  updateProduct: {
    expected: ADMIN,
    sendRequest: ({ api }, { product }) =>
      api.products.updateProduct({
        params: { id: product.id },
        body: { available: false },
      }),
  },
  listOperators: {
    expected: ADMIN,
    sendRequest: ({ api }) => api.products.listOperators(),
  },
  switchOperator: {
    expected: ADMIN,
    sendRequest: ({ api }, { product }) =>
      api.products.switchOperator({
        body: { operator_name: product.operator_name, available: true },
      }),
  },
};
