import type { NetworkSettings } from '@ramal/core';
import type { Database } from '../database/connection';

export function findNetworkSettings(
  db: Database,
): Promise<NetworkSettings | undefined> {
  return db
    .selectFrom('network')
    .select(['currency', 'currency_decimals', 'time_zone', 'calling_code'])
    .executeTakeFirst();
}

export async function loadNetworkSettings(
  db: Database,
): Promise<NetworkSettings> {
  const network = await findNetworkSettings(db);
  if (!network) {
    throw new Error(
      'The database has no network. Run: npm run set-up-network -w server',
    );
  }
  return network;
}

/** Fails if the network is already set up: its settings never change. */
export async function insertNetworkSettings(
  db: Database,
  network: NetworkSettings,
): Promise<void> {
  await db.insertInto('network').values(network).execute();
}
