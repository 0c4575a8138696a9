import { v7 as createUuid } from 'uuid';
import { getCatalog } from '../../server/src/catalog/catalogQueries';
import { runCatalogTransaction } from '../../server/src/catalog/catalogTransaction';
import { DAY_MS } from '../../server/src/clock';
import type { Database } from '../../server/src/database/connection';
import type { Settings } from '../../server/src/settings';
import { SAMPLE_PRODUCTS } from './sampleCatalog';
import { seedAccounts } from './seedAccounts';
import { HISTORY_DAY_COUNT, seedHistory } from './seedHistory';
import { startSeedServer } from './seedServer';

/** Leaves the users signed out, following their device's language, with only recent notifications unread. */
async function resetUserState(db: Database): Promise<void> {
  await db.deleteFrom('sessions').execute();
  await db.updateTable('users').set({ locale: null }).execute();
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('created_at', '<', new Date(Date.now() - 3 * DAY_MS).toISOString())
    .execute();
}

/** Fills a newly initialized database with the sample network. */
export async function seedDatabase(
  settings: Settings,
  ca: string,
): Promise<void> {
  const server = await startSeedServer(settings, ca);
  const { context } = server;
  try {
    server.clock.advance(-(HISTORY_DAY_COUNT + 2) * DAY_MS);
    await runCatalogTransaction(context, ({ db, changeColumns }) =>
      db
        .insertInto('products')
        .values(
          SAMPLE_PRODUCTS.map(product => ({
            ...product,
            ...changeColumns,
            id: createUuid(),
          })),
        )
        .execute(),
    );
    const businesses = await seedAccounts(server);
    const { products } = await getCatalog(context.db);
    await seedHistory(server, businesses, products);
    await resetUserState(context.db);
  } finally {
    await server.close();
  }
}
