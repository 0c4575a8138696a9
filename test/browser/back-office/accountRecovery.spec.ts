import { getTestLogin } from '../../../dev/testLogins';
import { createUnknownEmail } from '../../support/attempts';
import { createWrongDigits, readMailedCode } from '../../support/mail';
import {
  enterDigits,
  expect,
  expectAccessible,
  submitAdminActivation,
  test,
} from '../support';

const { password, pin } = getTestLogin('admin');

test('activation stops when the two PINs differ', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice(undefined, { path: 'activate' });

  await submitAdminActivation(page, {
    email: createUnknownEmail(),
    code: '12345678',
    password,
    pin,
    repeatedPin: createWrongDigits(pin),
  });

  await expect(page.getByText('The two PINs are different.')).toBeVisible();
  await expectAccessible(page);
});

test('a forgotten password is reset with a mailed code', async ({
  server,
  openBackOffice,
}) => {
  const { email } = await server.createAdmin();
  const newPassword = `${password}-new`;
  const page = await openBackOffice(undefined, { path: 'forgot-password' });

  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterDigits(page, 'Code', await readMailedCode(server, email));
  await page.getByLabel('New password').fill(newPassword);
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  expect(
    await server.api.auth.signIn({ body: { email, password: newPassword } }),
  ).toHaveProperty('token');
});

test('an admin changes the transaction PIN', async ({
  server,
  openBackOffice,
}) => {
  const admin = await server.createAdmin();
  const newPin = createWrongDigits(admin.pin);
  const page = await openBackOffice(admin);

  await page.getByRole('button', { name: 'Lucía Herrera' }).click();
  await page.getByRole('menuitem', { name: 'Change PIN' }).click();
  await enterDigits(page, 'Current PIN', admin.pin);
  await enterDigits(page, 'New PIN', newPin);
  await enterDigits(page, 'Repeat the PIN', newPin);
  await page.keyboard.press('Enter');

  await expect(page.getByText('PIN changed')).toBeVisible();
  await expect(
    admin.api.account.verifyPin({ body: { pin: newPin } }),
  ).resolves.toEqual({});
});
