import type { catalogRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { listMostSoldProductIds } from './catalogQueries';
import { getCatalogResponse } from './catalogResponse';

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  getCatalog: ({ context }) => getCatalogResponse(context),
  getMostSoldProducts: async ({ context, user }) => ({
    product_ids: await listMostSoldProductIds(context.db, user.business_id),
  }),
};
