import { randomUUID } from 'node:crypto';
import { ADMIN, type AccessRows } from '../accessTable';

export const deposits: AccessRows<'deposits'> = {
  listDeposits: {
    expected: ADMIN,
    sendRequest: ({ api }) => api.deposits.listDeposits({ query: {} }),
  },
  reverseDeposit: {
    expected: ADMIN,
    async sendRequest({ api, pin }, { server, parent }) {
      const { id } = await server.db
        .selectFrom('deposits')
        .select('id')
        .where('business_id', '=', parent.businessId)
        .executeTakeFirstOrThrow();
      return api.deposits.reverseDeposit({
        params: { id },
        body: { client_request_id: randomUUID(), pin, note: 'Mistyped' },
      });
    },
  },
};
