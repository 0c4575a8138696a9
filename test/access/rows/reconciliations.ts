import { ADMIN, type AccessRows } from '../accessTable';

/** Covers a day without sales, so that it opens no discrepancy. */
const STATEMENT_UPLOAD = {
  query: {
    from_day: '2027-01-01',
    to_day: '2027-01-01',
    max_new_discrepancy_count: 0,
  },
  body: Buffer.from(
    'reference,date,amount,status\n7K4M-92QD,2027-01-01,10000,delivered',
  ),
};

export const reconciliations: AccessRows<'reconciliations'> = {
  previewReconciliation: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.reconciliations.previewReconciliation(STATEMENT_UPLOAD),
  },
  createReconciliation: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.reconciliations.createReconciliation(STATEMENT_UPLOAD),
  },
  listReconciliations: {
    expected: ADMIN,
    sendRequest: ({ api }) =>
      api.reconciliations.listReconciliations({ query: {} }),
  },
  getReconciliation: {
    expected: ADMIN,
    async sendRequest({ api }, { admin }) {
      const { id } =
        await admin.api.reconciliations.createReconciliation(STATEMENT_UPLOAD);
      return api.reconciliations.getReconciliation({ params: { id } });
    },
  },
  exportFindings: {
    expected: ADMIN,
    async sendRequest({ api }, { admin }) {
      const { id } =
        await admin.api.reconciliations.createReconciliation(STATEMENT_UPLOAD);
      return api.reconciliations.exportFindings({ params: { id }, query: {} });
    },
  },
  listFindings: {
    expected: ADMIN,
    async sendRequest({ api }, { admin }) {
      const { id } =
        await admin.api.reconciliations.createReconciliation(STATEMENT_UPLOAD);
      return api.reconciliations.listFindings({ params: { id }, query: {} });
    },
  },
};
