import type { transferRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { resolveClientRequest } from '../ledger/clientRequests';
import { createTransfer } from './createTransfer';
import { getTransfer } from './transferQueries';

export const transferHandlers: Handlers<typeof transferRoutes> = {
  createTransfer: ({ context, user, body }) =>
    createTransfer(context, user, body),
  async resolveTransfer({ context: { db }, user, body }) {
    const transferId = await resolveClientRequest(db, {
      user,
      clientRequestId: body.client_request_id,
      operation: 'transfer',
    });
    return { transfer: transferId ? await getTransfer(db, transferId) : null };
  },
};
