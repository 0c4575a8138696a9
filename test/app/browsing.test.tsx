import { fireEvent, screen, within } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';
import { openTab, renderAppWithSale } from './support/sellingSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('Home shows what a shop in debt can still sell on credit', async () => {
  const api = createMemoryApi();
  await renderSignedInApp(
    api,
    api.createOwner({ balance_minor: -9_500, credit_limit_minor: 50_000 }),
  );
  expect(
    screen.getByText('$40,500 available with your credit'),
  ).toBeOnTheScreen();
});

test('the product list filters by operator chip', async () => {
  const api = createMemoryApi();
  api.createProduct({ operator_name: 'Claro', name: 'Recarga' });
  api.createProduct({ operator_name: 'Tigo', name: 'Paquete' });
  await renderSignedInApp(api, api.createOwner());
  await openTab('Sell');
  fireEvent.press(await screen.findByTestId('category-airtime'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Tigo' }));
  expect(screen.getByTestId(/^product-/)).toHaveTextContent(/Paquete/);
});

test('a most-sold product opens its form', async () => {
  await renderAppWithSale();
  await openTab('Sell');
  fireEvent.press(
    within(await screen.findByTestId('most-sold')).getByRole('button'),
  );
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
