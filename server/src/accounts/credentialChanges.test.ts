import { SYNC_CLOSE_CODES } from '@ramal/core';
import { describe, expect, test } from 'vitest';
import { repeatRequest } from '../../../test/support/attempts';
import {
  createWrongDigits,
  deliverMail,
  readMailedCode,
} from '../../../test/support/mail';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { subscribeToSync } from '../../../test/support/syncSocket';

const NEW_PASSWORD = 'una contraseña nueva';
const NEW_PIN = '9051';
const server = setUpTestServer();

const signIn = (email, password) =>
  server.api.auth.signIn({ body: { email, password } });

describe('resetting a password', () => {
  async function receiveResetCode(email) {
    await server.api.auth.requestPasswordResetCode({ body: { email } });
    return readMailedCode(server, email);
  }

  function resetPassword(email, code, password = NEW_PASSWORD) {
    return server.api.auth.resetPassword({ body: { email, code, password } });
  }

  test('replaces the password', async () => {
    const { email, password } = await server.createShop();
    await resetPassword(email, await receiveResetCode(email));
    await expect(signIn(email, NEW_PASSWORD)).resolves.toHaveProperty('token');
    await expect(signIn(email, password)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('an accented password matches in either Unicode form', async () => {
    const { email } = await server.createShop();
    await resetPassword(email, await receiveResetCode(email));
    await expect(
      signIn(email, NEW_PASSWORD.normalize('NFD')),
    ).resolves.toHaveProperty('token');
  });

  test('leaves the new session as the only one', async () => {
    const { email } = await server.createShop();
    const { token } = await resetPassword(email, await receiveResetCode(email));
    const devices = await server
      .createClient(token)
      .account.listDevices({ query: {} });
    expect(devices.items).toMatchObject([{ is_current: true }]);
  });

  test("closes another device's live connection", async () => {
    const shop = await server.createShop();
    const { closeCode } = await subscribeToSync(server, shop);
    await resetPassword(shop.email, await receiveResetCode(shop.email));
    expect(await closeCode).toBe(SYNC_CLOSE_CODES.unauthorized);
  });

  test('consumes the code', async () => {
    const { email } = await server.createShop();
    const code = await receiveResetCode(email);
    await resetPassword(email, code);
    await expect(resetPassword(email, code)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('a 9-character password is refused and the code stays valid', async () => {
    const { email } = await server.createShop();
    const code = await receiveResetCode(email);
    await expect(resetPassword(email, code, '123456789')).rejects.toMatchObject(
      { code: 'invalid_request', details: { field: 'password' } },
    );
    await expect(resetPassword(email, code)).resolves.toHaveProperty('token');
  });

  test('checking a wrong code counts towards the lockout', async () => {
    const { email } = await server.createShop();
    const code = await receiveResetCode(email);
    await repeatRequest(5, () =>
      server.api.auth.verifyCode({
        body: {
          email,
          purpose: 'password_reset',
          code: createWrongDigits(code),
        },
      }),
    );
    await expect(resetPassword(email, code)).rejects.toMatchObject({
      code: 'sign_in_locked',
    });
  });
});

describe('changing a password', () => {
  function changePassword(user, currentPassword = user.password) {
    return user.api.account.changePassword({
      body: { current_password: currentPassword, new_password: NEW_PASSWORD },
    });
  }

  test('ends every session but the current one', async () => {
    const shop = await server.createShop();
    await signIn(shop.email, shop.password);
    await changePassword(shop);
    const devices = await shop.api.account.listDevices({ query: {} });
    expect(devices.items).toMatchObject([{ is_current: true }]);
  });

  test('a wrong current password is a counted failure', async () => {
    await expect(
      changePassword(await server.createShop(), 'not the password'),
    ).rejects.toMatchObject({
      code: 'wrong_password',
      details: { attempts_left: 4 },
    });
  });

  test('is reported to the owner by mail', async () => {
    const shop = await server.createShop({ locale: 'en' });
    await changePassword(shop);
    await deliverMail(server);
    const mail = await server.smtp.waitForMail({ to: shop.email });
    expect(mail.subject).toBe('Your Ramal password changed');
  });
});

describe('the transaction PIN', () => {
  const verifyPin = (user, pin) =>
    user.api.account.verifyPin({ body: { pin } });

  async function receiveResetCode({ api, email, password }) {
    await api.account.requestPinResetCode({ body: { password } });
    return readMailedCode(server, email);
  }

  function resetPin(user, code, password = user.password) {
    return user.api.account.resetPin({
      body: { password, code, new_pin: NEW_PIN },
    });
  }

  test('a change replaces it', async () => {
    const shop = await server.createShop();
    await shop.api.account.changePin({
      body: { current_pin: shop.pin, new_pin: NEW_PIN },
    });
    await expect(verifyPin(shop, NEW_PIN)).resolves.toEqual({});
    await expect(verifyPin(shop, shop.pin)).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  });

  test('a change with a wrong current PIN is a counted failure', async () => {
    const { api } = await server.createShop();
    await expect(
      api.account.changePin({
        body: { current_pin: NEW_PIN, new_pin: NEW_PIN },
      }),
    ).rejects.toMatchObject({
      code: 'wrong_pin',
      details: { attempts_left: 2 },
    });
  });

  test('a reset replaces it and lifts its lock', async () => {
    const shop = await server.createShop();
    await repeatRequest(3, () => verifyPin(shop, NEW_PIN));
    await resetPin(shop, await receiveResetCode(shop));
    await expect(verifyPin(shop, NEW_PIN)).resolves.toEqual({});
  });

  test('a reset needs the password', async () => {
    const shop = await server.createShop();
    await expect(
      resetPin(shop, await receiveResetCode(shop), 'not the password'),
    ).rejects.toMatchObject({ code: 'wrong_password' });
  });

  test('a reset needs the code', async () => {
    const shop = await server.createShop();
    await expect(
      resetPin(shop, createWrongDigits(await receiveResetCode(shop))),
    ).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('an admin cannot reset it through the API', async () => {
    const admin = await server.createAdmin();
    await expect(receiveResetCode(admin)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(resetPin(admin, '123456')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
