/** A user's copy of their own data. It holds no credentials and no PIN codes. */
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { loadTransactions } from '../history/loadTransactions';
import type { FileDownload } from '../http/handlers';
import { getBusiness } from '../network/businessQueries';

/** Keeps the file within a phone's memory. History's export covers older transactions. */
const MAX_ROWS_PER_LIST = 2_000;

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
    .limit(MAX_ROWS_PER_LIST)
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
      .limit(MAX_ROWS_PER_LIST)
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
    max_rows_per_list: MAX_ROWS_PER_LIST,
    network,
    user,
    devices: await db
      .selectFrom('sessions')
      .select(['device_name', 'created_at', 'last_used_at'])
      .where('user_id', '=', userId)
      .orderBy('id', 'desc')
      .limit(MAX_ROWS_PER_LIST)
      .execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['type', 'payload', 'created_at'])
      .where('user_id', '=', userId)
      .orderBy('created_at', 'desc')
      .limit(MAX_ROWS_PER_LIST)
      .execute(),
    ...(user.business_id && (await loadBusinessData(db, user.business_id))),
  };
  return {
    fileName: 'ramal-data.json',
    contentType: 'application/json',
    content: Buffer.from(JSON.stringify(data, null, 2)),
  };
}
