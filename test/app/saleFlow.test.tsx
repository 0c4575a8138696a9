import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWallet } from './support/memoryApi/state';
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
import { advanceTime, enterText, pressButton } from './support/userActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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

test('sharing a masked PIN sends the real code', async () => {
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

test('a debit that arrives while the sale is in flight is not subtracted twice', async () => {
  const { api, seller, platform } = await prepareTopUp({
    balance_minor: 10_000,
  });
  api.provider.delayMs = 5_000;
  await confirmSale();
  const wallet = buildWallet(api.state, seller.business);
  await act(async () => platform.pushChannel.emitBatch({ events: [], wallet }));
  await advanceTime(1);
  expect(wallet.balance_minor).toBe(500);
  expect(screen.queryByText(/^Insufficient balance/)).toBeNull();
});

test('the summary sheet cannot be closed while the sale is in flight', async () => {
  const { api } = await prepareTopUp();
  api.provider.delayMs = 5_000;
  await confirmSale();
  expect(screen.getByRole('button', { name: 'Go back' })).toBeDisabled();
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

test('the summary sheet warns of a repeated sale', async () => {
  const { product } = await prepareTopUp();
  await confirmSale();
  await findResult('Top-up sent');
  await pressButton('New sale');
  await selectProduct(product);
  await fillTopUp();
  await pressButton('Confirm');
  expect(
    await screen.findByText('You made this same sale just now.'),
  ).toBeOnTheScreen();
});

test('a changed price is charged only after the seller confirms it', async () => {
  const { api, product } = await prepareTopUp();
  product.discount_bps = 300;
  await confirmSale();
  await screen.findByText(/you now pay \$9,700 instead of \$9,500/);
  expect(api.state.transactions).toEqual([]);
  await pressButton('Sell at the new price');
  await findResult('Top-up sent');
  expect(screen.getByTestId('result-paid')).toHaveTextContent('$9,700');
});

test('a retry leaves out the number that the operator rejected', async () => {
  const { api } = await prepareTopUp();
  api.provider.failure = 'invalid_number';
  await confirmSale();
  await findResult('Sale failed');
  await pressButton('Try again');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
});
