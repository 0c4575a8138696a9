import type { catalogRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { getCatalog, listMostSoldProductIds } from './catalogQueries';

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  getCatalog: ({ context }) => getCatalog(context.db),
  getMostSoldProducts: async ({ context, user }) => ({
    product_ids: await listMostSoldProductIds(context.db, user.business_id),
  }),
};
