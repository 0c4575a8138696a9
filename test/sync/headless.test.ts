import { expect, it, vi } from 'vitest';
import { DAY_MS } from '../../server/src/clock';
import { pruneEvents } from '../../server/src/sync/pruneEvents';
import { setUpTestServer } from '../support/setUpTestServer';
import { createNodePhone, readCachedState } from './nodePhone';
import { createFundedPair } from './fundedPair';

const server = setUpTestServer();

/** A shop's phone that has synced once. Every refresh and every read is a new process. */
async function setUpPhone(shopOptions = {}) {
  const pair = await createFundedPair(server, shopOptions);
  const phone = createNodePhone(
    pair.shop.token,
    server.certificates.ca,
    () => server.url,
  );

  async function refreshHeadless() {
    const { backgroundRefresh } = await phone.startProcess();
    await backgroundRefresh.runTask();
    return backgroundRefresh;
  }

  async function readStoredState() {
    return readCachedState((await phone.startProcess()).session);
  }

  await refreshHeadless();
  return { ...pair, phone, refreshHeadless, readStoredState };
}

async function expireEvents() {
  server.clock.advance(8 * DAY_MS);
  await pruneEvents(server.context);
}

it('writes the changes to the stored cache', async () => {
  const { transferBalance, refreshHeadless, readStoredState } =
    await setUpPhone();
  await transferBalance(30_000);
  await refreshHeadless();
  expect(await readStoredState()).toMatchObject({
    wallet: { balance_minor: 30_000 },
    transactions: [{ kind: 'transfer_in' }],
    notifications: [{ type: 'transfer_received' }],
    unreadCount: 1,
  });
});

it("raises a notification once, in the account's language", async () => {
  const { phone, transferBalance, refreshHeadless } = await setUpPhone({
    locale: 'es',
  });
  await transferBalance(30_000);
  await refreshHeadless();
  await refreshHeadless();
  expect(phone.notifications).toMatchObject([
    { title: 'Recibiste $30.000', body: 'De Recargas del Valle' },
  ]);
});

it('removes a notification that was read on another phone', async () => {
  const { phone, shop, transferBalance, refreshHeadless } = await setUpPhone();
  await transferBalance(30_000);
  await refreshHeadless();
  await shop.api.notifications.markAllNotificationsRead();
  await refreshHeadless();
  expect(phone.notifications).toEqual([]);
});

it('keeps the stored cache when the server is unreachable', async () => {
  const { phone, transferBalance, refreshHeadless, readStoredState } =
    await setUpPhone();
  const expected = await readStoredState();
  await transferBalance(30_000);
  phone.failingPaths = ['/sync'];
  await refreshHeadless();
  expect(await readStoredState()).toEqual(expected);
});

it('does not store the cursor when the data cannot be stored', async () => {
  const { phone, transferBalance, refreshHeadless, readStoredState } =
    await setUpPhone();
  const { cursor } = await readStoredState();
  await transferBalance(30_000);
  const { setItem } = phone.storage;
  vi.spyOn(phone.storage, 'setItem').mockImplementation((key, value) =>
    value.includes('transfer_in')
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, value),
  );
  await expect(refreshHeadless()).rejects.toThrow('Disk full');
  expect(await readStoredState()).toMatchObject({ cursor });
});

it('reloads history when the cursor is too old', async () => {
  const { transferBalance, refreshHeadless, readStoredState } =
    await setUpPhone();
  await transferBalance(30_000);
  await expireEvents();
  await refreshHeadless();
  expect((await readStoredState()).transactions).toHaveLength(1);
});

it("retries a snapshot's failed reload after a restart", async () => {
  const { phone, transferBalance, refreshHeadless, readStoredState } =
    await setUpPhone();
  await transferBalance(30_000);
  await expireEvents();
  phone.failingPaths = ['/transactions'];
  await refreshHeadless();
  phone.failingPaths = [];
  await transferBalance(1_000);
  await refreshHeadless();
  expect((await readStoredState()).transactions).toHaveLength(2);
});

it('signs out and stops refreshing when the session was revoked', async () => {
  const { phone, shop, refreshHeadless } = await setUpPhone();
  await shop.api.auth.signOut();
  expect((await refreshHeadless()).isStopped).toBe(true);
  await expect
    .poll(async () => (await phone.startProcess()).session)
    .toBeNull();
});
