import { ApiError } from '@ramal/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../App';
import { createFakeAdapter, createFakePlatform } from './support/fakePlatform';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';
import { enterPin, enterText, pressButton } from './support/userActions';

const CURRENT_PIN = '1357';
const NEW_PIN = '9051';
const SUCCESS = { data: {} };

let api;
let owner;

beforeEach(() => {
  jest.useFakeTimers();
  api = createMemoryApi();
  owner = api.createOwner();
});
afterEach(() => jest.clearAllTimers());

function createRefusal(code) {
  const error = new ApiError(code, 'Refused');
  return { status: error.status, data: error.toBody() };
}

/** The first response is lost, and the retry is refused with `replayErrorCode`. */
function stubLostResponse(replayErrorCode) {
  return jest
    .fn(async () => SUCCESS)
    .mockRejectedValueOnce(new Error('Network Error'))
    .mockResolvedValueOnce(createRefusal(replayErrorCode));
}

async function openProfileEntry(name, stubsByPath = {}) {
  const handleRequest = config =>
    (stubsByPath[config.url] ?? api.handleRequest)(config);
  const platform = await renderSignedInApp({ handleRequest }, owner);
  await pressButton(/Open profile/);
  await pressButton(name);
  return platform;
}

async function chooseNewPin() {
  await screen.findByText('Enter your new PIN');
  await enterPin(NEW_PIN);
  await enterPin(NEW_PIN);
}

async function submitPasswordChange() {
  await enterText('Current password', owner.password);
  await enterText('New password', 'a brand new password');
  await pressButton('Save password');
}

describe('a code that was mailed before the app restarted', () => {
  const code = '482913';

  async function openSignIn(handleRequest) {
    const httpAdapter = createFakeAdapter(handleRequest);
    render(<App platform={createFakePlatform({ httpAdapter })} />);
    await screen.findByText('Sign in to Ramal');
    await enterText('E-mail', owner.account.email);
  }

  test('signs in', async () => {
    api.state.mailedCodes.push({
      email: owner.account.email,
      purpose: 'sign_in',
      code,
      expiresAtMs: Infinity,
    });
    await openSignIn(api.handleRequest);
    await act(async () => fireEvent.press(screen.getByText('One-time code')));
    await pressButton('I already have a code');
    await enterText('6-digit code', code);
    expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
  });

  test('is not replaced on the way to a password reset', async () => {
    const handleRequest = jest.fn(async () => SUCCESS);
    await openSignIn(handleRequest);
    await pressButton('Forgot password?');
    await pressButton('I already have a code');
    await enterText('6-digit code', code);
    await screen.findByText('Choose a password');
    expect(handleRequest.mock.calls).toMatchObject([
      [{ url: '/auth/verify-code' }],
    ]);
  });
});

describe('a retry after a lost response', () => {
  test('reports the PIN change', async () => {
    await openProfileEntry('Transaction PIN', {
      '/me/pin/verify': () => SUCCESS,
      '/me/pin': stubLostResponse('wrong_pin'),
    });
    await enterPin(CURRENT_PIN);
    await chooseNewPin();
    await screen.findByText(/Check your connection/);
    await chooseNewPin();
    expect(await screen.findByText('Your PIN changed')).toBeOnTheScreen();
  });

  test('reports the PIN reset', async () => {
    await openProfileEntry('Transaction PIN', {
      '/me/pin/reset-code': () => SUCCESS,
      '/auth/verify-code': () => SUCCESS,
      '/me/pin/reset': stubLostResponse('invalid_code'),
      '/me/pin/verify': () => SUCCESS,
    });
    await pressButton('Forgot your PIN?');
    await enterText('Password', owner.password);
    await pressButton('Send me the code');
    await screen.findByText('Check your e-mail');
    await enterText('6-digit code', '482913');
    await chooseNewPin();
    await screen.findByText(/Check your connection/);
    await chooseNewPin();
    expect(await screen.findByText('Your PIN changed')).toBeOnTheScreen();
  });

  test('reports the password change', async () => {
    await openProfileEntry('Password and devices', {
      '/me/password': stubLostResponse('wrong_password'),
    });
    await pressButton(/Change password/);
    await submitPasswordChange();
    await screen.findByText(/Check your connection/);
    await submitPasswordChange();
    expect(await screen.findByText('Your password changed.')).toBeOnTheScreen();
  });
});

test('a mistyped current password uses one attempt', async () => {
  const changePassword = jest.fn(() => createRefusal('wrong_password'));
  await openProfileEntry('Password and devices', {
    '/me/password': changePassword,
  });
  await pressButton(/Change password/);
  await submitPasswordChange();
  await screen.findByText('That isn’t your current password.');
  expect(changePassword).toHaveBeenCalledTimes(1);
});

test('signing out a device that is already signed out succeeds', async () => {
  const device = {
    id: randomUUID(),
    device_name: 'Moto G',
    last_used_at: new Date().toISOString(),
    is_current: false,
  };
  await openProfileEntry('Password and devices', {
    '/me/devices': () => ({ data: { items: [device], next_cursor: null } }),
    [`/me/devices/${device.id}`]: () => createRefusal('not_found'),
  });
  await pressButton('Sign out Moto G');
  await pressButton('Sign out');
  expect(await screen.findByText(/device.*signed out/i)).toBeOnTheScreen();
});

test('pressing a notification leaves a PIN change for its screen', async () => {
  const { notifier } = await openProfileEntry('Transaction PIN', {
    '/me/pin/verify': () => SUCCESS,
  });
  await enterPin(CURRENT_PIN);
  await screen.findByText('Enter your new PIN');
  const [pressNotification] = notifier.subscribeToPresses.mock.lastCall;
  const notification = JSON.stringify({
    id: randomUUID(),
    user_id: owner.account.id,
    type: 'low_balance',
    payload: { balance_minor: 500 },
    read: true,
    created_at: new Date().toISOString(),
  });
  await act(async () => pressNotification({ notification }));
  expect(screen.getByTestId('home-balance')).toBeOnTheScreen();
});

test('Privacy states the limit of the data copy and where the rest is', async () => {
  await openProfileEntry('Privacy and your data');
  expect(
    screen.getByText(/latest 2,000 transactions.*History/),
  ).toBeOnTheScreen();
});
