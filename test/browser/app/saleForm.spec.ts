import { expect, openTab, setAirplaneMode, test as base } from '../support';
import { getButton, getField } from './controls';
import {
  confirmSale,
  createNamedProduct,
  expectResult,
  fillTopUp,
  getVisibleText,
  openSaleForm,
} from './sellingSteps';

const test = base.extend({
  /** Opens the form of a new product for a new shop. */
  async openForm({ server, openPhone }, provide) {
    await provide(async (productFields = {}, shopFields = {}) => {
      const product = await createNamedProduct(server, productFields);
      const shop = await server.createShop({
        balance_minor: 50_000,
        ...shopFields,
      });
      const page = await openPhone(shop);
      await openSaleForm(page, product);
      return { page, product, shop };
    });
  },
});

test('accepts a phone number however it is pasted', async ({ openForm }) => {
  const { page } = await openForm({ prefixes: ['300'] });
  const field = getField(page, 'Phone number');
  for (const text of [
    '300 123 4567',
    '(300) 123-4567',
    '+57 300 123 4567',
    '\u202a+57 300 123 4567\u202c',
  ]) {
    await field.clear();
    await field.fill(text);
    await expect(field).toHaveValue('300 123 4567');
  }
});

test('focus moves from field to field as the seller types', async ({
  server,
  openForm,
}) => {
  const { page } = await openForm({ prefixes: ['300'] });
  await expect(getField(page, 'Phone number')).toBeFocused();
  await page.keyboard.type('+57 300 123 4567');
  await page.keyboard.type('3001234567');
  await page.keyboard.type('10.000');
  await confirmSale(page);

  await expectResult(page, 'Top-up sent');
  expect(server.provider.deliveries).toMatchObject([
    { target: '3001234567', amount_minor: 10_000 },
  ]);
});

test('refuses an invalid phone number with its cause', async ({ openForm }) => {
  const { page } = await openForm();
  for (const [phone, message] of [
    ['31055501423', 'A phone number has 10 digits. This one has 11.'],
    ['3001234567', 'This isn’t a Claro number.'],
  ]) {
    await fillTopUp(page, { phone });
    await getButton(page, 'Confirm').click();
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('reads ten thousand however it is written', async ({ openForm }) => {
  const { page } = await openForm();
  for (const amount of ['10000', '10.000', '10,000', '$ 10.000', '10.000,00']) {
    await getField(page, 'Amount').clear();
    await expect(page.getByTestId('sale-charge')).toHaveText('–');
    await getField(page, 'Amount').pressSequentially(amount);
    await expect(page.getByTestId('sale-charge')).toHaveText('$9,500');
  }
});

test('refuses an invalid amount with its cause', async ({ openForm }) => {
  const { page } = await openForm();
  for (const [amount, message] of [
    ['10.00.0', 'Write the amount in digits'],
    ['10.000,50', 'more decimals than the currency allows'],
    ['1e4', 'Write the amount in digits'],
    ['999', 'The minimum is $1,000.'],
    ['-5000', 'Write the amount in digits'],
    ['200001', 'The maximum is $200,000.'],
  ]) {
    await fillTopUp(page, { amount });
    await getButton(page, 'Confirm').click();
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('an insufficient balance blocks Confirm and creates no sale', async ({
  openForm,
}) => {
  const { page, shop } = await openForm({}, { balance_minor: 5_000 });
  await fillTopUp(page);

  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(
    page.getByText('Insufficient balance. You need $4,500 more.'),
  ).toBeVisible();
  const { items } = await shop.api.transactions.listTransactions({
    query: { type: 'sale' },
  });
  expect(items).toEqual([]);
});

test('a suspension shows its notice and blocks Confirm', async ({
  server,
  openForm,
}) => {
  const distributor = await server.createDistributor();
  const { page, shop } = await openForm(
    {},
    { parent_business_id: distributor.businessId },
  );
  await distributor.api.businesses.updateBusiness({
    params: { id: shop.businessId },
    body: { status: 'suspended' },
  });

  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('main').getByTestId('suspension-notice'),
  ).toBeVisible();
});

test('offline, Home shows the saved balance and Confirm is disabled', async ({
  openForm,
}) => {
  const { page, product } = await openForm();
  await getButton(page, 'Back').click();
  await setAirplaneMode(page, true);
  await openTab(page, 'Home');
  await expect(page.getByTestId('home-balance')).toHaveText('$50,000');
  await expect(
    page.getByRole('main').getByText(/^Last synced today/),
  ).toBeVisible();

  await openSaleForm(page, product);
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(
    getVisibleText(page, 'Selling needs a connection.'),
  ).toBeVisible();
});

test('input survives a restart', async ({ openForm }) => {
  const { page, product } = await openForm();
  await fillTopUp(page);
  await page.reload();
  await openSaleForm(page, product);

  await expect(getField(page, 'Phone number')).toHaveValue('310 555 0142');
  await expect(page.getByTestId('sale-charge')).toHaveText('$9,500');
});
