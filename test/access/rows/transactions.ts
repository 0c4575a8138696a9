import { OWNER_AND_MANAGERS, VIEWERS, type AccessRows } from '../accessTable';

export const transactions: AccessRows<'transactions'> = {
  listTransactions: {
    expected: OWNER_AND_MANAGERS,
    sendRequest: ({ api }, { owner }) =>
      api.transactions.listTransactions({
        query: { business_id: owner.businessId },
      }),
  },
  getTransactionSummary: {
    expected: VIEWERS,
    sendRequest: ({ api }, { owner }) =>
      api.transactions.getTransactionSummary({
        query: { business_id: owner.businessId },
      }),
  },
  exportTransactions: {
    expected: VIEWERS,
    sendRequest: ({ api }, { owner }) =>
      api.transactions.exportTransactions({
        query: { business_id: owner.businessId },
      }),
  },
  getTransaction: {
    expected: OWNER_AND_MANAGERS,
    sendRequest: ({ api }, { sale }) =>
      api.transactions.getTransaction({ params: { id: sale.id } }),
  },
};
