import {
  buildApprovalRequest,
  requestBalance,
} from '../../support/networkFixtures';
import {
  MANAGERS,
  NO_SELLERS,
  OWN_RECORDS,
  OWN_WALLET,
  OWNER_AND_MANAGERS,
  type AccessRows,
  type Caller,
} from '../accessTable';

/** Opens a new request if an earlier caller decided the previous one. */
async function ensureOpenRequest(owner: Caller) {
  const { items } = await owner.api.balanceRequests.listBalanceRequests({
    query: { status: 'open' },
  });
  return items[0] ?? requestBalance(owner);
}

export const balanceRequests: AccessRows<'balanceRequests'> = {
  listBalanceRequests: {
    expected: { ...OWN_RECORDS, parent: 'sees_owner', admin: 'sees_owner' },
    sendRequest: ({ api }) =>
      api.balanceRequests.listBalanceRequests({ query: {} }),
  },
  createBalanceRequest: {
    expected: {
      ...OWN_WALLET,
      unrelated: 'no_distributor',
      grandparent: 'no_distributor',
      owner: 'request_already_open',
    },
    sendRequest: ({ api }) =>
      api.balanceRequests.createBalanceRequest({
        body: { amount_minor: 1_000 },
      }),
  },
  approveBalanceRequest: {
    expected: MANAGERS,
    async sendRequest({ api }, { owner }) {
      const { id } = await ensureOpenRequest(owner);
      return api.balanceRequests.approveBalanceRequest(
        buildApprovalRequest({ id }),
      );
    },
  },
  resolveApproval: {
    expected: { ...NO_SELLERS, parent: 'sees_owner' },
    async sendRequest({ api }, { owner, parent }) {
      const approval = buildApprovalRequest(await ensureOpenRequest(owner));
      await parent.api.balanceRequests.approveBalanceRequest(approval);
      return api.balanceRequests.resolveApproval({ body: approval.body });
    },
  },
  rejectBalanceRequest: {
    expected: MANAGERS,
    async sendRequest({ api }, { owner }) {
      const { id } = await ensureOpenRequest(owner);
      return api.balanceRequests.rejectBalanceRequest({
        params: { id },
        body: {},
      });
    },
  },
  cancelBalanceRequest: {
    expected: {
      ...OWNER_AND_MANAGERS,
      parent: 'forbidden',
      admin: 'forbidden',
    },
    async sendRequest({ api }, { owner }) {
      const { id } = await ensureOpenRequest(owner);
      return api.balanceRequests.cancelBalanceRequest({ params: { id } });
    },
  },
};
