import type { Page } from '@playwright/test';
import { createUnknownEmail } from '../../support/attempts';
import { buildSaleRequest } from '../../support/fixtures';
import { readMailedCode } from '../../support/mail';
import {
  chooseBusiness,
  confirmWithPin,
  expect,
  expectAccessible,
  fillFields,
  test,
} from '../support';

async function openBusiness({ server, openBackOffice }, { businessId }) {
  const admin = await server.createAdmin();
  const page = await openBackOffice(admin, {
    path: `distributors/${businessId}`,
  });
  return { admin, page };
}

async function openAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Actions' }).click();
  await page.getByRole('menuitem', { name }).click();
}

function submitDialog(page: Page) {
  return page.getByRole('dialog').locator('[type=submit]').click();
}

async function submitAction(page: Page, name: string, values = {}) {
  await openAction(page, name);
  await fillFields(page.getByRole('dialog'), values);
  await submitDialog(page);
}

test('a new distributor is created from typed details and invited', async ({
  server,
  openBackOffice,
}) => {
  const email = createUnknownEmail();
  const page = await openBackOffice(await server.createAdmin());

  await page.getByRole('button', { name: 'New distributor' }).click();
  await fillFields(page.getByRole('dialog'), {
    'Business name': 'Saldo Andino',
    'Tax ID': '901.234.567 - 1',
    'Owner’s name': 'Nidia Paz',
    Phone: '+57 (300) 123-4567',
    City: 'Tunja',
    'Login e-mail': email.toUpperCase(),
    'Credit allowance': '2.000.000',
  });
  await expectAccessible(page);
  await submitDialog(page);

  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    '300 123 4567Tax ID901234567-1',
  );
  await expect(
    page.getByRole('group', { name: 'Credit allowance' }),
  ).toContainText('$2,000,000');
  expect(await readMailedCode(server, email)).toHaveLength(8);
});

test('the tree is browsed from a search down to a shop and back up', async ({
  server,
  openBackOffice,
}) => {
  const root = await server.createDistributor({ name: 'Raíz del Pacífico' });
  const child = await server.createDistributor({
    name: 'Rama Norte',
    parent_business_id: root.businessId,
  });
  await server.createShop({
    name: 'Tienda Hoja',
    parent_business_id: child.businessId,
  });
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'distributors',
  });
  const position = page.getByRole('navigation', {
    name: 'Position in the network',
  });

  await page.getByRole('searchbox').fill('RAIZ del pacifico');
  await expect(page).toHaveURL(/q=RAIZ/);
  await expect(page.locator('tbody tr')).toHaveCount(1);
  for (const name of ['Raíz del Pacífico', 'Rama Norte', 'Tienda Hoja']) {
    await page.getByRole('table').getByRole('link', { name }).click();
  }
  await expect(position).toHaveText(
    'DistributorsRaíz del PacíficoRama NorteTienda Hoja',
  );

  await position.getByRole('link', { name: 'Rama Norte' }).click();
  await expect(page.getByRole('heading', { name: 'Rama Norte' })).toBeVisible();
});

test('a business is suspended and reactivated', async ({
  server,
  openBackOffice,
}) => {
  const { page } = await openBusiness(
    { server, openBackOffice },
    await server.createShop(),
  );

  await submitAction(page, 'Suspend');
  await expect(page.getByText('Suspended by an admin')).toBeVisible();

  await submitAction(page, 'Reactivate');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('a shop becomes a distributor and gets an allowance', async ({
  server,
  openBackOffice,
}) => {
  const { page } = await openBusiness(
    { server, openBackOffice },
    await server.createShop(),
  );
  const allowance = page.getByRole('group', { name: 'Credit allowance' });

  await submitAction(page, 'Make it a distributor');
  await expect(allowance).toBeVisible();
  await submitAction(page, 'Set credit allowance', {
    'Credit allowance': '750000',
  });

  await expect(allowance).toContainText('$750,000');
});

test('a shop is moved to another distributor', async ({
  server,
  openBackOffice,
}) => {
  await server.createDistributor({ name: 'Destino Llanero' });
  const { admin, page } = await openBusiness(
    { server, openBackOffice },
    await server.createShop(),
  );

  await openAction(page, 'Move to another distributor');
  await chooseBusiness(page, 'Destino Llanero');
  await submitDialog(page);
  await confirmWithPin(page, admin.pin);

  await expect(
    page.getByRole('navigation', { name: 'Position in the network' }),
  ).toContainText('Destino Llanero');
});

test('a new owner is invited in place of the current one', async ({
  server,
  openBackOffice,
}) => {
  const shop = await server.createShop();
  const email = createUnknownEmail();
  const { admin, page } = await openBusiness({ server, openBackOffice }, shop);

  await submitAction(page, 'Invite a new owner', {
    'Owner’s name': 'Nidia Paz',
    'Login e-mail': email,
    Phone: '3001234567',
  });
  await expect(page.getByRole('dialog')).toContainText(
    `${shop.email} is signed out`,
  );
  await confirmWithPin(page, admin.pin);

  await expect(
    page.getByText(`We sent an invitation to ${email}`),
  ).toBeVisible();
});

test('a debt is written off', async ({ server, openBackOffice }) => {
  const shop = await server.createShop({ credit_limit_minor: 10_000 });
  await shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );
  const { admin, page } = await openBusiness({ server, openBackOffice }, shop);

  await submitAction(page, 'Write off debt', { Reason: 'Closed down' });
  await confirmWithPin(page, admin.pin);

  await expect(page.getByRole('row', { name: 'Closed down' })).toContainText(
    '+$9,500',
  );
  expect(await shop.getBalance()).toBe(0);
});
