import type { catalogFileRoutes, productRoutes } from '@ramal/core/admin';
import type { Handlers } from '../http/handlers';
import { createProduct, updateProduct } from './editProducts';
import { exportCatalog } from './exportCatalog';
import { importCatalog, previewCatalogImport } from './importCatalog';
import { listProducts } from './listProducts';
import { listOperators, switchOperator } from './operators';

export const productHandlers: Handlers<typeof productRoutes> = {
  listProducts: ({ context, query }) => listProducts(context.db, query),
  createProduct: ({ context, user, body }) =>
    createProduct(context, user.id, body),
  updateProduct: ({ context, user, params, body }) =>
    updateProduct(context, user.id, params.id, body),
  listOperators: async ({ context }) => ({
    operators: await listOperators(context.db),
  }),
  switchOperator: ({ context, user, body }) =>
    switchOperator(context, user.id, body),
};

export const catalogFileHandlers: Handlers<typeof catalogFileRoutes> = {
  previewCatalogImport: ({ context, body }) =>
    previewCatalogImport(context, body),
  importCatalog: ({ context, user, query, body }) =>
    importCatalog(context, user.id, body, query.fingerprint),
  exportCatalog: ({ context, query }) => exportCatalog(context, query.locale),
};
