import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@ramal/core/admin';
import { PIN_PRODUCT } from '../../support/fixtures';
import { expect, expectAccessible, test } from '../support';
import { chooseFile } from './uploadSteps';

const HEADER = 'Code,Category,Operator,Name,Delivery,Face value,Discount';

function createUniqueName() {
  return `T${randomUUID().slice(0, 8)}`;
}

function buildCatalogFile({ provider_code }, discount) {
  return `${HEADER}\n${provider_code},pins,Netflix,Tarjeta de regalo,PIN,30000,${discount}`;
}

function findProduct(server, providerCode) {
  return server.db
    .selectFrom('products')
    .selectAll()
    .where('provider_code', '=', providerCode)
    .executeTakeFirst();
}

test('adds a product once its cost is within its face value', async ({
  server,
  openBackOffice,
}) => {
  const code = createUniqueName();
  const page = await openBackOffice(await server.createAdmin(), {
    path: `catalog?q=${code}`,
  });
  await page.getByRole('button', { name: 'New product' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Operator').fill('Tigo');
  await dialog.getByLabel('Provider code').fill(code);
  await dialog.getByLabel('Name').fill('Paquete 7 días');
  await dialog.getByLabel('Prefixes').fill('300 301;302');
  await expect(dialog.getByLabel('Prefixes')).toHaveAccessibleDescription(
    /ported number/,
  );
  await dialog.getByLabel('Face value').fill('10.000');
  await dialog.getByLabel('Shop’s price').selectOption('Unit cost');
  const unitCost = dialog.getByRole('textbox', { name: 'Unit cost' });

  await unitCost.fill('10.001');
  await unitCost.press('Enter');
  await expect(unitCost).toHaveAccessibleDescription(
    'The cost can’t be above the face value.',
  );
  await expectAccessible(page);

  await unitCost.fill('9300');
  await expect(dialog).toContainText('the shop pays $9,300 and earns $700');
  await unitCost.press('Enter');

  await expect(page.getByRole('row', { name: code })).toContainText('$9,300');
  expect(await findProduct(server, code)).toMatchObject({
    face_value_minor: 10_000,
    discount_bps: null,
    prefixes: ['300', '301', '302'],
  });
});

test("an edit keeps another admin's change to a different field", async ({
  server,
  openBackOffice,
}) => {
  const { id, provider_code } = await server.createProduct();
  const page = await openBackOffice(await server.createAdmin(), {
    path: `catalog?q=${provider_code}`,
  });
  await page.getByRole('button', { name: 'Claro · Recarga' }).click();
  await server.updateProduct(id, { commission_bps: 150 });

  await page.getByRole('textbox', { name: 'Discount' }).fill('6,5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('row', { name: provider_code })).toContainText(
    /6\.5% off.*1\.5%/,
  );
});

test('retires a product and restores it', async ({
  server,
  openBackOffice,
}) => {
  const { provider_code } = await server.createProduct();
  const page = await openBackOffice(await server.createAdmin(), {
    path: `catalog?q=${provider_code}`,
  });

  await page.getByRole('row', { name: provider_code }).waitFor();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Actions for/ }).click();
  await page.getByRole('menuitem', { name: 'Retire' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Retire' })
    .click();
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await page.getByLabel('Status').selectOption('Retired');
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Claro Recarga restored')).toBeVisible();
  expect(await findProduct(server, provider_code)).toMatchObject({
    available: true,
  });
});

test('switches a whole operator off', async ({ server, openBackOffice }) => {
  const operator_name = createUniqueName();
  await server.createProduct({ operator_name });
  await server.createProduct({ operator_name });
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'catalog',
  });
  await page.getByRole('tab', { name: 'Operators' }).click();
  const row = page.getByRole('row', { name: operator_name });

  await row.getByRole('button', { name: 'Switch off' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Switch off' })
    .click();

  await expect(row).toContainText('0 of 2');
});

test('previews an import with old and new values, then applies it', async ({
  server,
  openBackOffice,
}) => {
  const product = await server.createProduct(PIN_PRODUCT);
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'catalog/import',
  });

  await chooseFile(page, buildCatalogFile(product, '4.5'));
  await expect(
    page.getByRole('row', { name: product.provider_code }),
  ).toContainText('Discount: 3% → 4.5%');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Apply 1 change' }).click();

  await expect(page.getByText('Catalog imported')).toBeVisible();
  expect(await findProduct(server, product.provider_code)).toMatchObject({
    discount_bps: 450,
  });
});

test('names problems and ignored columns in Spanish', async ({
  server,
  openBackOffice,
}) => {
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'catalog/import',
    locale: 'es',
  });

  await chooseFile(
    page,
    `${HEADER},Bodega\nX1,pins,Xbox,Pin,PIN,10.00.0,3,Norte`,
  );

  await expect(
    page.getByRole('row', { name: '10.00.0' }).getByRole('cell'),
  ).toContainText(['2', 'Valor', 'no es un valor']);
  await expect(page.getByText('No leímos la columna “Bodega”')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Aplicar/ })).toBeHidden();
});

test('rejects a file over the size limit', async ({
  server,
  openBackOffice,
}, testInfo) => {
  const filePath = testInfo.outputPath('large.csv');
  await writeFile(filePath, HEADER);
  await truncate(filePath, MAX_UPLOAD_BYTES + 1);
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'catalog/import',
  });

  await page.locator('input[type=file]').setInputFiles(filePath);

  await expect(page.getByText('The file is larger than 32 MB')).toBeVisible();
});
