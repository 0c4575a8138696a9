import type { transactionRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { assertCanViewBusiness, createNotFoundError } from '../network/scope';
import { listTransactions } from './listTransactions';
import { loadTransactions } from './loadTransactions';

export const transactionHandlers: Handlers<typeof transactionRoutes> = {
  listTransactions: ({ context, user, query }) =>
    listTransactions(context.db, user, query),
  async getTransaction({ context: { db }, user, params }) {
    const [transaction] = await loadTransactions(db, [params.id]);
    if (!transaction) {
      throw createNotFoundError();
    }
    await assertCanViewBusiness(db, user, transaction.business_id);
    return transaction;
  },
};
