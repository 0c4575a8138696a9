import type { NetworkSettings } from '@ramal/core';
import { connectDatabase } from '../server/src/database/connection';
import { migrateDatabase } from '../server/src/database/migrate';
import { createLogger } from '../server/src/logger';
import {
  findNetworkSettings,
  insertNetworkSettings,
} from '../server/src/network/networkSettings';
import { createPoolConfig } from '../server/src/settings';

export const COLOMBIAN_NETWORK: NetworkSettings = {
  currency: 'COP',
  currency_decimals: 0,
  time_zone: 'America/Bogota',
  calling_code: '57',
};

export const MEXICAN_NETWORK: NetworkSettings = {
  currency: 'MXN',
  currency_decimals: 2,
  time_zone: 'America/Mexico_City',
  calling_code: '52',
};

/** Migrates the database, and sets up `network` unless it already has one. */
export async function initializeDatabase(
  databaseUrl: string,
  network: NetworkSettings,
): Promise<{ isNew: boolean }> {
  const config = createPoolConfig(databaseUrl, 1);
  const { db } = connectDatabase(config, createLogger('warn'));
  try {
    await migrateDatabase(db);
    const isNew = !(await findNetworkSettings(db));
    if (isNew) {
      await insertNetworkSettings(db, network);
    }
    return { isNew };
  } finally {
    await db.destroy();
  }
}
