import { expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { runCatalogTransaction } from '../catalog/catalogTransaction';
import { DAY_MS, HOUR_MS } from '../clock';
import { appendEvent, notifyBusiness } from '../ledger/events';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { MAX_BUSINESS_EVENTS, MAX_PRODUCT_EVENTS } from './limits';
import { EVENT_RETENTION_MS, pruneEvents } from './pruneEvents';

const server = setUpTestServer();

async function createSyncedShop() {
  const shop = await server.createShop({ balance_minor: 50_000 });
  const { cursor } = await shop.api.sync.getChanges({ query: {} });
  const getChanges = (overrides = {}) =>
    shop.api.sync.getChanges({ query: { ...cursor, ...overrides } });
  return { ...shop, cursor, getChanges };
}

it('returns a snapshot when there is no cursor', async () => {
  const shop = await server.createShop({ balance_minor: 50_000 });
  expect(await shop.api.sync.getChanges({ query: {} })).toMatchObject({
    snapshots: ['catalog', 'business'],
    events: [],
    wallet: { balance_minor: 50_000 },
    account: { id: shop.userId },
    unread: { count: 0 },
  });
});

it('returns only the cursor when nothing changed', async () => {
  const shop = await createSyncedShop();
  expect(await shop.getChanges()).toEqual({ cursor: shop.cursor, events: [] });
});

it('returns the records and the wallet of a sale', async () => {
  const product = await server.createProduct();
  const shop = await createSyncedShop();
  const sale = await shop.api.sales.createSale(buildSaleRequest(product));
  expect(await shop.getChanges()).toMatchObject({
    events: [
      { type: 'ledger_entry', record: sale },
      { type: 'transaction_status', record: sale },
    ],
    wallet: { balance_minor: 40_500, today: { sale_count: 1 } },
  });
});

it('returns the account when the business changed', async () => {
  const shop = await createSyncedShop();
  const admin = await server.createAdmin();
  await admin.api.businesses.updateBusiness({
    params: { id: shop.businessId },
    body: { status: 'suspended' },
  });
  const { account } = await shop.getChanges();
  expect(account?.business?.status).toBe('suspended');
});

it("resets today's totals after midnight", async () => {
  const product = await server.createProduct();
  const shop = await createSyncedShop();
  await shop.api.sales.createSale(buildSaleRequest(product));
  const { cursor } = await shop.getChanges();
  server.clock.advance(DAY_MS);
  const { wallet } = await shop.getChanges(cursor);
  expect(wallet?.today.sale_count).toBe(0);
});

it('reports a retired product', async () => {
  const product = await server.createProduct();
  const shop = await createSyncedShop();
  await server.updateProduct(product.id, { retired_at: server.clock.now() });
  expect((await shop.getChanges()).events).toMatchObject([
    { type: 'product_retired', record: { id: product.id } },
  ]);
});

it.each(['sequence', 'catalog_version'])(
  'reports a rollback when %s is ahead of the database',
  async part => {
    const shop = await createSyncedShop();
    const batch = await shop.getChanges({ [part]: 1_000_000 });
    expect(batch).toMatchObject({ is_rollback: true, cursor: shop.cursor });
    expect(batch.snapshots).toHaveLength(1);
  },
);

it.each([{ sequence: -1 }, { sequence: 'abc' }, { day: '2027-13-01' }])(
  'rejects the cursor %o',
  async cursor => {
    const shop = await createSyncedShop();
    await expect(shop.getChanges(cursor)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  },
);

it('returns a snapshot with recent notifications when too far behind', async () => {
  const shop = await createSyncedShop();
  const id = shop.businessId;
  await runWalletTransaction(server.context, [id], async transaction => {
    for (let index = 0; index < MAX_BUSINESS_EVENTS; index++) {
      await appendEvent(transaction, id, 'business', id);
    }
    await notifyBusiness(transaction, id, {
      type: 'business_reactivated',
      payload: {},
    });
  });
  expect(await shop.getChanges()).toMatchObject({
    snapshots: ['business'],
    events: [{ record: { type: 'business_reactivated' } }],
  });
});

it('returns a snapshot when events after the cursor were pruned', async () => {
  const shop = await createSyncedShop();
  await server.depositBalance(shop.businessId, 1_000);
  server.clock.advance(EVENT_RETENTION_MS + 1);
  await pruneEvents(server.context);
  expect(await shop.getChanges()).toMatchObject({
    snapshots: ['business'],
    wallet: { balance_minor: 51_000 },
  });
});

it('resumes a cursor whose later events survived pruning', async () => {
  const shop = await createSyncedShop();
  server.clock.advance(EVENT_RETENTION_MS + 1);
  await server.depositBalance(shop.businessId, 1_000);
  await pruneEvents(server.context);
  const batch = await shop.getChanges();
  expect(batch.snapshots).toBeUndefined();
  expect(batch.events).toMatchObject([{ record: { amount_minor: 1_000 } }]);
});

it("omits another user's notification in the same business", async () => {
  const shop = await createSyncedShop();
  const id = shop.businessId;
  await server.createUser({
    role: 'seller',
    business_id: id,
    display_name: 'Luis',
  });
  await runWalletTransaction(server.context, [id], transaction =>
    notifyBusiness(transaction, id, {
      type: 'business_suspended',
      payload: {},
    }),
  );
  expect((await shop.getChanges()).events).toMatchObject([
    { record: { user_id: shop.userId } },
  ]);
});

it('gives an admin a resumable cursor without a wallet', async () => {
  const admin = await server.createAdmin();
  const { cursor, wallet } = await admin.api.sync.getChanges({ query: {} });
  expect(wallet).toBeUndefined();
  expect(await admin.api.sync.getChanges({ query: cursor })).toEqual({
    cursor,
    events: [],
  });
});

it("does not extend an admin's idle timeout", async () => {
  const admin = await server.createAdmin();
  server.clock.advance(11 * HOUR_MS);
  await admin.api.sync.getChanges({ query: {} });
  server.clock.advance(2 * HOUR_MS);
  await expect(admin.api.account.getAccount()).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

it('returns a catalog snapshot when too many products changed', async () => {
  const shop = await createSyncedShop();
  await runCatalogTransaction(server.context, ({ db, changeColumns }) =>
    db
      .insertInto('products')
      .values(
        Array.from({ length: MAX_PRODUCT_EVENTS + 1 }, (_item, index) => ({
          ...changeColumns,
          id: crypto.randomUUID(),
          category_id: 'pins' as const,
          provider_code: `BULK-${index}`,
          operator_name: 'Xbox',
          name: `Tarjeta ${index}`,
          description: '',
          face_value_minor: 30_000,
          discount_bps: 300,
          commission_bps: 0,
          input_type: 'none' as const,
          prefixes: [],
        })),
      )
      .execute(),
  );
  expect(await shop.getChanges()).toMatchObject({
    snapshots: ['catalog'],
    events: [],
  });
});
