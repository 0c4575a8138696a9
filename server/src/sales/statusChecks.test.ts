import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { waitForLockWaiters } from '../../../test/support/waitForLockWaiters';
import { authenticateToken } from '../accounts/sessions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { debitSale } from './debitSale';
import { getSale } from './saleRows';
import { checkDueSales, checkSaleStatus } from './statusChecks';

const server = setUpTestServer();

async function setUpShop() {
  const shop = await server.createShop({ balance_minor: 50_000 });
  return { shop, request: buildSaleRequest(await server.createProduct()) };
}

async function sellInMode(mode) {
  const { shop, request } = await setUpShop();
  server.provider.setMode(mode);
  return { shop, sale: await shop.api.sales.createSale(request) };
}

async function getStatusAfter(sale, elapsedMs) {
  server.clock.advance(elapsedMs);
  await checkDueSales(server.context);
  return (await getSale(server.db, sale.id)).status;
}

async function listNotificationTypes(shop) {
  const rows = await server.db
    .selectFrom('notifications')
    .select('type')
    .where('user_id', '=', shop.userId)
    .execute();
  return rows.map(row => row.type);
}

describe.each(['lost_reply', 'garbage', 'server_error'])(
  'a delivery hidden by %s',
  mode => {
    it('stays pending and charged', async () => {
      const { shop, sale } = await sellInMode(mode);

      expect(sale.status).toBe('pending');
      expect(await shop.getBalance()).toBe(40_500);
    });

    it('succeeds at the 5-second check, without a second order', async () => {
      const { sale } = await sellInMode(mode);

      expect(await getStatusAfter(sale, 4 * SECOND_MS)).toBe('pending');
      expect(await getStatusAfter(sale, SECOND_MS)).toBe('succeeded');
      expect(server.provider.orders).toHaveLength(1);
    });
  },
);

describe('a pending sale', () => {
  it('is refunded when the provider reports a failure', async () => {
    const { shop, sale } = await sellInMode('pending');
    server.provider.setMode('fail');

    expect(await getStatusAfter(sale, 5 * SECOND_MS)).toBe('refunded');
    expect(await shop.getBalance()).toBe(50_000);
  });

  it('is refunded once when several checks race', async () => {
    const { shop, sale } = await sellInMode('pending');
    const secondServer = await server.startInstance();
    server.provider.setMode('fail');

    await Promise.all(
      [server, secondServer, server, secondServer].map(({ context }) =>
        checkSaleStatus(context, { ...sale, commission_bps: 0 }),
      ),
    );

    expect(await shop.getBalance()).toBe(50_000);
    await secondServer.close();
  });

  it('is refunded for "no such order" only after 10 minutes', async () => {
    const { sale } = await sellInMode('connection_reset');

    expect(await getStatusAfter(sale, 10 * MINUTE_MS - 1)).toBe('pending');
    expect(await getStatusAfter(sale, 1)).toBe('refunded');
  });

  it('is refunded when still unknown after 24 hours', async () => {
    const { sale } = await sellInMode('pending');

    expect(await getStatusAfter(sale, 24 * HOUR_MS - 1)).toBe('pending');
    expect(await getStatusAfter(sale, 1)).toBe('refunded');
  });

  it('succeeds when the last check finds it delivered', async () => {
    const { sale } = await sellInMode('pending');
    server.provider.setMode('succeed');

    expect(await getStatusAfter(sale, 25 * HOUR_MS)).toBe('succeeded');
  });

  it('notifies the seller when it settles', async () => {
    const { shop, sale } = await sellInMode('lost_reply');

    await getStatusAfter(sale, 5 * SECOND_MS);

    expect(await listNotificationTypes(shop)).toEqual(['sale_succeeded']);
  });
});

it('sends no notification for a sale that settles within its request', async () => {
  const { shop } = await sellInMode('fail');

  expect(await listNotificationTypes(shop)).toEqual([]);
});

it('refunds a sale that a crash left without an order', async () => {
  const { shop, request } = await setUpShop();
  const user = await authenticateToken(server.context, shop.token);
  const sale = await debitSale(server.context, user, request.body);

  expect(await getStatusAfter(sale, MINUTE_MS)).toBe('pending');
  expect(await getStatusAfter(sale, 9 * MINUTE_MS)).toBe('refunded');
  expect(server.provider.orders).toEqual([]);
});

it('responds with pending for a slow provider and lets the call finish', async () => {
  const { shop, request } = await setUpShop();
  const instance = await server.startInstance({
    SALE_RESPONSE_TIMEOUT_MS: '100',
  });
  server.provider.setMode('stall');

  const sale = await instance
    .createClient(shop.token)
    .sales.createSale(request);
  await server.provider.waitForOrder();
  server.provider.setMode('succeed');
  await instance.close();

  expect(sale.status).toBe('pending');
  expect(await getSale(server.db, sale.id)).toMatchObject({
    status: 'succeeded',
  });
});

it('refunds at once when the TLS handshake with the provider fails', async () => {
  const { shop, request } = await setUpShop();
  const instance = await server.startInstance({ PROVIDER_CA: '' });

  const sale = await instance
    .createClient(shop.token)
    .sales.createSale(request);

  expect(sale).toMatchObject({
    status: 'refunded',
    failure_reason: 'operator_unavailable',
  });
  await instance.close();
});

it('never sends an order that expired while its debit waited for the wallet', async () => {
  const { shop, request } = await setUpShop();
  const secondServer = await server.startInstance();

  const { response } = await runWalletTransaction(
    secondServer.context,
    [shop.businessId],
    async () => {
      const pendingResponse = shop.api.sales.createSale(request);
      await waitForLockWaiters(server.db, 1);
      server.clock.advance(2 * MINUTE_MS);
      return { response: pendingResponse };
    },
  );

  expect(await response).toMatchObject({ status: 'refunded' });
  expect(server.provider.orders).toEqual([]);
  await secondServer.close();
});
