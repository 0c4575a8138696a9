import { ApiError, NoResponseError } from '@ramal/core';
import { createFakePlatform } from '../../test/app/support/fakePlatform';
import { createStore } from '../utils/store';
import { createInDoubtRequestStore } from './inDoubtRequests';
import { createSessionStorage } from './session/sessionStorage';

const REQUEST = { client_request_id: 'request-1' };
const rejectWithoutResponse = () => Promise.reject(new NoResponseError());

function createContext(platform = createFakePlatform()) {
  const abortController = new AbortController();
  const { storage } = createSessionStorage(platform, 'session');
  const options = {
    session: { storage, signal: abortController.signal },
    isOnline: createStore(false),
    storageKey: 'requests',
    resolveRequest: jest.fn(rejectWithoutResponse),
    onResolved: jest.fn(),
  };
  const store = createInDoubtRequestStore(options);
  return {
    ...options,
    store,
    platform,
    abortController,
    readStored: () => storage.getItem('requests'),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('stores the request before sending it', async () => {
  const { store, readStored } = createContext();
  expect(await store.sendRequest(REQUEST, readStored)).toEqual([REQUEST]);
});

test('sends nothing when the request cannot be stored', async () => {
  const { store, platform } = createContext();
  const send = jest.fn();
  platform.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(store.sendRequest(REQUEST, send)).rejects.toThrow('Disk full');
  expect(send).not.toHaveBeenCalled();
});

test('removes a completed request', async () => {
  const { store, readStored } = createContext();
  await store.sendRequest(REQUEST, async () => 'result');
  expect(await readStored()).toEqual([]);
});

test('removes a refused request and rethrows the refusal', async () => {
  const { store, readStored } = createContext();
  const refusal = new ApiError('insufficient_balance', '');
  await expect(
    store.sendRequest(REQUEST, () => Promise.reject(refusal)),
  ).rejects.toBe(refusal);
  expect(await readStored()).toEqual([]);
});

test.each(['internal_error', 'rate_limited'])(
  'leaves a request in doubt after %s',
  async code => {
    const { store } = createContext();
    const result = await store.sendRequest(REQUEST, () =>
      Promise.reject(new ApiError(code, '')),
    );
    expect(result).toBeNull();
    expect(store.requests.getValue()).toEqual([REQUEST]);
  },
);

test('retries the resolution and never the request', async () => {
  const { store, resolveRequest, onResolved } = createContext();
  const send = jest.fn(rejectWithoutResponse);
  await store.sendRequest(REQUEST, send);
  await jest.advanceTimersByTimeAsync(600_000);
  resolveRequest.mockResolvedValue('result');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(onResolved.mock.calls).toEqual([[REQUEST, 'result']]);
  expect(send).toHaveBeenCalledTimes(1);
});

test('resolves at once on reconnection', async () => {
  const { store, isOnline, resolveRequest } = createContext();
  await store.sendRequest(REQUEST, rejectWithoutResponse);
  await jest.advanceTimersByTimeAsync(0);
  resolveRequest.mockResolvedValue(null);
  isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(store.requests.getValue()).toEqual([]);
});

test('restores a request that was in flight when the process ended', async () => {
  const { store, platform } = createContext();
  store.sendRequest(REQUEST, () => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(0);
  const restarted = createContext(platform);
  expect(await restarted.store.restoration).toEqual([REQUEST]);
  expect(restarted.resolveRequest).toHaveBeenCalledWith(REQUEST);
});

test('stops resolving after sign-out', async () => {
  const { store, abortController, resolveRequest } = createContext();
  await store.sendRequest(REQUEST, rejectWithoutResponse);
  abortController.abort();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(resolveRequest).toHaveBeenCalledTimes(1);
});
