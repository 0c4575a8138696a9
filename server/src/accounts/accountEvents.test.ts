import { expect, it } from 'vitest';
import { readMailedCode } from '../../../test/support/mail';
import { WRONG_PIN } from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { PIN_POLICY } from './transactionPin';

const server = setUpTestServer();

/** Returns the account that another phone of `user` receives after `makeChange`. */
async function readSyncedAccount(user, makeChange) {
  const { cursor } = await user.api.sync.getChanges({ query: {} });
  await makeChange();
  return (await user.api.sync.getChanges({ query: cursor })).account;
}

function lockPin(user) {
  return Promise.allSettled(
    Array.from({ length: PIN_POLICY.maxAttempts }, () =>
      user.api.account.verifyPin({ body: { pin: WRONG_PIN } }),
    ),
  );
}

it('syncs a change of language', async () => {
  const shop = await server.createShop({ locale: 'en' });
  const account = await readSyncedAccount(shop, () =>
    shop.api.account.updateAccount({ body: { locale: 'es' } }),
  );
  expect(account).toMatchObject({ locale: 'es' });
});

it('syncs a PIN lock', async () => {
  const shop = await server.createShop();
  const account = await readSyncedAccount(shop, () => lockPin(shop));
  expect(account).toMatchObject({ pin_locked_until: expect.any(String) });
});

it('syncs the end of a PIN lock after a reset', async () => {
  const shop = await server.createShop();
  const { password } = shop;
  await lockPin(shop);
  await shop.api.account.requestPinResetCode({ body: { password } });
  const code = await readMailedCode(server, shop.email);
  const account = await readSyncedAccount(shop, () =>
    shop.api.account.resetPin({ body: { password, code, new_pin: '5830' } }),
  );
  expect(account).toMatchObject({ pin_locked_until: null });
});
