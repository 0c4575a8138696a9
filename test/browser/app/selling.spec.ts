import { VALID_PHONE } from '../../support/fixtures';
import { expect, expectAccessible, openTab, test } from '../support';
import { getButton } from './controls';
import { recordRequests, waitForFirstSync } from './liveSteps';
import {
  confirmSale,
  createNamedProduct,
  expectResult,
  fillTopUp,
  openSaleForm,
  sellTopUp,
} from './sellingSteps';

test('an airtime sale shows a reference, lowers the balance and appears in History', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await sellTopUp(page, product);

  await expectResult(page, 'Top-up sent');
  const [delivery] = server.provider.deliveries;
  expect(delivery).toMatchObject({ target: VALID_PHONE, amount_minor: 10_000 });
  await expect(page.getByTestId('sale-reference')).toHaveText(
    delivery.reference,
  );
  await getButton(page, 'Home').click();
  await expect(page.getByTestId('home-balance')).toHaveText('$40,500');
  await openTab(page, 'History');
  await expect(getButton(page, /Claro airtime.*−\$9,500/)).toBeVisible();
});

test('an airtime sale is one request', async ({ server, openPhone }) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await openSaleForm(page, product);
  await fillTopUp(page);
  await waitForFirstSync(page);
  const requests = recordRequests(page);
  await confirmSale(page);

  await expect(page.getByTestId('result-balance')).toHaveText('$40,500');
  await getButton(page, 'Home').click();
  await expect(getButton(page, /Claro airtime/)).toBeVisible();
  expect(requests.map(request => new URL(request.url()).pathname)).toEqual([
    '/api/sales',
  ]);
});

test('a failed sale is refunded with two ledger entries', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const shop = await server.createShop({ balance_minor: 50_000 });
  const page = await openPhone(shop);
  server.provider.setMode('fail');
  await sellTopUp(page, product);

  await expectResult(page, 'Sale failed');
  await expect(
    page.getByText('Balance refunded: $9,500 is back in your balance.'),
  ).toBeVisible();
  await expect(page.getByTestId('result-balance')).toHaveText('$50,000');
  const { items } = await shop.api.transactions.listTransactions({ query: {} });
  expect(items).toMatchObject([
    { type: 'refund', amount_minor: 9_500 },
    { type: 'sale', status: 'refunded' },
    { type: 'deposit' },
  ]);
});

test('a double tap on a slow network makes one sale and one debit', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const shop = await server.createShop({ balance_minor: 50_000 });
  const page = await openPhone(shop);
  server.provider.setMode('succeed', 1_000);
  await openSaleForm(page, product);
  await fillTopUp(page);
  await getButton(page, 'Confirm').dblclick();
  await getButton(page, 'Sell $10,000').dblclick();

  await expectResult(page, 'Top-up sent');
  expect(server.provider.deliveries).toHaveLength(1);
  expect(await shop.getBalance()).toBe(40_500);
});

test('every screen of a sale passes the accessibility checks', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await openTab(page, 'Sell');
  await page.getByTestId('category-airtime').waitFor();
  await expectAccessible(page);
  await page.getByTestId('category-airtime').click();
  await page.getByRole('searchbox').fill(product.name);
  await expectAccessible(page);
  await page.getByTestId(`product-${product.id}`).click();
  await fillTopUp(page);
  await expectAccessible(page);
  await confirmSale(page);
  await expectResult(page, 'Top-up sent');
  await expectAccessible(page);
});
