import type { TransactionRange, transactionRoutes } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { assertCanViewBusiness } from '../network/scope';
import { exportTransactions } from './exportTransactions';
import { listTransactions } from './listTransactions';
import { getTransactionDetail } from './transactionDetail';
import { getTransactionSummary } from './transactionSummary';

/** Sets `business_id` to a business that `user` may view. Only an admin's can stay unset. */
async function applyScope<Query extends TransactionRange>(
  { db }: ServerContext,
  user: SessionUser,
  query: Query,
): Promise<Query> {
  if (query.business_id) {
    await assertCanViewBusiness(db, user, query.business_id);
    return query;
  }
  return user.role === 'admin'
    ? query
    : { ...query, business_id: user.business_id };
}

export const transactionHandlers: Handlers<typeof transactionRoutes> = {
  listTransactions: async ({ context, user, query }) =>
    listTransactions(context, await applyScope(context, user, query)),
  getTransactionSummary: async ({ context, user, query }) =>
    getTransactionSummary(context, await applyScope(context, user, query)),
  exportTransactions: async ({ context, user, query }) =>
    exportTransactions(
      context,
      await applyScope(context, user, query),
      query.locale ?? user.locale ?? 'es',
    ),
  getTransaction: ({ context, user, params }) =>
    getTransactionDetail(context.db, user, params.id),
};
