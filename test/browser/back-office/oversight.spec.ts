import { buildSaleRequest } from '../../support/fixtures';
import { expect, expectAccessible, openSection, test } from '../support';

const TABLET_WIDTH = 768;

test('an alert leads to a deletion request, which is cancelled', async ({
  server,
  openBackOffice,
}) => {
  const { api, email, password } = await server.createShop();
  await api.account.requestDeletion();
  const page = await openBackOffice(await server.createAdmin());
  const alerts = page.getByRole('region', { name: 'Needs attention' });
  // Earlier tests on this server may have raised enough alerts to collapse the list.
  await alerts.waitFor();
  for (const expandButton of await alerts.getByRole('button').all()) {
    await expandButton.click();
  }

  await alerts.getByRole('link', { name: 'deletion request' }).click();
  await page
    .getByRole('row', { name: email })
    .getByRole('button', { name: 'Cancel request' })
    .click();
  await page.getByRole('button', { name: 'Restore account' }).click();

  await expect(page.getByRole('row', { name: email })).toBeHidden();
  expect(
    await server.api.auth.signIn({ body: { email, password } }),
  ).toHaveProperty('token');
});

test('the audit log lists the entries that match its filters', async ({
  server,
  openBackOffice,
}) => {
  const admin = await server.createAdmin();
  const { businessId } = await server.createDistributor();
  await admin.api.businesses.updateBusiness({
    params: { id: businessId },
    body: {
      city: 'Pasto',
      credit_allowance_minor: 900_000,
      status: 'suspended',
    },
  });
  const page = await openBackOffice(admin, {
    path: `audit-log?business_id=${businessId}`,
  });
  const sentences = page.locator('tbody td:nth-child(3)');

  await expect(sentences).toHaveText([
    'Suspended Recargas del Valle',
    'Changed the credit allowance of Recargas del Valle from $0 to $900,000',
    'Edited Recargas del Valle: City',
  ]);

  await page.getByLabel('Action').selectOption('Business suspended');
  await expect(sentences).toHaveText(['Suspended Recargas del Valle']);
});

test('a list that fails to load recovers on retry', async ({
  server,
  openBackOffice,
}) => {
  await server.createDistributor();
  const page = await openBackOffice(await server.createAdmin());
  await page.route('**/businesses?*', route => route.abort());

  await openSection(page, 'Distributors');
  await expect(page.getByRole('alert')).toContainText(
    'The server didn’t answer',
  );
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('table', { name: 'Distributors' })).toBeVisible();
});

test('the pages are accessible and fit a tablet, in Spanish and the dark theme', async ({
  server,
  openBackOffice,
}) => {
  test.slow();
  const distributor = await server.createDistributor({
    balance_minor: 212_000_000,
  });
  const shop = await server.createShop({
    parent_business_id: distributor.businessId,
  });
  await distributor.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );
  await shop.api.account.requestDeletion();
  const page = await openBackOffice(await server.createAdmin(), {
    locale: 'es',
    colorScheme: 'dark',
    width: TABLET_WIDTH,
  });

  for (const path of [
    '',
    'distributors',
    `distributors/${distributor.businessId}`,
    'deposits',
    'catalog',
    'sales',
    'deletion-requests',
    'audit-log',
  ]) {
    await page.goto(path);
    await page.getByRole('table').first().waitFor();
    await expectAccessible(page);
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
      path,
    ).toBe(TABLET_WIDTH);
  }
});
