import { readMailedCode } from '../../support/mail';
import {
  expect,
  expectAccessible,
  readDeviceOutput,
  readStoredText,
  test,
} from '../support';
import { enterCode, openProfileEntry } from './accountSteps';
import { fillField, pressButton } from './controls';

let shop;

test.beforeEach(async ({ server }) => {
  shop = await server.createShop({ balance_minor: 42_000, locale: 'en' });
});

test("a copy of the user's data goes to the share sheet", async ({
  openPhone,
}) => {
  const page = await openPhone(shop);
  await openProfileEntry(page, 'Privacy and your data');
  await expectAccessible(page);
  await pressButton(page, 'Get a copy of my data');
  await expect
    .poll(async () => (await readDeviceOutput(page)).sharedFiles)
    .toHaveLength(1);
  const [file] = (await readDeviceOutput(page)).sharedFiles;
  const data = await (await fetch(file.dataUrl)).json();
  expect(data.user).toMatchObject({
    display_name: 'Marta Ríos',
    email: shop.email,
  });
});

test('a deletion request wipes the phone and is confirmed by mail', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(shop);
  await openProfileEntry(page, 'Request data deletion');
  await expect(page.getByRole('dialog')).toContainText('$42,000');
  await pressButton(page, 'Delete my account');
  await expect(
    page.getByText('your data will be erased in 14 days'),
  ).toBeVisible();
  await expect.poll(() => readStoredText(page)).toBe('');
  await server.smtp.waitForMail({
    to: shop.email,
    subject: /deletion request/,
  });
});

test('the public page requests deletion with a mailed code', async ({
  server,
  appUrl,
  page,
}) => {
  await page.goto(new URL('/api/delete-account?lang=es', appUrl).href);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'English' }).click();
  await fillField(page, 'E-mail', shop.email);
  await pressButton(page, 'Send me the code');
  await enterCode(page, await readMailedCode(server, shop.email));
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('status')).toContainText(
    'Your account is deactivated',
  );
  await expect(shop.api.account.getAccount()).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('the public page loads its styles and font under its policy', async ({
  appUrl,
  page,
}) => {
  const fontResponse = page.waitForResponse('**/inter-400.woff2');
  await page.goto(new URL('/api/delete-account', appUrl).href);
  expect((await fontResponse).status()).toBe(200);
});
