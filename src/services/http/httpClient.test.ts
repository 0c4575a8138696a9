import { NoResponseError } from '@ramal/core';
import {
  createFakeAdapter,
  createFakePlatform,
} from '../../../test/app/support/fakePlatform';
import { getRuntime } from '../runtime';
import { assertSecureUrl } from './secureUrl';

function createClient(handleRequest, overrides = {}) {
  const httpAdapter = createFakeAdapter(handleRequest);
  const runtime = getRuntime(createFakePlatform({ httpAdapter, ...overrides }));
  return {
    ...runtime,
    httpAdapter,
    getWallet: runtime.publicServices.wallet.getWallet,
  };
}

test.each(['http://api.ramal.test', 'api.ramal.test', '//api.ramal.test', ''])(
  'sends nothing when apiUrl is %j',
  async apiUrl => {
    const { getWallet, httpAdapter } = createClient(() => ({ data: {} }), {
      apiUrl,
    });
    await expect(getWallet()).rejects.toMatchObject({ code: 'https_required' });
    expect(httpAdapter).not.toHaveBeenCalled();
  },
);

test('assertSecureUrl rejects ws://', () => {
  expect(() => assertSecureUrl('ws://api.ramal.test', 'wss')).toThrow(
    'must start with wss://',
  );
});

test('requests time out after 15 seconds', async () => {
  const { getWallet, httpAdapter } = createClient(() => ({ data: {} }));
  await getWallet();
  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15_000);
});

test('the catalog request times out after 60 seconds', async () => {
  const { publicServices, httpAdapter } = createClient(() => ({ data: {} }));
  await publicServices.catalog.getCatalog();
  expect(httpAdapter.mock.calls[0][0].timeout).toBe(60_000);
});

test('sends the language in Accept-Language', async () => {
  const { getWallet, httpAdapter } = createClient(() => ({ data: {} }), {
    deviceLocale: 'es-CO',
  });
  await getWallet();
  expect(httpAdapter.mock.calls[0][0].headers['Accept-Language']).toBe('es');
});

test('an API error keeps its details and leaves the app online', async () => {
  const data = { code: 'wrong_pin', message: 'Wrong PIN', attempts_left: 2 };
  const { getWallet, isOnline } = createClient(() => ({ status: 403, data }));
  await expect(getWallet()).rejects.toMatchObject({
    code: 'wrong_pin',
    details: { attempts_left: 2 },
  });
  expect(isOnline.getValue()).toBe(true);
});

test.each([
  ['a network error', () => Promise.reject(new Error('Network Error'))],
  ["a proxy's error page", () => ({ status: 502, data: '<html>' })],
  ['a 200 that is not JSON', () => ({ data: '<html>' })],
])(
  '%s is a NoResponseError and marks the app offline',
  async (_name, handleRequest) => {
    const { getWallet, isOnline } = createClient(handleRequest);
    await expect(getWallet()).rejects.toBeInstanceOf(NoResponseError);
    expect(isOnline.getValue()).toBe(false);
  },
);

test('server time follows the Date header', async () => {
  const headers = { date: 'Mon, 15 Jun 2015 12:00:00 GMT' };
  const { getWallet, clock } = createClient(() => ({ data: {}, headers }));
  await getWallet();
  expect(clock.getServerTime().toISOString()).toMatch(/^2015-06-15T12:00/);
});
