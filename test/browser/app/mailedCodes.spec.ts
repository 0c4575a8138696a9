import { getTestLogin } from '../../../dev/testLogins';
import { createUnknownEmail } from '../../support/attempts';
import { createWrongDigits, readMailedCode } from '../../support/mail';
import {
  expect,
  expectAccessible,
  signOut,
  submitSignIn,
  test,
} from '../support';
import {
  activateAccount,
  enterCode,
  fillActivationSteps,
} from './accountSteps';
import { fillField, pressButton } from './controls';

const NEW_PASSWORD = 'a brand new password';

test.describe('signing in with a one-time code', () => {
  async function requestCode(page, email) {
    await page.getByRole('tab', { name: 'One-time code' }).click();
    await fillField(page, 'E-mail', email);
    await pressButton(page, 'Send me the code');
  }

  test('a wrong code is reported, and the mailed one signs in', async ({
    server,
    openPhone,
  }) => {
    const { email } = await server.createShop();
    const page = await openPhone();
    await requestCode(page, email);
    const code = await readMailedCode(server, email);
    await enterCode(page, createWrongDigits(code));
    await expect(page.getByRole('alert')).toContainText('code');
    await expectAccessible(page);
    await enterCode(page, code);
    await expect(page.getByTestId('home-balance')).toBeVisible();
  });

  test('a code can be resent after the countdown', async ({
    server,
    openPhone,
  }) => {
    const { email } = await server.createShop();
    const page = await openPhone();
    await page.clock.install();
    await requestCode(page, email);
    await readMailedCode(server, email);
    await expect(
      page.getByRole('button', { name: 'Resend code in' }),
    ).toBeDisabled();
    await page.clock.fastForward('01:01');
    await pressButton(page, 'Resend code');
    await page.getByText('We sent a new code').waitFor();
    await enterCode(page, await readMailedCode(server, email));
    await expect(page.getByTestId('home-balance')).toBeVisible();
  });
});

test("the first sign-in saves the phone's language to the account", async ({
  server,
  openPhone,
}) => {
  const shop = await server.createShop();
  const page = await openPhone();
  await submitSignIn(page, shop);
  await page.getByTestId('home-balance').waitFor();
  expect((await shop.api.account.getAccount()).locale).toBe('en');
});

test('a forgotten password is replaced, and the new one signs in', async ({
  server,
  openPhone,
}) => {
  const { email } = await server.createShop();
  const page = await openPhone();
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send me the code');
  await enterCode(page, await readMailedCode(server, email));
  await fillField(page, 'New password', 'too short');
  await pressButton(page, 'Save and sign in');
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 10 characters.',
  );
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await signOut(page);
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await expect(page.getByTestId('home-balance')).toBeVisible();
});

test.describe('activation', () => {
  let invitee;

  test.beforeEach(async ({ server }) => {
    const distributor = await server.createDistributor();
    const email = createUnknownEmail();
    await distributor.api.businesses.createBusiness({
      body: {
        name: 'Kiosco El Parque',
        tax_id: '900123456',
        contact_name: 'Rosa Díaz',
        phone: '3157770199',
        city: 'Cali',
        email,
        credit_limit_minor: 0,
      },
    });
    invitee = {
      ...getTestLogin('seller'),
      email,
      code: await readMailedCode(server, email),
    };
  });

  test('ends on Home', async ({ openPhone }) => {
    const page = await openPhone();
    await activateAccount(page, invitee);
    await expect(
      page.getByRole('heading', { name: 'Hello, Rosa' }),
    ).toBeVisible();
  });

  test('requires accepting the privacy notice', async ({ openPhone }) => {
    const page = await openPhone();
    await fillActivationSteps(page, invitee);
    await expect(
      page.getByRole('button', { name: 'Activate account' }),
    ).toBeDisabled();
    await expectAccessible(page);
  });

  test('going back keeps what was typed', async ({ openPhone }) => {
    const page = await openPhone();
    await fillActivationSteps(page, invitee);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await expect(
      page.getByRole('textbox', { name: 'New password' }),
    ).toHaveValue(invitee.password);
  });

  test('a retry after a lost response signs in', async ({ openPhone }) => {
    const page = await openPhone();
    await page.route(
      '**/auth/activate',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await activateAccount(page, invitee);
    await expect(page.getByRole('alert')).toContainText(
      'Check your connection',
    );
    await pressButton(page, 'Activate account');
    await expect(page.getByTestId('home-balance')).toBeVisible();
  });
});
