import {
  buildSaleRequest,
  TV_PRODUCT,
  VALID_PHONE,
} from '../../support/fixtures';
import {
  expect,
  expectAccessible,
  openTab,
  readDeviceOutput,
  test,
} from '../support';
import { recordRequests, waitForFirstSync } from './liveSteps';
import {
  confirmSale,
  createNamedProduct,
  expectResult,
  fillTopUp,
  getButton,
  getField,
  getVisibleText,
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

test("the receipt shows the face value and not the shop's figures", async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await sellTopUp(page, product);
  await getButton(page, 'Share receipt').click();

  const [receipt] = (await readDeviceOutput(page)).sharedTexts;
  expect(receipt).toMatch(/^TOTAL +\$10,000$/m);
  expect(receipt).not.toMatch(/9,500|40,500/);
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

test('the summary sheet cannot be dismissed while the sale is in flight', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 10_000 }),
  );
  server.provider.setMode('stall');
  await sellTopUp(page, product);
  await server.provider.waitForOrder();

  await page.keyboard.press('Escape');
  await page.mouse.click(200, 20);
  await expect(getButton(page, 'Go back')).toBeDisabled();
  await expect(
    page.getByRole('dialog').getByTestId('sale-balance-after'),
  ).toHaveText('$500');
  server.provider.setMode('succeed');
  await expectResult(page, 'Top-up sent');
});

test('the summary sheet warns of a repeated sale', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await sellTopUp(page, product);
  await getButton(page, 'New sale').click();
  await openSaleForm(page, product);
  await fillTopUp(page);
  await getButton(page, 'Confirm').click();

  await expect(
    page.getByText('You made this same sale just now.'),
  ).toBeVisible();
  await getButton(page, 'Sell $10,000 again').click();
  await expect(page.getByTestId('result-balance')).toHaveText('$31,000');
});

test('a changed price is charged only after the seller confirms it', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server);
  const shop = await server.createShop({ balance_minor: 50_000 });
  const page = await openPhone(shop);
  await openSaleForm(page, product);
  await fillTopUp(page);
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Sell $10,000').waitFor();
  await server.updateProduct(product.id, { discount_bps: 300 });
  await getButton(page, 'Sell $10,000').click();

  await expect(
    page.getByText('you now pay $9,700 instead of $9,500'),
  ).toBeVisible();
  expect(await shop.getBalance()).toBe(50_000);
  await getButton(page, 'Sell at the new price').click();
  await expect(page.getByTestId('result-paid')).toHaveText('$9,700');
});

test('a TV recharge keeps the leading zeros of the account', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server, TV_PRODUCT);
  const page = await openPhone(
    await server.createShop({ balance_minor: 50_000 }),
  );
  await openSaleForm(page, product);
  await getField(page, 'Subscriber or account number').fill('0012 3456-4471');
  await confirmSale(page);

  await expectResult(page, 'Recharge sent');
  expect(server.provider.deliveries).toMatchObject([
    { target: '001234564471', amount_minor: 30_000 },
  ]);
});

test('the product list filters by operator chip', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server, {
    operator_name: 'Avantel',
  });
  await createNamedProduct(server);
  const page = await openPhone(await server.createShop());
  await openTab(page, 'Sell');
  await page.getByTestId('category-airtime').click();
  await page.getByRole('radio', { name: 'Avantel' }).click();

  await expect(getButton(page, /You pay/)).toHaveText([
    new RegExp(product.name),
  ]);
});

test('an unavailable product is found without accents and cannot be tapped', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server, {
    operator_name: 'Móvil Éxito',
    availability_override: false,
  });
  const page = await openPhone(await server.createShop());
  await openTab(page, 'Sell');
  await page.getByTestId('category-airtime').click();
  await page.getByRole('searchbox').fill('MOVIL exito');

  const row = page.getByTestId(`product-${product.id}`);
  await expect(row).toContainText('Unavailable');
  await expect(row).toBeDisabled();
});

test('a most-sold product opens its form', async ({ server, openPhone }) => {
  const product = await createNamedProduct(server);
  const shop = await server.createShop({ balance_minor: 50_000 });
  await shop.api.sales.createSale(buildSaleRequest(product));
  const page = await openPhone(shop);
  await openTab(page, 'Sell');
  await page.getByTestId('most-sold').getByRole('button').click();

  await expect(getField(page, 'Phone number')).toBeVisible();
  await expect(getVisibleText(page, product.name)).toBeVisible();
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
