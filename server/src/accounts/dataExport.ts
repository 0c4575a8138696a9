/** A user's copy of their own data. It holds no credentials and no PIN codes. */
import { DATA_EXPORT_ROW_LIMIT } from '@ramal/core';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { loadTransactions } from '../history/loadTransactions';
import type { FileDownload } from '../http/handlers';
import { getBusiness } from '../network/businessQueries';

async function loadBusinessData(db: Database, businessId: string) {
  const wallet = await db
    .selectFrom('wallets')
    .select(['id', 'version'])
    .where('business_id', '=', businessId)
    .executeTakeFirstOrThrow();
  const entries = await db
    .selectFrom('ledger_entries')
    .select('id')
    .where('wallet_id', '=', wallet.id)
    .orderBy('wallet_version', 'desc')
    .limit(DATA_EXPORT_ROW_LIMIT)
    .execute();
  return {
    business: await getBusiness(db, businessId),
    balance_requests: await db
      .selectFrom('balance_requests')
      .select([
        'amount_minor',
        'note',
        'status',
        'rejection_reason',
        'created_at',
        'decided_at',
      ])
      .where('business_id', '=', businessId)
      .orderBy('created_at', 'desc')
      .execute(),
    total_transaction_count: wallet.version,
    transactions: await loadTransactions(
      db,
      entries.map(entry => entry.id),
    ),
  };
}

export async function exportPersonalData(
  { db, clock, network }: ServerContext,
  userId: string,
): Promise<FileDownload> {
  const user = await db
    .selectFrom('users')
    .select([
      'id',
      'role',
      'display_name',
      'phone',
      'email',
      'locale',
      'business_id',
      'privacy_accepted_at',
      'created_at',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const data = {
    exported_at: clock.now(),
    row_limits: {
      transactions: DATA_EXPORT_ROW_LIMIT,
      notifications: DATA_EXPORT_ROW_LIMIT,
    },
    network,
    user,
    devices: await db
      .selectFrom('sessions')
      .select(['device_name', 'created_at', 'last_used_at'])
      .where('user_id', '=', userId)
      .orderBy('id', 'desc')
      .execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['type', 'payload', 'created_at'])
      .where('user_id', '=', userId)
      .orderBy('created_at', 'desc')
      .limit(DATA_EXPORT_ROW_LIMIT)
      .execute(),
    ...(user.business_id && (await loadBusinessData(db, user.business_id))),
  };
  return {
    fileName: 'ramal-data.json',
    contentType: 'application/json',
    content: Buffer.from(JSON.stringify(data, null, 2)),
  };
}
