import { connectDatabase } from '../server/src/database/connection';
import { createLogger } from '../server/src/logger';
import { createPoolConfig } from '../server/src/settings';
import type { PastDelivery } from './provider';

const MAX_DELIVERY_COUNT = 100_000;

/** Returns the latest succeeded sales, which a fake provider that starts empty would deny. */
export async function loadPastDeliveries(
  databaseUrl: string,
): Promise<PastDelivery[]> {
  const { db } = connectDatabase(
    createPoolConfig(databaseUrl, 1),
    createLogger('warn'),
  );
  try {
    const sales = await db
      .selectFrom('sales')
      .select([
        'reference',
        'provider_ref',
        'amount_minor',
        'delivered_quantity',
        'settled_at',
      ])
      .where('status', '=', 'succeeded')
      .$narrowType<{
        provider_ref: string;
        delivered_quantity: number;
        settled_at: string;
      }>()
      .orderBy('created_at', 'desc')
      .limit(MAX_DELIVERY_COUNT)
      .execute();
    return sales.reverse().map(({ settled_at, ...sale }) => ({
      ...sale,
      delivered_at: new Date(settled_at),
    }));
  } finally {
    await db.destroy();
  }
}
