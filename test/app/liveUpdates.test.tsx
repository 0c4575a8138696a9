import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { buildWallet, postMovement } from './support/memoryApi/state';
import { renderSignedInApp } from './support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function renderSubscribedApp() {
  const api = createMemoryApi();
  const seller = api.createOwner({ balance_minor: 50_000 });
  const product = api.createProduct();
  const { pushChannel, notifier } = await renderSignedInApp(api, seller);
  await waitFor(() => expect(pushChannel.handlers.size).toBe(1));

  function emitBatch(batch) {
    return act(async () => {
      pushChannel.emitBatch(batch);
      await jest.advanceTimersByTimeAsync(1);
    });
  }

  return { state: api.state, seller, product, notifier, emitBatch };
}

test('a ledger_entry event updates the balance', async () => {
  const { state, seller, emitBatch } = await renderSubscribedApp();
  postMovement(state, seller.business, {
    type: 'deposit',
    kind: 'deposit',
    txn_id: 'deposit-id',
    amount_minor: 30_000,
  });
  await emitBatch({
    events: [{ type: 'ledger_entry', record: state.transactions[0] }],
    wallet: buildWallet(state, seller.business),
  });
  expect(screen.getByTestId('home-balance')).toHaveTextContent('$80,000');
});

test('a product_availability event disables the product', async () => {
  const { product, emitBatch } = await renderSubscribedApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Sell' }));
  fireEvent.press(await screen.findByTestId('category-airtime'));
  const record = { ...product, available: false, version: 2 };
  await emitBatch({ events: [{ type: 'product_availability', record }] });
  expect(screen.getByTestId(`product-${product.id}`)).toBeDisabled();
});

test('a reclaim is announced with its amount, author and note', async () => {
  const { notifier, emitBatch } = await renderSubscribedApp();
  const record = {
    id: 'notification-id',
    type: 'balance_reclaimed',
    payload: {
      amount_minor: 5_000,
      counterparty_name: 'Recargas del Valle',
      note: 'Sent twice',
    },
    read: false,
  };
  await emitBatch({ events: [{ type: 'notification', record }] });
  expect(notifier.showNotification.mock.calls).toMatchObject([
    [
      {
        title: '$5,000 was reclaimed',
        body: 'By Recargas del Valle · Sent twice',
      },
    ],
  ]);
});
