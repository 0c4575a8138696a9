import { createWrongDigits, readMailedCode } from '../../support/mail';
import { expect, expectAccessible, setAirplaneMode, test } from '../support';
import {
  choosePin,
  enterCode,
  enterPin,
  openProfileEntry,
} from './accountSteps';
import { fillField, pressButton } from './controls';

const NEW_PIN = '9051';
let shop;

test.beforeEach(async ({ server }) => {
  shop = await server.createShop({ balance_minor: 50_000 });
});

test.describe('the transaction PIN', () => {
  async function expectNewPin(page) {
    await page.getByRole('heading', { name: 'Your PIN changed' }).waitFor();
    await expect(
      shop.api.account.verifyPin({ body: { pin: NEW_PIN } }),
    ).resolves.toEqual({});
    await pressButton(page, 'Done');
    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  }

  test('is changed once both entries of the new one match', async ({
    openPhone,
  }) => {
    const page = await openPhone(shop);
    await openProfileEntry(page, 'Transaction PIN');
    await enterPin(page, shop.pin);
    await page.getByText('Enter your new PIN').waitFor();
    await enterPin(page, NEW_PIN);
    await enterPin(page, createWrongDigits(NEW_PIN));
    await expect(page.getByRole('alert')).toContainText('don’t match');
    await choosePin(page, NEW_PIN);
    await expectNewPin(page);
  });

  test('is reset with the password and a mailed code while it is locked', async ({
    server,
    openPhone,
  }) => {
    const page = await openPhone(shop);
    await openProfileEntry(page, 'Transaction PIN');
    for (const message of ['2 tries left', '1 try left', /1[45]:\d\d/]) {
      await enterPin(page, NEW_PIN);
      await page.getByText(message).filter({ visible: true }).waitFor();
    }
    await pressButton(page, 'Forgot your PIN?');
    await fillField(page, 'Password', shop.password);
    await pressButton(page, 'Send me the code');
    await enterCode(page, await readMailedCode(server, shop.email));
    await choosePin(page, NEW_PIN);
    await expectNewPin(page);
  });
});

test('an admin is told that a forgotten PIN is reset on the server', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createAdmin());
  await openProfileEntry(page, 'Transaction PIN');
  await pressButton(page, 'Forgot your PIN?');
  await expect(page.getByText('is reset on the server')).toBeVisible();
});

test('the password is changed', async ({ server, openPhone }) => {
  const password = 'a brand new password';
  const page = await openPhone(shop);
  await openProfileEntry(page, 'Password and devices');
  await page.getByRole('button', { name: 'Change password' }).click();
  await fillField(page, 'Current password', shop.password);
  await fillField(page, 'New password', password);
  await pressButton(page, 'Save password');
  await page.getByText('Your password changed.').waitFor();
  await expect(
    server.api.auth.signIn({ body: { email: shop.email, password } }),
  ).resolves.toHaveProperty('token');
});

test('a stolen phone is signed out from another one', async ({
  server,
  openPhone,
}) => {
  const { email, password } = shop;
  const stolenPhone = await openPhone(
    await server.api.auth.signIn({
      body: { email, password, device_name: 'Moto G' },
    }),
  );
  await stolenPhone.getByTestId('home-balance').waitFor();
  const page = await openPhone(shop);
  await openProfileEntry(page, 'Password and devices');
  await page.getByText('This phone').waitFor();
  await expectAccessible(page);
  await pressButton(page, 'Sign out Moto G');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Moto G', { exact: true })).toBeHidden();
  await expect(
    stolenPhone.getByText('closed from another device'),
  ).toBeVisible();
});

test.describe('the language', () => {
  test('changes the texts and money, and is saved to the account', async ({
    openPhone,
  }) => {
    const page = await openPhone(shop);
    await openProfileEntry(page, 'Language');
    await page.getByRole('radio', { name: 'Español' }).click();
    await expect(
      page.getByRole('button', { name: 'Aviso de saldo bajo' }),
    ).toContainText('$10.000');
    await expect
      .poll(() => shop.api.account.getAccount())
      .toMatchObject({ locale: 'es' });
  });

  test('is restored when it cannot be saved', async ({ openPhone }) => {
    const page = await openPhone(shop);
    await openProfileEntry(page, 'Language');
    await setAirplaneMode(page, true);
    await page.getByRole('radio', { name: 'Español' }).click();
    await expect(page.getByText('We couldn’t save the language')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  });
});

test.describe('the low-balance alert', () => {
  test('takes a new threshold', async ({ openPhone }) => {
    const page = await openPhone(shop);
    await openProfileEntry(page, 'Low-balance alert');
    await fillField(page, 'Alert me below', '25.000');
    await pressButton(page, 'Save');
    await expect(
      page.getByRole('button', { name: 'Low-balance alert' }),
    ).toContainText('$25,000');
  });

  test('is turned off', async ({ openPhone }) => {
    const page = await openPhone(shop);
    await openProfileEntry(page, 'Low-balance alert');
    await pressButton(page, 'Turn the alert off');
    await expect
      .poll(() => shop.api.wallet.getWallet())
      .toMatchObject({ low_balance_threshold_minor: 0 });
  });
});
