import type { balanceRequestRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { resolveClientRequest } from '../ledger/clientRequests';
import { approveBalanceRequest } from './approveRequest';
import { createBalanceRequest } from './createRequest';
import { cancelBalanceRequest, rejectBalanceRequest } from './decideRequest';
import { getBalanceRequest, listBalanceRequests } from './requestQueries';

export const balanceRequestHandlers: Handlers<typeof balanceRequestRoutes> = {
  listBalanceRequests: ({ context, user, query }) =>
    listBalanceRequests(context.db, user, query),
  createBalanceRequest: ({ context, user, body }) =>
    createBalanceRequest(context, user, body),
  approveBalanceRequest: ({ context, user, params, body }) =>
    approveBalanceRequest(context, user, params.id, body),
  async resolveApproval({ context: { db }, user, body }) {
    const requestId = await resolveClientRequest(db, {
      user,
      clientRequestId: body.client_request_id,
      operation: 'approval',
    });
    return {
      request: requestId ? await getBalanceRequest(db, requestId) : null,
    };
  },
  rejectBalanceRequest: ({ context, user, params, body }) =>
    rejectBalanceRequest(context, user, params.id, body.reason),
  cancelBalanceRequest: ({ context, user, params }) =>
    cancelBalanceRequest(context, user, params.id),
};
