import { describe, expect, test } from 'vitest';
import { repeatRequest } from '../../../test/support/attempts';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, HOUR_MS } from '../clock';
import { pruneExpiredCredentials } from './pruning';

const server = setUpTestServer();

async function signInDevice({ email, password }, device_name) {
  const { token } = await server.api.auth.signIn({
    body: { email, password, device_name },
  });
  return server.createClient(token);
}

describe.each([
  ['createShop', 30 * DAY_MS],
  ['createAdmin', 12 * HOUR_MS],
])('the session of %s', (createUser, idleTimeoutMs) => {
  test('expires when idle', async () => {
    const { api } = await server[createUser]();
    server.clock.advance(idleTimeoutMs);
    await expect(api.account.getAccount()).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('is extended by use', async () => {
    const { api, userId } = await server[createUser]();
    server.clock.advance(idleTimeoutMs - 1);
    await api.account.getAccount();
    server.clock.advance(idleTimeoutMs - 1);
    expect((await api.account.getAccount()).id).toBe(userId);
  });
});

describe('devices', () => {
  test('are paged newest first, with the current one marked', async () => {
    const shop = await server.createShop();
    const api = await signInDevice(shop, 'Moto G');
    await signInDevice(shop, 'iPhone');
    const firstPage = await api.account.listDevices({ query: { limit: 2 } });
    const secondPage = await api.account.listDevices({
      query: { cursor: firstPage.next_cursor },
    });
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { device_name: 'iPhone', is_current: false },
      { device_name: 'Moto G', is_current: true },
      { device_name: '', is_current: false },
    ]);
  });

  test('a revoked device is unauthorized', async () => {
    const shop = await server.createShop();
    const stolenPhone = await signInDevice(shop, 'Moto G');
    const { items } = await shop.api.account.listDevices({ query: {} });
    await shop.api.account.revokeDevice({ params: { id: items[0].id } });
    await expect(stolenPhone.account.getAccount()).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test("another user's device is not found", async () => {
    const [shop, admin] = [
      await server.createShop(),
      await server.createAdmin(),
    ];
    const { items } = await shop.api.account.listDevices({ query: {} });
    await expect(
      admin.api.account.revokeDevice({ params: { id: items[0].id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('pruning', () => {
  const TABLES = [
    'sessions',
    'one_time_codes',
    'code_requests',
    'sign_in_attempts',
  ] as const;

  async function createRowInEachTable() {
    const { email } = await server.createDistributor();
    await server.api.auth.requestSignInCode({ body: { email } });
    await repeatRequest(1, () =>
      signInDevice({ email, password: 'not the password' }, ''),
    );
  }

  test('deletes expired sessions, codes and counters, and keeps current ones', async () => {
    await createRowInEachTable();
    server.clock.advance(30 * DAY_MS);
    await createRowInEachTable();
    await pruneExpiredCredentials(server.context);
    for (const table of TABLES) {
      expect(
        await server.db.selectFrom(table).selectAll().execute(),
        table,
      ).toHaveLength(1);
    }
  });
});
