import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';
import { advanceTime, enterText, pressButton } from './support/userActions';

const PIN_PRODUCT = {
  category_id: 'pins',
  operator_name: 'Netflix',
  input_type: 'none',
  face_value_minor: 10_000,
};
const TV_PRODUCT = {
  category_id: 'tv',
  operator_name: 'DirecTV',
  input_type: 'account',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function findResult(title) {
  return screen.findByRole(
    'heading',
    { name: title },
    { timeout: 3_000, interval: 250 },
  );
}

async function openSaleForm(productFields = {}, businessFields = {}) {
  const api = createMemoryApi();
  const seller = api.createOwner({ balance_minor: 50_000, ...businessFields });
  const product = api.createProduct(productFields);
  const platform = await renderSignedInApp(api, seller);
  fireEvent.press(screen.getByRole('tab', { name: 'Sell' }));
  fireEvent.press(await screen.findByTestId(`category-${product.category_id}`));
  fireEvent.press(await screen.findByTestId(`product-${product.id}`));
  await screen.findByTestId('sale-charge');
  return { api, seller, product, platform };
}

async function prepareTopUp(businessFields = {}) {
  const context = await openSaleForm({}, businessFields);
  await enterText('Phone number', '310 555 0142');
  await enterText('Repeat the number', '310 555 0142');
  await enterText('Amount', '10.000');
  return context;
}

async function confirmSale() {
  await pressButton('Confirm');
  await advanceTime(500);
  await pressButton(/^Sell \$/);
}

/** Routes POST /sales through `handleSale(deliverRequest)`. */
function interceptSales(api, handleSale) {
  const { handleRequest } = api;
  api.handleRequest = config =>
    config.url === '/sales'
      ? handleSale(() => handleRequest(config))
      : handleRequest(config);
}

test('a top-up succeeds and lowers the balance by its charge', async () => {
  const { api } = await prepareTopUp();
  await confirmSale();
  await findResult('Top-up sent');
  expect(screen.getByTestId('sale-reference')).toHaveTextContent(
    api.state.transactions[0].reference,
  );
  expect(screen.getByTestId('result-balance')).toHaveTextContent('$40,500');
});

test('a TV recharge keeps the leading zeros of the account', async () => {
  const { api } = await openSaleForm(TV_PRODUCT);
  await enterText('Subscriber or account number', '0012 3456');
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: '$20,000' })),
  );
  await confirmSale();
  await findResult('Recharge sent');
  expect(api.state.transactions).toMatchObject([
    { target: '00123456', amount_minor: 20_000 },
  ]);
});

test('sharing a masked PIN hands over the real code', async () => {
  const { api, platform } = await openSaleForm(PIN_PRODUCT);
  await confirmSale();
  await findResult('1 PIN sold');
  await pressButton('Share code 1');
  const [[{ code }]] = api.state.pinCodesBySaleId.values();
  expect(platform.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining(code),
  );
  expect(screen.queryByText(code, { includeHiddenElements: true })).toBeNull();
});

test('a part-filled PIN order reports the refund of the rest', async () => {
  const { api } = await openSaleForm(PIN_PRODUCT);
  api.provider.maxDeliveredQuantity = 1;
  await pressButton('Increase');
  await confirmSale();
  await findResult('1 of 2 PINs sold');
  expect(
    screen.getByText('1 PIN wasn’t delivered. $9,500 is back in your balance.'),
  ).toBeOnTheScreen();
});

test.each([
  ['invalid_number', /number is not valid/],
  ['operator_unavailable', /operator was unavailable/],
  ['out_of_stock', /out of stock/],
])(
  'the provider failure %s shows its reason and the refund',
  async (failure, reasonPattern) => {
    const { api } = await prepareTopUp();
    api.provider.failure = failure;
    await confirmSale();
    await findResult('Sale failed');
    expect(screen.getByText(reasonPattern)).toBeOnTheScreen();
    expect(screen.getByText(/^Balance refunded/)).toBeOnTheScreen();
    expect(screen.getByTestId('result-balance')).toHaveTextContent('$50,000');
  },
);

test.each([
  ['Top-up sent', null],
  ['Sale failed', 'operator_unavailable'],
])('a delayed sale turns from Processing into "%s"', async (title, failure) => {
  const { api } = await prepareTopUp();
  Object.assign(api.provider, { failure, delayMs: 20_000 });
  await confirmSale();
  await advanceTime(10_000);
  await findResult('Processing');
  await advanceTime(13_000);
  expect(await findResult(title)).toBeOnTheScreen();
});

test('two presses in one frame send one request', async () => {
  const { platform } = await prepareTopUp();
  await pressButton('Confirm');
  await advanceTime(500);
  const button = screen.getByRole('button', { name: 'Sell $10,000' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await findResult('Top-up sent');
  expect(
    platform.httpAdapter.mock.calls.filter(([{ url }]) => url === '/sales'),
  ).toHaveLength(1);
});

test('an insufficient balance disables Confirm', async () => {
  await prepareTopUp({ balance_minor: 5_000 });
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(
    screen.getByText('Insufficient balance. You need $4,500 more.'),
  ).toBeOnTheScreen();
});

test('a refusal stays on the sheet and says that nothing was charged', async () => {
  const { product } = await prepareTopUp();
  product.available = false;
  await confirmSale();
  expect(
    await screen.findByText(
      'This product is unavailable right now. Balance not charged.',
    ),
  ).toBeOnTheScreen();
});

test('a lost response is resolved to the sale', async () => {
  const { api } = await prepareTopUp();
  interceptSales(api, async deliverRequest => {
    await deliverRequest();
    throw new Error('timeout of 15000ms exceeded');
  });
  await confirmSale();
  await findResult('Top-up sent');
  expect(api.state.transactions).toHaveLength(1);
});

test('a lost request is voided and not charged', async () => {
  const { api } = await prepareTopUp();
  interceptSales(api, () => Promise.reject(new Error('Network Error')));
  await confirmSale();
  await findResult('Sale failed');
  expect(screen.getByText('Balance not charged.')).toBeOnTheScreen();
  expect([...api.state.salesByRequestId.values()]).toEqual([null]);
});
