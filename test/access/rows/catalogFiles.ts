import { ADMIN, type AccessRows } from '../accessTable';

export const catalogFiles: AccessRows<'catalogFiles'> = {
  previewCatalogImport: {
    expected: ADMIN,
    async sendRequest({ api }, { admin }) {
      const body = await admin.api.catalogFiles.exportCatalog({ query: {} });
      return api.catalogFiles.previewCatalogImport({ body });
    },
  },
  importCatalog: {
    expected: ADMIN,
    async sendRequest({ api }, { admin }) {
      const body = await admin.api.catalogFiles.exportCatalog({ query: {} });
      const { plan } = await admin.api.catalogFiles.previewCatalogImport({
        body,
      });
      return api.catalogFiles.importCatalog({
        query: { fingerprint: String(plan?.fingerprint) },
        body,
      });
    },
  },
  exportCatalog: {
    expected: ADMIN,
    sendRequest: ({ api }) => api.catalogFiles.exportCatalog({ query: {} }),
  },
};
