import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';
import { openTab, renderAppWithSale } from './support/sellingSteps';
import { enterText, pressButton } from './support/userActions';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function selectFilter(filterName, optionName) {
  await pressButton(filterName);
  const option = await screen.findByRole('radio', { name: optionName });
  await act(async () => fireEvent.press(option));
}

test('an empty History leads to the Sell tab', async () => {
  const api = createMemoryApi();
  await renderSignedInApp(api, api.createOwner());
  await openTab('History');
  await pressButton('Make a sale');
  expect(await screen.findByTestId('category-airtime')).toBeOnTheScreen();
});

test.each([
  ['Type', 'Refunds', /\+\$6,650/],
  ['Status', 'Refunded', /−\$6,650/],
])(
  'the filter %s: %s leaves the matching row',
  async (filterName, optionName, expectedAmount) => {
    await renderAppWithSale({ failure: 'out_of_stock' });
    await openTab('History');
    await selectFilter(filterName, optionName);
    expect(screen.getByTestId('transaction-row')).toHaveTextContent(
      expectedAmount,
    );
  },
);

test('"Clear filters" undoes a search that found nothing', async () => {
  await renderAppWithSale();
  await openTab('History');
  await enterText('Search number or reference', '311 777');
  await pressButton('Clear filters');
  expect(screen.getByTestId('transaction-row')).toHaveTextContent(
    /310 555 0142/,
  );
});

test('the receipt is shared with no connection', async () => {
  const { api, sale, platform } = await renderAppWithSale();
  await screen.findByTestId('transaction-row');
  api.handleRequest = () => Promise.reject(new Error('Network Error'));
  await pressButton(/Claro airtime/);
  await pressButton('Reprint/share receipt');
  expect(platform.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining(sale.reference),
  );
});

test.each([
  [23.5, 1],
  [24.5, 0],
])(
  'a sale that succeeded %d hours ago has %i receipt buttons',
  async (hours, expectedCount) => {
    await renderAppWithSale({ ageMs: hours * HOUR_MS });
    await pressButton(/Claro airtime/);
    await screen.findByText('Sell again');
    expect(screen.queryAllByText('Reprint/share receipt')).toHaveLength(
      expectedCount,
    );
  },
);

test('"Sell again" fills the sale form', async () => {
  await renderAppWithSale();
  await pressButton(/Claro airtime/);
  await pressButton('Sell again');
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(
    '310 555 0142',
  );
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$7,000');
});

test('a refund leads to the reason that its sale failed', async () => {
  await renderAppWithSale({ failure: 'invalid_number' });
  await pressButton(/^Refund$/);
  await pressButton('View the sale');
  expect(screen.getByText(/this number is not valid/)).toBeOnTheScreen();
});
