import { getTestLogin } from '../../../dev/testLogins';
import { inviteUser } from '../../../server/src/network/invitations';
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

test('an invited admin activates the account', async ({
  server,
  openBackOffice,
}) => {
  const email = createUnknownEmail();
  await inviteUser(server.context, server.db, {
    role: 'admin',
    business_id: null,
    display_name: 'Paula Mora',
    phone: '',
    email,
    locale: null,
  });
  const code = await readMailedCode(server, email);
  const page = await openBackOffice();

  await page.getByRole('link', { name: 'I have an invitation' }).click();
  await submitAdminActivation(page, { email, code, password, pin });

  await expect(page.getByRole('button', { name: 'Paula Mora' })).toBeVisible();
});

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
