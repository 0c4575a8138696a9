import type { NetworkSettings } from '@ramal/core';
import AsyncLock from 'async-lock';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import {
  createSessionLoader,
  type SessionLoader,
} from './accounts/sessionLoader';
import type { Clock } from './clock';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { EncodedJson } from './http/encodedJson';
import { createTaskTracker, type TaskTracker } from './jobs/taskTracker';
import type { Mailer } from './mail/mailer';
import { loadNetworkSettings } from './network/networkSettings';
import type { Provider } from './provider/provider';
import type { ProductTerms } from './sales/quoteSale';
import { verifyKeys } from './security/verifyKeys';
import type { Settings } from './settings';
import {
  createChangePublisher,
  type ChangePublisher,
} from './sync/changePublisher';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  settings: Settings;
  provider: Provider;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

/** What handlers, jobs and commands work with. It holds no data that another server needs. */
export interface ServerContext extends ServerDependencies {
  db: Database;
  /** The pool under `db`, for prepared statements on hot paths. */
  pool: Pool;
  network: NetworkSettings;
  changes: ChangePublisher;
  /** Queues writers by business id, so that a locked wallet occupies one connection at most. */
  walletQueue: AsyncLock;
  /** By id, each product as this server last read it for a sale. An entry may be outdated. */
  productCache: Map<string, ProductTerms>;
  /** The response to GET /catalog, by catalog version. It holds one version at a time. */
  catalogCache: Map<number, Promise<EncodedJson>>;
  sessionLoader: SessionLoader;
  /** Work that outlives its request and that shutdown waits for. */
  backgroundTasks: TaskTracker;
}

/** Connects to the database, migrates it and loads the network's settings. */
export async function openContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const { settings, logger } = dependencies;
  const { db, pool } = connectDatabase(settings.database, logger);
  try {
    await migrateDatabase(db);
    const network = await loadNetworkSettings(db);
    await verifyKeys(db, settings);
    return {
      ...dependencies,
      db,
      pool,
      network,
      changes: createChangePublisher(pool, logger),
      walletQueue: new AsyncLock({ maxPending: Infinity }),
      productCache: new Map(),
      catalogCache: new Map(),
      sessionLoader: createSessionLoader(pool, dependencies.clock),
      backgroundTasks: createTaskTracker(),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Waits for background tasks, then closes every connection, the dependencies' included. */
export async function closeContext(context: ServerContext): Promise<void> {
  await context.backgroundTasks.waitForAll();
  await context.changes.flushTopics();
  await context.provider.close();
  context.mailer.close();
  await context.db.destroy();
}
