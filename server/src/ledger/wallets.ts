import { getNetworkDay, type Wallet } from '@ramal/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { appendEvent } from './events';
import { runWalletTransaction } from './walletTransaction';

/** Selects the API's wallet record. Callers filter on `wallets`. */
export function selectWallets({ db, clock, network }: ServerContext) {
  const today = getNetworkDay(clock.now(), network.time_zone);
  return db
    .selectFrom('wallets')
    .innerJoin('businesses', 'businesses.id', 'wallets.business_id')
    .leftJoin('daily_sales', join =>
      join
        .onRef('daily_sales.business_id', '=', 'wallets.business_id')
        .on('daily_sales.day', '=', today),
    )
    .selectAll('wallets')
    .select([
      'businesses.credit_limit_minor',
      sql<Wallet['today']>`json_build_object(
        'day', ${today}::text,
        'sale_count', coalesce(daily_sales.sale_count, 0),
        'face_value_minor', coalesce(daily_sales.face_value_minor, 0)
      )`.as('today'),
    ]);
}

export function getWallet(
  context: ServerContext,
  businessId: string,
): Promise<Wallet> {
  return selectWallets(context)
    .where('wallets.business_id', '=', businessId)
    .executeTakeFirstOrThrow();
}

export async function setLowBalanceThreshold(
  context: ServerContext,
  businessId: string,
  thresholdMinor: number,
): Promise<Wallet> {
  await runWalletTransaction(context, [businessId], async transaction => {
    await transaction.db
      .updateTable('wallets')
      .set({ low_balance_threshold_minor: thresholdMinor })
      .where('business_id', '=', businessId)
      .execute();
    await appendEvent(transaction, businessId, 'business', businessId);
  });
  return getWallet(context, businessId);
}
