import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';
import {
  confirmSale,
  fillTopUp,
  findResult,
  openSaleForm,
  PIN_PRODUCT,
  prepareTopUp,
  selectProduct,
  TV_PRODUCT,
} from './support/sellingSteps';
import { enterText, pressButton } from './support/userActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a mismatch between the two entries clears when the first is corrected', async () => {
  await openSaleForm();
  await enterText('Phone number', '3105550142');
  await enterText('Repeat the number', '3105550143');
  const mismatchError = await screen.findByText('The two numbers don’t match.');
  await enterText('Phone number', '3105550143');
  expect(mismatchError).not.toBeOnTheScreen();
});

test("the form follows the product's input type, whatever its category", async () => {
  await openSaleForm({
    ...TV_PRODUCT,
    category_id: 'pins',
    account_min_length: 12,
    account_max_length: 12,
  });
  await enterText('Subscriber or account number', '0012345');
  await pressButton('Confirm');
  expect(
    screen.getByText('DirecTV accounts have 12 digits. This one has 7.'),
  ).toBeOnTheScreen();
});

test('an open-amount PIN takes an amount and a quantity', async () => {
  await openSaleForm({ ...PIN_PRODUCT, face_value_minor: null });
  await enterText('Amount of each PIN', '15.000');
  await pressButton('Increase');
  expect(screen.getByTestId('sale-charge')).toHaveTextContent('$28,500');
});

test('a network with two decimals sells an amount with centavos', async () => {
  const api = createMemoryApi();
  api.state.network = {
    currency: 'MXN',
    currency_decimals: 2,
    time_zone: 'America/Mexico_City',
    calling_code: '52',
  };
  await openSaleForm({ prefixes: ['55'] }, { balance_minor: 1_000_00 }, api);
  await fillTopUp({ phone: '+52 55 1234 5678', amount: '50.50' });
  await confirmSale();
  await findResult('Top-up sent');
  expect(screen.getByTestId('result-balance')).toHaveTextContent('$952.02');
});

test('a sale beyond the balance shows the credit that it leaves', async () => {
  await prepareTopUp({ balance_minor: 5_000, credit_limit_minor: 20_000 });
  expect(screen.getByTestId('sale-credit-left')).toHaveTextContent('$15,500');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('an insufficient balance offers a balance request', async () => {
  await prepareTopUp({
    balance_minor: 5_000,
    parent_business_id: randomUUID(),
  });
  await pressButton('Request balance');
  expect(
    await screen.findByRole('heading', { name: 'Request balance' }),
  ).toBeOnTheScreen();
});

test('a product retired while its form is open disables Confirm', async () => {
  const { platform, product } = await prepareTopUp();
  const events = [{ type: 'product_retired', record: { id: product.id } }];
  await act(async () => platform.pushChannel.emitBatch({ events }));
  await screen.findByText('This product is unavailable right now.');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a PIN lock disables Confirm with a countdown', async () => {
  const api = createMemoryApi();
  const seller = api.createOwner({ balance_minor: 50_000 });
  const product = api.createProduct();
  seller.account.pin_locked_until = new Date(
    Date.now() + 15 * 60_000,
  ).toISOString();
  await renderSignedInApp(api, seller);
  await selectProduct(product);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText(/PIN locked.* 1[45]:\d\d/)).toBeOnTheScreen();
});

test('abandoned input does not reach the next sale', async () => {
  const { product } = await prepareTopUp();
  await pressButton('Back');
  await pressButton('Back');
  await selectProduct(product);
  await pressButton('Confirm');
  expect(screen.getByText('Enter your customer’s number.')).toBeOnTheScreen();
});
