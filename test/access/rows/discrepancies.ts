import { randomUUID } from 'node:crypto';
import { buildSaleRequest } from '../../support/fixtures';
import { ADMIN, ADMIN_SEES_OWNER, type AccessRows } from '../accessTable';

export const discrepancies: AccessRows<'discrepancies'> = {
  checkSaleStatus: {
    expected: ADMIN_SEES_OWNER,
    sendRequest: ({ api }, { sale }) =>
      api.discrepancies.checkSaleStatus({ params: { id: sale.id } }),
  },
  listDiscrepancies: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.discrepancies.listDiscrepancies({ query: {} }),
  },
  resolveDiscrepancy: {
    expected: ADMIN_SEES_OWNER,
    async sendRequest({ api, pin }, { server, admin, owner }) {
      const sale = await owner.api.sales.createSale(
        buildSaleRequest(await server.createProduct()),
      );
      server.provider.reverseOrder(sale.reference);
      const { discrepancy } = await admin.api.discrepancies.checkSaleStatus({
        params: { id: sale.id },
      });
      return api.discrepancies.resolveDiscrepancy({
        params: { id: String(discrepancy?.id) },
        body: { client_request_id: randomUUID(), pin, resolution: 'write_off' },
      });
    },
  },
};
