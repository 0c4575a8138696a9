import { readSheet } from 'read-excel-file/node';
import { buildSaleRequest, PIN_PRODUCT } from '../../support/fixtures';
import { confirmWithPin, expect, expectAccessible, test } from '../support';

async function createSale(server, productFields = {}) {
  const shop = await server.createShop({ balance_minor: 50_000 });
  const product = await server.createProduct(productFields);
  return {
    shop,
    sale: await shop.api.sales.createSale(buildSaleRequest(product)),
  };
}

test('finds a PIN sale by its reference and shows no PIN code', async ({
  server,
  openBackOffice,
}) => {
  await createSale(server);
  const { sale } = await createSale(server, PIN_PRODUCT);
  const [{ code }] = server.provider.deliveries.at(-1).pins;
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'sales',
  });

  await page.getByRole('searchbox').fill(sale.reference.toLowerCase());
  await expect(page.getByRole('row')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('link', { name: sale.reference }).click();

  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    sale.provider_ref,
  );
  expect(await page.content()).not.toContain(code);
  await expectAccessible(page);
});

test("exports only the filtered business's sales", async ({
  server,
  openBackOffice,
}) => {
  await createSale(server);
  const { shop, sale } = await createSale(server);
  const page = await openBackOffice(await server.createAdmin(), {
    path: `sales?business_id=${shop.businessId}`,
  });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export' }).click();

  const [, ...rows] = await readSheet(await (await download).path());
  expect(rows).toEqual([expect.arrayContaining([sale.reference])]);
});

test('a status check finds a reversal, which the admin refunds', async ({
  server,
  openBackOffice,
}) => {
  const { shop, sale } = await createSale(server);
  const admin = await server.createAdmin();
  const page = await openBackOffice(admin, { path: `sales/${sale.id}` });
  server.provider.reverseOrder(sale.reference);

  await page.getByRole('button', { name: 'Check status now' }).click();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Balance after\s*\$50,000/,
  );
  await confirmWithPin(page, admin.pin);

  await expect(page.getByRole('region', { name: 'Timeline' })).toContainText(
    '+$9,500',
  );
  expect(await shop.getBalance()).toBe(50_000);
});
