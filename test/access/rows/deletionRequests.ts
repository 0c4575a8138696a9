import { ADMIN, type AccessRows } from '../accessTable';

export const deletionRequests: AccessRows<'deletionRequests'> = {
  listDeletionRequests: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.deletionRequests.listDeletionRequests({ query: {} }),
  },
  cancelDeletionRequest: {
    expected: ADMIN,
    async sendRequest({ api }, { server, parent }) {
      const user = await server.createShop({
        parent_business_id: parent.businessId,
      });
      await user.api.account.requestDeletion();
      return api.deletionRequests.cancelDeletionRequest({
        params: { id: user.userId },
      });
    },
  },
};
