import { buildTransferRequest } from '../../support/networkFixtures';
import { MANAGERS, NO_SELLERS, type AccessRows } from '../accessTable';

export const transfers: AccessRows<'transfers'> = {
  createTransfer: {
    expected: { ...MANAGERS, owner: 'not_found' },
    sendRequest: ({ api }, { owner, parent }) =>
      api.transfers.createTransfer(buildTransferRequest(owner, parent, 1_000)),
  },
  resolveTransfer: {
    expected: { ...NO_SELLERS, parent: 'sees_owner' },
    sendRequest: ({ api }, { transferRequest }) =>
      api.transfers.resolveTransfer(transferRequest),
  },
};
