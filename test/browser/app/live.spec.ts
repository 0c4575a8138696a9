import { buildSaleRequest } from '../../support/fixtures';
import {
  createDistributorWithShop,
  requestBalance,
} from '../../support/networkFixtures';
import { createFundedPair } from '../../sync/fundedPair';
import {
  expect,
  openTab,
  readDeviceOutput,
  readStoredText,
  setAirplaneMode,
  setAppState,
  test,
} from '../support';
import { getButton, getScreen } from './controls';
import { recordRequests, waitForFirstSync } from './liveSteps';
import {
  expectVisibleText,
  openBusiness,
  submitTransfer,
} from './networkSteps';
import { createNamedProduct, openSaleForm } from './sellingSteps';

test('a sale on another phone updates Home without a request', async ({
  server,
  openPhone,
}) => {
  const product = await server.createProduct({ operator_name: 'Live Sale' });
  const shop = await server.createShop({ balance_minor: 50_000 });
  const page = await openPhone(shop);
  await waitForFirstSync(page);
  const requests = recordRequests(page);
  await shop.api.sales.createSale(buildSaleRequest(product));
  await expect(page.getByTestId('home-balance')).toHaveText('$40,500');
  await expect(
    page.getByRole('button', { name: /Live Sale airtime/ }),
  ).toBeVisible();
  expect(requests).toEqual([]);
});

for (const [name, reopenApp] of Object.entries({
  'a cold start': page => page.reload(),
  'a return from the background': async page => {
    await setAppState(page, 'background');
    await setAppState(page, 'active');
  },
})) {
  test(`${name} with nothing changed is one request under 1 KB`, async ({
    server,
    openPhone,
  }) => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    const page = await openPhone(shop);
    await waitForFirstSync(page);
    const requests = recordRequests(page);
    const socket = page.waitForEvent('websocket');
    await reopenApp(page);
    expect((await socket).url()).toMatch(/\/sync\/socket$/);
    expect(requests.map(request => new URL(request.url()).pathname)).toEqual([
      '/api/sync',
    ]);
    const body = await (await requests[0].response()).body();
    expect(body.length).toBeLessThan(1_000);
  });
}

test('changes missed in airplane mode arrive on reconnecting', async ({
  server,
  openPhone,
}) => {
  const { shop, transferBalance } = await createFundedPair(server);
  const page = await openPhone(shop);
  await waitForFirstSync(page);
  await setAirplaneMode(page, true);
  await transferBalance(30_000);
  await setAirplaneMode(page, false);
  await expect(page.getByTestId('home-balance')).toHaveText('$30,000');
});

test('a session revoked elsewhere signs an idle phone out', async ({
  server,
  openPhone,
}) => {
  const shop = await server.createShop();
  const page = await openPhone(shop);
  await waitForFirstSync(page);
  await shop.api.auth.signOut();
  await expect(
    page.getByRole('heading', { name: 'Sign in to Ramal' }),
  ).toBeVisible();
  await expect.poll(() => readStoredText(page)).toBe('');
});

test('with notifications denied, the app polls every 30 seconds', async ({
  server,
  openPhone,
}) => {
  const shop = await server.createShop();
  const page = await openPhone(shop, { notificationPermission: 'denied' });
  await waitForFirstSync(page);
  await page.clock.install();
  // Acknowledges the subscription and then delivers nothing, so only a poll can find the deposit.
  const subscriptions = [];
  await page.routeWebSocket('**/sync/socket', socket =>
    socket.onMessage(message => {
      socket.send(JSON.stringify({ cursor: {}, events: [] }));
      subscriptions.push(message);
    }),
  );
  await page.reload();
  await expect.poll(() => subscriptions.length).toBe(1);
  await server.depositBalance(shop.businessId, 7_000);
  await page.clock.fastForward(30_000);
  await expect(page.getByTestId('home-balance')).toHaveText('$7,000');
});

test("an admin's History polls", async ({ server, openPhone }) => {
  const product = await server.createProduct({ operator_name: 'Live Admin' });
  const shop = await server.createShop({ balance_minor: 50_000 });
  const page = await openPhone(await server.createAdmin());
  await page.clock.install();
  await page.reload();
  await openTab(page, 'History');
  await page
    .getByRole('button', { name: /Deposit/ })
    .first()
    .waitFor();
  await shop.api.sales.createSale(buildSaleRequest(product));
  await expect(async () => {
    await page.clock.fastForward(30_000);
    await expect(
      page.getByRole('button', { name: /Live Admin airtime/ }),
    ).toBeVisible({ timeout: 2_000 });
  }).toPass();
});

test('a product switched off is greyed out within 5 seconds', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const admin = await server.createAdmin();
  const page = await openPhone(await server.createShop());
  await openTab(page, 'Sell');
  await page.getByTestId('category-airtime').click();
  await page.getByRole('searchbox').fill(product.name);
  const row = page.getByTestId(`product-${product.id}`);
  await expect(row).toBeEnabled();
  await admin.api.products.updateProduct({
    params: { id: product.id },
    body: { available: false },
  });
  await expect(row).toBeDisabled({ timeout: 5_000 });
  await expect(row).toContainText('Unavailable');
});

test('an offline cold start has the balance, history and catalog, and cannot sell', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await waitForFirstSync(page);
  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByTestId('home-balance')).toHaveText('$50,000');
  await expect(getScreen(page).getByText(/^Last synced today/)).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /Deposit/ })).toBeVisible();
  await openSaleForm(page, product);
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expectVisibleText(page, 'Selling needs a connection.');
});

test("a transfer reaches the shop's phone with its notification", async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  const [page, shopPage] = await Promise.all([
    openPhone(distributor),
    openPhone(shop),
  ]);
  await waitForFirstSync(shopPage);
  await openBusiness(page);
  await getButton(page, 'Transfer balance').click();
  await submitTransfer(page, '30000', distributor.pin);
  await expect(page.getByTestId('home-balance')).toHaveText('$70,000');
  await expect(shopPage.getByTestId('home-balance')).toHaveText('$30,000');
  await expect
    .poll(() => readDeviceOutput(shopPage))
    .toMatchObject({ notifications: [{ title: 'You received $30,000' }] });
});

test("a distributor sees its shop's balance move", async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const { distributor, shop } = await createDistributorWithShop(server, {
    shop: { balance_minor: 50_000 },
  });
  const page = await openPhone(distributor);
  await openBusiness(page);
  await expect(page.getByTestId('business-balance')).toHaveText('$50,000');
  await shop.api.sales.createSale(buildSaleRequest(product));
  await expect(page.getByTestId('business-balance')).toHaveText('$40,500');
});

test("a shop's request appears in its distributor's open list", async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  const page = await openPhone(distributor);
  await openTab(page, 'Requests');
  await requestBalance(shop, 20_000, 'Para el puente');
  await expectVisibleText(page, /Para el puente/);
});
