import type { Platform } from '../../../src/platform';
import { createScriptedPushChannel } from './scriptedPushChannel';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      // The round trip through UTF-8 corrupts unpaired surrogates, as a phone does.
      items.set(key, Buffer.from(value).toString());
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
    clear: jest.fn(async () => items.clear()),
  };
}

interface FakeResponse {
  status?: number;
  data: unknown;
  headers?: Record<string, string>;
}

function rejectAfterTimeout<Result>(result: Result, timeoutMs: number) {
  let timer;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`timeout of ${timeoutMs}ms exceeded`)),
      timeoutMs,
    );
  });
  return Promise.race([result, timeout]).finally(() => clearTimeout(timer));
}

/** An axios adapter that responds with `handleRequest`'s result, or fails when it throws or times out. */
export function createFakeAdapter(
  handleRequest: (
    config: Parameters<Platform['httpAdapter']>[0],
  ) => FakeResponse | Promise<FakeResponse>,
) {
  return jest.fn(async config => ({
    status: 200,
    statusText: '',
    headers: {},
    config,
    ...(await rejectAfterTimeout(handleRequest(config), config.timeout)),
  }));
}

function createAsyncStub() {
  return jest.fn(async () => {});
}

/** An in-memory platform with no network. Copy it (`{ ...platform }`) to simulate a restart. */
export function createFakePlatform(overrides: Partial<Platform> = {}) {
  return {
    storage: createMemoryStorage(),
    installationStorage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    clipboard: { copyText: jest.fn() },
    share: { shareText: createAsyncStub(), shareFile: createAsyncStub() },
    datePicker: { presentation: 'dialog', pickDate: jest.fn(async () => null) },
    connectivity: { subscribe: () => () => {} },
    notifier: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: createAsyncStub(),
      showNotification: createAsyncStub(),
      cancelNotification: createAsyncStub(),
      cancelAllNotifications: createAsyncStub(),
      subscribeToPresses: jest.fn(() => () => {}),
    },
    backgroundRefresh: {
      registerTask: jest.fn(),
      start: createAsyncStub(),
      stop: createAsyncStub(),
    },
    foregroundService: null,
    deviceLocale: 'en-US',
    deviceName: 'Test phone',
    appVersion: '1.0.0',
    apiUrl: 'https://api.ramal.test',
    httpAdapter: createFakeAdapter(() =>
      Promise.reject(new Error('Network Error')),
    ),
    pushChannel: createScriptedPushChannel(),
    ...overrides,
  };
}
