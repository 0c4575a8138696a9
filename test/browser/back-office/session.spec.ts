import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support';

const SIGN_IN_TITLE = 'Sign in to the back office';

async function submitCredentials(page: Page, { email, password }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const response = page.waitForResponse('**/auth/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await response;
}

test('the root leads to sign-in, which works by keyboard alone', async ({
  server,
  openBackOffice,
}) => {
  const admin = await server.createAdmin();
  const page = await openBackOffice();
  await expect(page).toHaveURL(/\/office\/sign-in$/);
  await expect(page.getByLabel('E-mail')).toBeFocused();
  await expectAccessible(page);

  await page.keyboard.type(admin.email.toUpperCase());
  await page.keyboard.press('Tab');
  await page.keyboard.type(admin.password);
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('link', { name: 'Overview', exact: true }),
  ).toHaveAttribute('aria-current', 'page');
});

test('a distributor is refused and keeps no new session', async ({
  server,
  openBackOffice,
}) => {
  const distributor = await server.createDistributor();
  const page = await openBackOffice();

  await submitCredentials(page, distributor);

  await expect(page.getByRole('alert')).toContainText('is for network admins');
  const sessions = await server.db
    .selectFrom('sessions')
    .select('id')
    .where('user_id', '=', distributor.userId)
    .execute();
  expect(sessions).toHaveLength(1);
});

test('an expired session returns to the same page after sign-in', async ({
  server,
  openBackOffice,
}) => {
  const admin = await server.createAdmin();
  await server.db
    .updateTable('sessions')
    .set({ expires_at: server.clock.now() })
    .where('user_id', '=', admin.userId)
    .execute();

  const page = await openBackOffice(admin, {
    path: 'deposits?status=reversed',
  });
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitCredentials(page, admin);

  await expect(page).toHaveURL(/\/office\/deposits\?status=reversed$/);
});

test('signing out revokes the token', async ({ server, openBackOffice }) => {
  const admin = await server.createAdmin();
  const page = await openBackOffice(admin);

  await page.getByRole('button', { name: 'Lucía Herrera' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(
    page.getByRole('heading', { name: SIGN_IN_TITLE }),
  ).toBeVisible();
  await expect(admin.api.account.getAccount()).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('signing out applies to every tab', async ({ server, openBackOffice }) => {
  const admin = await server.createAdmin();
  const page = await openBackOffice(admin);
  const otherTab = await page.context().newPage();
  await otherTab.goto('audit-log');

  await page.getByRole('button', { name: 'Lucía Herrera' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(
    page.getByRole('heading', { name: SIGN_IN_TITLE }),
  ).toBeVisible();
  await expect(
    otherTab.getByRole('heading', { name: SIGN_IN_TITLE }),
  ).toBeVisible();
});

test('the language and the appearance survive a reload', async ({
  server,
  openBackOffice,
}) => {
  const page = await openBackOffice(await server.createAdmin());
  await page.getByRole('button', { name: 'Lucía Herrera' }).click();
  await page.getByRole('menuitemradio', { name: 'Dark' }).click();
  await page.getByRole('menuitemradio', { name: 'Español' }).click();
  await expectAccessible(page);

  await page.reload();

  await expect(
    page.getByRole('link', { name: 'Consignaciones' }),
  ).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(12, 23, 28)',
  );
});
