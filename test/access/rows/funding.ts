import { randomUUID } from 'node:crypto';
import { buildBusinessRequest } from '../../support/networkFixtures';
import { ADMIN, type AccessRows } from '../accessTable';

export const funding: AccessRows<'funding'> = {
  createDistributor: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.funding.createDistributor(buildBusinessRequest()),
  },
  createDeposit: {
    expected: ADMIN,
    sendRequest: ({ api, pin }, { parent }) =>
      api.funding.createDeposit({
        body: {
          client_request_id: randomUUID(),
          pin,
          business_id: parent.businessId,
          amount_minor: 1_000,
          reference: randomUUID(),
        },
      }),
  },
};
