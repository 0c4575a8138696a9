import { randomUUID } from 'node:crypto';
import { buildSaleRequest } from '../../support/fixtures';
import { buildBusinessRequest } from '../../support/networkFixtures';
import { ADMIN, ADMIN_SEES_OWNER, type AccessRows } from '../accessTable';

export const businessAdministration: AccessRows<'businessAdministration'> = {
  getBusinessDetail: {
    expected: ADMIN_SEES_OWNER,
    sendRequest: ({ api }, { owner }) =>
      api.businessAdministration.getBusinessDetail({
        params: { id: owner.businessId },
      }),
  },
  moveBusiness: {
    expected: ADMIN_SEES_OWNER,
    sendRequest: ({ api, pin }, { owner, unrelated }) =>
      api.businessAdministration.moveBusiness({
        params: { id: owner.businessId },
        body: {
          client_request_id: randomUUID(),
          pin,
          parent_business_id: unrelated.businessId,
        },
      }),
  },
  inviteOwner: {
    expected: ADMIN_SEES_OWNER,
    sendRequest: ({ api, pin }, { owner }) =>
      api.businessAdministration.inviteOwner({
        params: { id: owner.businessId },
        body: {
          ...buildBusinessRequest().body,
          client_request_id: randomUUID(),
          pin,
        },
      }),
  },
  writeOffDebt: {
    expected: ADMIN,
    async sendRequest({ api, pin }, { server, parent, product }) {
      const debtor = await server.createShop({
        parent_business_id: parent.businessId,
        credit_limit_minor: 50_000,
      });
      const { charged_minor } = await debtor.api.sales.createSale(
        buildSaleRequest(product),
      );
      return api.businessAdministration.writeOffDebt({
        params: { id: debtor.businessId },
        body: {
          client_request_id: randomUUID(),
          pin,
          amount_minor: charged_minor,
        },
      });
    },
  },
};
