/** The steps of a sale, as a seller takes them in English. They need fake timers. */
import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from './memoryApi';
import { saleHandlers } from './memoryApi/saleHandlers';
import { renderSignedInApp } from './renderApp';
import { advanceTime, enterText, pressButton } from './userActions';

export const PIN_PRODUCT = {
  category_id: 'pins',
  operator_name: 'Netflix',
  input_type: 'none',
  face_value_minor: 10_000,
};
export const TV_PRODUCT = {
  category_id: 'tv',
  operator_name: 'DirecTV',
  input_type: 'account',
};

export function findResult(title) {
  return screen.findByRole(
    'heading',
    { name: title },
    { timeout: 3_000, interval: 250 },
  );
}

export async function openTab(name) {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

export async function selectProduct(product) {
  await openTab('Sell');
  fireEvent.press(await screen.findByTestId(`category-${product.category_id}`));
  fireEvent.press(await screen.findByTestId(`product-${product.id}`));
  await screen.findByTestId('sale-charge');
}

export async function openSaleForm(
  productFields = {},
  businessFields = {},
  api = createMemoryApi(),
) {
  const seller = api.createOwner({ balance_minor: 50_000, ...businessFields });
  const product = api.createProduct(productFields);
  const platform = await renderSignedInApp(api, seller);
  await selectProduct(product);
  return { api, seller, product, platform };
}

export async function fillTopUp({
  phone = '310 555 0142',
  amount = '10.000',
} = {}) {
  await enterText('Phone number', phone);
  await enterText('Repeat the number', phone);
  await enterText('Amount', amount);
}

export async function prepareTopUp(businessFields = {}) {
  const context = await openSaleForm({}, businessFields);
  await fillTopUp();
  return context;
}

export async function confirmSale() {
  await pressButton('Confirm');
  await advanceTime(500);
  await pressButton(/^Sell \$/);
}

/** Routes POST /sales through `handleSale(deliverRequest)`. */
export function interceptSales(api, handleSale) {
  const { handleRequest } = api;
  api.handleRequest = config =>
    config.url === '/sales'
      ? handleSale(() => handleRequest(config))
      : handleRequest(config);
}

/** Starts the app for a shop that sold a top-up of 7,000 `ageMs` ago. */
export async function renderAppWithSale({ failure = null, ageMs = 0 } = {}) {
  const api = createMemoryApi();
  const user = api.createOwner({ balance_minor: 50_000 });
  const body = {
    client_request_id: randomUUID(),
    product_id: api.createProduct().id,
    target: '3105550142',
    amount_minor: 7_000,
  };
  api.provider.failure = failure;
  const [sale] = await Promise.all([
    saleHandlers.createSale({ state: api.state, user, body }),
    jest.advanceTimersByTimeAsync(ageMs),
  ]);
  return { api, sale, platform: await renderSignedInApp(api, user) };
}
