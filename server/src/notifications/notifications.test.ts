import { beforeEach, describe, expect, it } from 'vitest';
import type { ApiClient } from '../../../dev/apiClient';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { refreshAvailability } from '../catalog/refreshAvailability';
import { DAY_MS, SECOND_MS } from '../clock';
import { notifyBusiness } from '../ledger/events';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { pruneNotifications } from './pruneNotifications';

const server = setUpTestServer();

// A user receives only the notices written since its creation.
beforeEach(() => server.clock.advance(SECOND_MS));

async function listItems({ api }: { api: ApiClient }) {
  return (await api.notifications.listNotifications({ query: {} })).items;
}

async function listIds(user: { api: ApiClient }) {
  return (await listItems(user)).map(item => item.id);
}

async function createNotifiedShop(notificationCount: number) {
  const shop = await server.createShop();
  const id = shop.businessId;
  await runWalletTransaction(server.context, [id], async transaction => {
    for (let index = 0; index < notificationCount; index++) {
      await notifyBusiness(transaction, id, {
        type: 'low_balance',
        payload: { balance_minor: index },
      });
    }
  });
  return shop;
}

describe('list and read state', () => {
  it('pages through notifications that share a timestamp', async () => {
    const shop = await createNotifiedShop(3);
    const { listNotifications } = shop.api.notifications;
    const first = await listNotifications({ query: { limit: 2 } });
    const second = await listNotifications({
      query: { limit: 2, cursor: String(first.next_cursor) },
    });
    expect(second).toMatchObject({ items: [{}], next_cursor: null });
    expect([...first.items, ...second.items]).toEqual(await listItems(shop));
  });

  it('marks one notification as read', async () => {
    const shop = await createNotifiedShop(2);
    const [id = ''] = await listIds(shop);
    const unread = await shop.api.notifications.markNotificationRead({
      params: { id },
    });
    expect(unread.count).toBe(1);
    expect(await listItems(shop)).toMatchObject([
      { read: true },
      { read: false },
    ]);
  });

  it("reports another user's notification as not_found", async () => {
    const [id = ''] = await listIds(await createNotifiedShop(1));
    const otherShop = await server.createShop();
    await expect(
      otherShop.api.notifications.markNotificationRead({ params: { id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it("sends the read state to the user's other devices", async () => {
    const shop = await createNotifiedShop(2);
    const { cursor } = await shop.api.sync.getChanges({ query: {} });
    await shop.api.notifications.markAllNotificationsRead();
    expect(await shop.api.sync.getChanges({ query: cursor })).toMatchObject({
      events: [{ record: { read: true } }, { record: { read: true } }],
      unread: { count: 0 },
    });
  });

  it('prunes only the notifications older than 90 days', async () => {
    await createNotifiedShop(1);
    server.clock.advance(91 * DAY_MS);
    const shop = await createNotifiedShop(1);
    await pruneNotifications(server.context);
    expect(
      await server.db.selectFrom('notifications').select('user_id').execute(),
    ).toEqual([{ user_id: shop.userId }]);
  });

  it("alerts once when sales cross the business's own threshold", async () => {
    const product = await server.createProduct();
    const shop = await server.createShop({ balance_minor: 100_000 });
    await shop.api.wallet.updateWallet({
      body: { low_balance_threshold_minor: 95_000 },
    });
    await shop.api.sales.createSale(buildSaleRequest(product));
    await shop.api.sales.createSale(buildSaleRequest(product));
    expect(await listItems(shop)).toMatchObject([
      { type: 'low_balance', payload: { balance_minor: 90_500 } },
    ]);
  });
});

describe('availability', () => {
  /** An operator with two products, and a shop that has no earlier notices. */
  async function createOperator(operator_name: string) {
    await refreshAvailability(server.context);
    server.clock.advance(SECOND_MS);
    const first = await server.createProduct({ operator_name });
    const second = await server.createProduct({ operator_name });
    return {
      first,
      products: [first, second],
      shop: await server.createShop(),
    };
  }

  async function setProviderAvailability(
    products: { provider_code: string }[],
    isAvailable: boolean,
  ) {
    for (const product of products) {
      server.provider.setAvailability(product.provider_code, isAvailable);
    }
    // Every server runs the job.
    await Promise.all([
      refreshAvailability(server.context),
      refreshAvailability(server.context),
    ]);
  }

  it("writes one notice for an operator's outage", async () => {
    const { products, shop } = await createOperator('Movistar');
    await setProviderAvailability(products, false);
    expect(await listItems(shop)).toMatchObject([
      {
        type: 'operator_unavailable',
        payload: { operator_name: 'Movistar', category_id: 'airtime' },
      },
    ]);
  });

  it('writes no notice while the operator has an available product', async () => {
    const { first, shop } = await createOperator('Tigo');
    await setProviderAvailability([first], false);
    expect(await listItems(shop)).toEqual([]);
  });

  it('replaces the notice when the operator is back', async () => {
    const { products, shop } = await createOperator('WOM');
    await setProviderAvailability(products, false);
    await shop.api.notifications.markAllNotificationsRead();
    await setProviderAvailability(products, true);
    expect(await listItems(shop)).toMatchObject([
      { type: 'operator_available', read: false },
    ]);
  });

  it("keeps a notice's read state for each user", async () => {
    const { products, shop } = await createOperator('ETB');
    const otherShop = await server.createShop();
    await setProviderAvailability(products, false);
    await shop.api.notifications.markAllNotificationsRead();
    expect(await listItems(shop)).toMatchObject([{ read: true }]);
    expect(await listItems(otherShop)).toMatchObject([{ read: false }]);
  });

  it.each([true, false])(
    'lets the override %s win over the provider',
    async available => {
      const { first, shop } = await createOperator(`Virgin ${available}`);
      await server.updateProduct(first.id, {
        availability_override: available,
      });
      await setProviderAvailability([first], !available);
      const { products } = await shop.api.catalog.getCatalog();
      expect(products).toContainEqual(
        expect.objectContaining({ id: first.id, available }),
      );
    },
  );

  it("keeps the catalog version when the provider's list is unchanged", async () => {
    const { products, shop } = await createOperator('Éxito');
    const { version } = await shop.api.catalog.getCatalog();
    await setProviderAvailability(products, true);
    expect(await shop.api.catalog.getCatalog()).toMatchObject({ version });
  });
});
