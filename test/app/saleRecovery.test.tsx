import { screen } from '@testing-library/react-native';
import {
  confirmSale,
  fillTopUp,
  findResult,
  interceptSales,
  openTab,
  prepareTopUp,
  selectProduct,
} from './support/sellingSteps';
import { advanceTime, pressButton } from './support/userActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const stallRequest = () => new Promise(() => {});
const failRequest = () => Promise.reject(new Error('Network Error'));

test('a sale with no response shows Processing after the 15-second timeout', async () => {
  const { api } = await prepareTopUp();
  api.handleRequest = stallRequest;
  await confirmSale();
  await advanceTime(14_900);
  expect(screen.getByRole('button', { name: 'Sending…' })).toBeOnTheScreen();
  await advanceTime(100);
  expect(await findResult('Processing')).toBeOnTheScreen();
});

test.each([
  ['never arrives', stallRequest],
  ['is malformed', () => ({ data: { ok: true } })],
])(
  'a response that %s is resolved to the sale',
  async (_name, sendResponse) => {
    const { api } = await prepareTopUp();
    interceptSales(api, deliverRequest => deliverRequest().then(sendResponse));
    await confirmSale();
    await advanceTime(15_000);
    await findResult('Top-up sent');
    expect(api.state.transactions).toHaveLength(1);
  },
);

test('a lost request is voided and not charged', async () => {
  const { api } = await prepareTopUp();
  interceptSales(api, failRequest);
  await confirmSale();
  await findResult('Sale failed');
  expect(screen.getByText('Balance not charged.')).toBeOnTheScreen();
  expect([...api.state.salesByRequestId.values()]).toEqual([null]);
});

test('the seller can sell while another sale is pending', async () => {
  const { api, product } = await prepareTopUp();
  api.provider.delayMs = 600_000;
  await confirmSale();
  await advanceTime(10_000);
  await findResult('Processing');
  api.provider.delayMs = 0;
  await pressButton('New sale');
  await selectProduct(product);
  await fillTopUp({ amount: '2000' });
  await confirmSale();
  await findResult('Top-up sent');
  expect(screen.getByTestId('result-balance')).toHaveTextContent('$38,600');
});

test('a sale in flight leaves no draft for a restart to restore', async () => {
  const { api, platform } = await prepareTopUp();
  const listStorageKeys = () => [...platform.storage.items.keys()].join();
  expect(listStorageKeys()).toContain('draft:sale');
  interceptSales(api, stallRequest);
  await confirmSale();
  expect(listStorageKeys()).not.toContain('draft:sale');
});

test('signing out warns of a sale in doubt', async () => {
  const { api } = await prepareTopUp();
  api.handleRequest = failRequest;
  await confirmSale();
  await findResult('Processing');
  await pressButton('Home');
  await openTab('Profile');
  await pressButton('Sign out');
  expect(
    await screen.findByText(/^A sale is still processing/),
  ).toBeOnTheScreen();
});
