import type { saleRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { resolveClientRequest } from '../ledger/clientRequests';
import { createSale } from './createSale';
import { revealPinCodes } from './revealPinCodes';
import { getSale } from './saleRows';

export const saleHandlers: Handlers<typeof saleRoutes> = {
  createSale: ({ context, user, body }) => createSale(context, user, body),
  async resolveSale({ context: { db }, user, body }) {
    const saleId = await resolveClientRequest(db, {
      user,
      clientRequestId: body.client_request_id,
      operation: 'sale',
    });
    return { sale: saleId ? await getSale(db, saleId) : null };
  },
  revealPinCodes: async ({ context, user, params }) => ({
    pins: await revealPinCodes(context, user, params.id),
  }),
};
