import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';
import {
  advanceTime,
  enterPin,
  enterText,
  pressButton,
} from './support/userActions';

const SLOW_RESPONSE_MS = 10_000;
const SHEET_ANIMATION_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openBusinesses(shopFields = {}) {
  const api = createMemoryApi();
  const distributor = api.createOwner({
    name: 'Recargas del Valle',
    is_distributor: true,
    balance_minor: 100_000,
  });
  for (const name of ['Tienda La Esquina', 'Papelería El Sol']) {
    api.createOwner({
      name,
      parent_business_id: distributor.business.id,
      ...shopFields,
    });
  }
  await renderSignedInApp(api, distributor);
  fireEvent.press(screen.getByRole('tab', { name: 'Businesses' }));
  await screen.findByText('Tienda La Esquina');
  return { api, distributor };
}

/** Lets the next request to `url` reach the API, and then runs `applyFault`. */
function injectResponseFault(api, url, applyFault) {
  const { handleRequest } = api;
  api.handleRequest = async config => {
    const response = await handleRequest(config);
    if (config.url === url) {
      api.handleRequest = handleRequest;
      await applyFault();
    }
    return response;
  };
}

function delayResponse() {
  return new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
}

function dropResponse() {
  throw new Error('Network Error');
}

describe('a search', () => {
  async function searchWithFault(applyFault) {
    const { api } = await openBusinesses();
    injectResponseFault(api, '/businesses', applyFault);
    await enterText('Search name, tax ID or city', 'papeleria');
    await advanceTime(300);
  }

  test('shows only cached matches until the server responds', async () => {
    await searchWithFault(delayResponse);

    expect(screen.getByText('Papelería El Sol')).toBeOnTheScreen();
    expect(screen.queryByText('Tienda La Esquina')).toBeNull();
  });

  test('keeps the cached matches, with a notice, when it fails', async () => {
    await searchWithFault(dropResponse);

    expect(await screen.findByText(/There may be more/)).toBeOnTheScreen();
    expect(screen.getByText('Papelería El Sol')).toBeOnTheScreen();
  });
});

describe('a new business', () => {
  async function saveWithFault(applyFault) {
    const { api } = await openBusinesses();
    await pressButton('Add business');
    await enterText('Business name', 'Kiosco del Parque');
    await enterText('Tax ID', '901.234.567-1');
    await enterText('City', 'Palmira');
    await enterText('Owner’s name', 'Rosa Peña');
    await enterText('Phone', '300 123 4567');
    await enterText('Login e-mail', 'Rosa@Example.com');
    injectResponseFault(api, '/businesses', applyFault);
    await pressButton('Save and send invitation');
  }

  test('names each missing field', async () => {
    await openBusinesses();
    await pressButton('Add business');

    await pressButton('Save and send invitation');

    expect(screen.getAllByText(/^Enter /)).toHaveLength(6);
  });

  test('opens when it is saved again after a lost response', async () => {
    await saveWithFault(dropResponse);
    await advanceTime(60_000);

    await pressButton('Save and send invitation');

    expect(
      await screen.findByText('Invitation sent to rosa@example.com'),
    ).toBeOnTheScreen();
  });

  test('does not navigate when the response arrives after the form was closed', async () => {
    await saveWithFault(delayResponse);

    await pressButton('Back');
    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByTestId('businesses')).toBeOnTheScreen();
  });
});

describe('a reopened transfer form', () => {
  async function reviewTransfer() {
    const context = await openBusinesses();
    await pressButton(/Tienda La Esquina/);
    await pressButton('Transfer balance');
    await enterText('Amount', '30000');
    await enterText('Note', 'Cash collected');
    await pressButton('Continue');
    await advanceTime(SHEET_ANIMATION_MS);
    return context;
  }

  async function reopenForm() {
    await advanceTime(SHEET_ANIMATION_MS);
    await pressButton('Back');
    await advanceTime(SLOW_RESPONSE_MS);
    await pressButton('Transfer balance');
  }

  test('keeps the input of a refused transfer', async () => {
    const { distributor } = await reviewTransfer();
    distributor.business.balance_minor = 0;
    await enterPin(distributor.pin);
    await screen.findByText('Insufficient balance.');
    await pressButton('Close');

    await reopenForm();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cash collected');
  });

  test('keeps the input of a voided transfer', async () => {
    const { api, distributor } = await reviewTransfer();
    const { handleRequest } = api;
    api.handleRequest = async config =>
      config.url === '/transfers' ? dropResponse() : handleRequest(config);
    await enterPin(distributor.pin);

    await reopenForm();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cash collected');
  });

  test('is empty after a transfer in doubt has completed', async () => {
    const { api, distributor } = await reviewTransfer();
    injectResponseFault(api, '/transfers/resolve', delayResponse);
    injectResponseFault(api, '/transfers', dropResponse);
    await enterPin(distributor.pin);

    await reopenForm();

    expect(screen.getByText('It went through.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});

test("a distributor's menu does not offer to lift an admin's suspension", async () => {
  await openBusinesses({ status: 'suspended', suspended_by: 'admin' });
  await pressButton(/Tienda La Esquina/);

  await pressButton('More actions');

  await screen.findByText('Remove');
  expect(screen.queryByText('Reactivate')).toBeNull();
});

test('a balance request clears its draft even if the form closed before the response', async () => {
  const api = createMemoryApi();
  const { business } = api.createOwner({ is_distributor: true });
  const seller = api.createOwner({ parent_business_id: business.id });
  await renderSignedInApp(api, seller);
  await pressButton('Request balance');
  await enterText('Amount', '20000');
  injectResponseFault(api, '/balance-requests', delayResponse);
  await pressButton('Send request');

  await pressButton('Back');
  await advanceTime(SLOW_RESPONSE_MS);
  await pressButton('Request balance');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});
