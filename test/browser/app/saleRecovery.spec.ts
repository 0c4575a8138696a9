import { expect, setAirplaneMode, test as base } from '../support';
import { getButton } from './controls';
import { recordRequests } from './liveSteps';
import {
  confirmSale,
  createNamedProduct,
  expectResult,
  fillTopUp,
  getVisibleText,
  openSaleForm,
} from './sellingSteps';

const FIRST_STATUS_CHECK_DELAY_MS = 5_000;

const test = base.extend({
  /** A filled form for a top-up of 10,000 from a balance of 50,000. */
  async topUp({ server, openPhone }, provide) {
    const product = await createNamedProduct(server);
    const shop = await server.createShop({ balance_minor: 50_000 });
    const page = await openPhone(shop);
    await openSaleForm(page, product);
    await fillTopUp(page);
    const requests = recordRequests(page);
    const countSaleRequests = () =>
      requests.filter(request => request.url().endsWith('/sales')).length;
    await provide({ page, shop, countSaleRequests });
  },
});

/** Drops the connection as the sale is sent, before it reaches the server. */
function disconnectOnSale(page) {
  return page.route('**/api/sales', async route => {
    await setAirplaneMode(page, true);
    await route.abort();
  });
}

for (const [mode, title, balance] of [
  ['succeed', 'Top-up sent', '$40,500'],
  ['fail', 'Sale failed', '$50,000'],
]) {
  test(`a pending sale turns into "${title}" in place`, async ({
    server,
    topUp: { page },
  }) => {
    server.provider.setMode('pending');
    await confirmSale(page);
    await expectResult(page, 'Processing');

    server.provider.setMode(mode);
    server.clock.advance(FIRST_STATUS_CHECK_DELAY_MS);
    await expectResult(page, title);
    await expect(page.getByTestId('result-balance')).toHaveText(balance);
  });
}

test('a reply lost on its way to the phone resolves to the sale', async ({
  server,
  topUp: { page, countSaleRequests },
}) => {
  await page.route('**/api/sales', async route => {
    await route.fetch();
    await route.abort();
  });
  await confirmSale(page);

  await expectResult(page, 'Top-up sent');
  expect(countSaleRequests()).toBe(1);
  expect(server.provider.deliveries).toHaveLength(1);
});

test('a request that never reached the server is not charged, even if it arrives late', async ({
  topUp: { page, shop },
}) => {
  await page.route('**/api/sales', route => route.abort());
  const lostRequest = page.waitForRequest('**/api/sales');
  await confirmSale(page);

  await expectResult(page, 'Sale failed');
  await expect(getVisibleText(page, 'Balance not charged.')).toBeVisible();
  const body = (await lostRequest).postDataJSON();
  await expect(shop.api.sales.createSale({ body })).rejects.toMatchObject({
    code: 'request_voided',
  });
  expect(await shop.getBalance()).toBe(50_000);
});

test('a seller who has left a sale in doubt is told its outcome', async ({
  topUp: { page, countSaleRequests },
}) => {
  await disconnectOnSale(page);
  await confirmSale(page);
  await expectResult(page, 'Processing');
  await getButton(page, 'Home').click();
  await setAirplaneMode(page, false);

  await expect(
    page.getByText(
      'Sale failed: $10,000 to 310 555 0142. Balance not charged.',
    ),
  ).toBeVisible();
  await getButton(page, /^Sale failed/).click();
  await expectResult(page, 'Sale failed');
  expect(countSaleRequests()).toBe(1);
});

test('a reload in mid-sale shows Pending and then the outcome', async ({
  server,
  topUp: { page, countSaleRequests },
}) => {
  server.provider.setMode('stall');
  await confirmSale(page);
  await server.provider.waitForOrder();
  await page.reload();
  await expectResult(page, 'Processing');

  server.provider.setMode('succeed');
  await expectResult(page, 'Top-up sent');
  expect(countSaleRequests()).toBe(1);
  expect(server.provider.deliveries).toHaveLength(1);
});

test('going offline just before confirming sends no sale on reconnection', async ({
  topUp: { page, shop, countSaleRequests },
}) => {
  const sellButton = getButton(page, 'Sell $10,000');
  await getButton(page, 'Confirm').click();
  await sellButton.click({ trial: true });
  await setAirplaneMode(page, true);
  await expect(sellButton).toBeDisabled();
  await sellButton.click({ force: true });
  await setAirplaneMode(page, false);

  await expect(sellButton).toBeEnabled();
  expect(await shop.getBalance()).toBe(50_000);
  expect(countSaleRequests()).toBe(0);
});
