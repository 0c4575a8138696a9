import { buildSaleRequest } from '../../support/fixtures';
import { NOT_FOUND, OWN_WALLET, type AccessRows } from '../accessTable';

export const sales: AccessRows<'sales'> = {
  createSale: {
    expected: OWN_WALLET,
    sendRequest: ({ api }, { product, sale }) =>
      api.sales.createSale(
        buildSaleRequest(product, {
          client_request_id: sale.client_request_id,
        }),
      ),
  },
  resolveSale: {
    expected: OWN_WALLET,
    sendRequest: ({ api }, { sale }) =>
      api.sales.resolveSale({
        body: { client_request_id: sale.client_request_id },
      }),
  },
  revealPinCodes: {
    expected: { ...NOT_FOUND, owner: 'ok', admin: 'forbidden' },
    sendRequest: ({ api }, { sale }) =>
      api.sales.revealPinCodes({ params: { id: sale.id } }),
  },
};
