import {
  ApiError,
  type Page,
  type Transaction,
  type TransactionQuery,
} from '@ramal/core';
import { z } from 'zod';
import type { SessionUser } from '../accounts/sessions';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import { assertCanViewBusiness } from '../network/scope';
import { loadTransactions } from './loadTransactions';

export async function listTransactions(
  db: Database,
  user: SessionUser,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  const businessId = query.business_id ?? user.business_id;
  if (!businessId) {
    throw new ApiError('invalid_request', 'business_id is required for admins');
  }
  await assertCanViewBusiness(db, user, businessId);

  const walletId = db
    .selectFrom('wallets')
    .select('id')
    .where('business_id', '=', businessId);
  const beforeVersion = decodeCursor(query.cursor, z.int());
  const entries = await db
    .selectFrom('ledger_entries')
    .select('id')
    .where('wallet_id', '=', walletId)
    .where('wallet_version', '<', beforeVersion ?? Number.MAX_SAFE_INTEGER)
    .orderBy('wallet_version', 'desc')
    .limit(query.limit + 1)
    .execute();
  const entryIds = entries.map(entry => entry.id);
  const transactions = await loadTransactions(db, entryIds);
  return createPage(transactions, query.limit, item => item.wallet_version);
}
