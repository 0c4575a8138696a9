import { MutationObserver, onlineManager } from '@tanstack/react-query';
import {
  createFakeAdapter,
  createFakePlatform,
} from '../../../test/app/support/fakePlatform';
import { ACCOUNT_QUERY_KEY } from '../queries/account';
import { WALLET_QUERY_KEY } from '../queries/wallet';
import { getRuntime } from '../runtime';

const ACCOUNT = { display_name: 'Marta Ríos', locale: 'es' };
const UNAUTHORIZED = {
  status: 401,
  data: { code: 'unauthorized', message: 'Revoked' },
};

async function startSignedInRuntime() {
  const handleRequest = jest.fn(async () => ({ data: ACCOUNT }));
  const platform = createFakePlatform({
    httpAdapter: createFakeAdapter(handleRequest),
  });
  const { sessionManager, i18n } = getRuntime(platform);
  await sessionManager.startSession('first-token');
  const session = await sessionManager.loadSession();
  return { platform, sessionManager, session, handleRequest, i18n };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => onlineManager.setOnline(true));

test('a restart restores the account without a request', async () => {
  const { platform, session, handleRequest } = await startSignedInRuntime();
  await session.saveCache();
  handleRequest.mockClear();
  const restored = await getRuntime({
    ...platform,
  }).sessionManager.loadSession();
  expect(restored.queryClient.getQueryData(ACCOUNT_QUERY_KEY)).toEqual(ACCOUNT);
  expect(handleRequest).not.toHaveBeenCalled();
});

test("uses the account's language until sign-out", async () => {
  const { i18n, sessionManager } = await startSignedInRuntime();
  expect(i18n.language).toBe('es');
  await sessionManager.signOut();
  expect(i18n.language).toBe('en');
});

test('sign-out cancels the shown notifications', async () => {
  const { platform, sessionManager } = await startSignedInRuntime();
  platform.notifier.cancelAllNotifications.mockClear();
  await sessionManager.signOut();
  expect(platform.notifier.cancelAllNotifications).toHaveBeenCalled();
});

test('a closed session writes nothing to the device', async () => {
  const { platform, sessionManager, session } = await startSignedInRuntime();
  session.queryClient.setQueryData(WALLET_QUERY_KEY, { balance_minor: 5 });
  await sessionManager.signOut();
  await session.storage.setItem('cursor', 1);
  await session.secureStore.setItem('latestSaleCodes', ['1234']);
  await session.showNotification({ id: 'late' });
  await jest.runOnlyPendingTimersAsync();
  expect([...platform.storage.items, ...platform.secureStore.items]).toEqual(
    [],
  );
  expect(platform.notifier.showNotification).not.toHaveBeenCalled();
});

test('sign-out wipes a write that was in progress', async () => {
  const { platform, sessionManager, session } = await startSignedInRuntime();
  platform.storage.setItem.mockImplementation(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 100));
    platform.storage.items.set(key, value);
  });
  const write = session.storage.setItem('cursor', 1);
  await jest.advanceTimersByTimeAsync(50);
  await Promise.all([
    write,
    sessionManager.signOut(),
    jest.advanceTimersByTimeAsync(100),
  ]);
  expect([...platform.storage.items]).toEqual([]);
});

test('a late 401 for the previous session does not end the next one', async () => {
  const { sessionManager, session, handleRequest } =
    await startSignedInRuntime();
  handleRequest.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 100, UNAUTHORIZED)),
  );
  const lateRequest = Promise.allSettled([session.services.wallet.getWallet()]);
  await jest.advanceTimersByTimeAsync(50);
  await sessionManager.signOut();
  await sessionManager.startSession('second-token');
  await Promise.all([lateRequest, jest.advanceTimersByTimeAsync(100)]);
  expect(await sessionManager.loadSession()).toMatchObject({
    token: 'second-token',
  });
});

test("a deletion is the sign-out reason although another request's 401 arrives first", async () => {
  const { sessionManager, session, handleRequest } =
    await startSignedInRuntime();
  handleRequest.mockImplementation(async ({ url }) =>
    url === '/me/deletion-request'
      ? new Promise(resolve => setTimeout(resolve, 100, { data: {} }))
      : UNAUTHORIZED,
  );
  await Promise.allSettled([
    sessionManager.requestDeletion(),
    session.services.wallet.getWallet(),
    jest.advanceTimersByTimeAsync(200),
  ]);
  expect(sessionManager.state.getValue()).toEqual({
    status: 'signedOut',
    reason: 'deletionRequested',
  });
});

test('an offline mutation fails once and is not queued', async () => {
  const { session } = await startSignedInRuntime();
  const mutationFn = jest.fn().mockRejectedValue(new Error('Network Error'));
  onlineManager.setOnline(false);
  await expect(
    new MutationObserver(session.queryClient, { mutationFn }).mutate(),
  ).rejects.toThrow('Network Error');
  expect(mutationFn).toHaveBeenCalledTimes(1);
});
