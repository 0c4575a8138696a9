import { expect, test } from 'vitest';
import { buildSaleRequest, PIN_PRODUCT } from '../test/support/fixtures';
import { setUpTestServer } from '../test/support/setUpTestServer';
import { loadPastDeliveries } from './pastDeliveries';

const server = setUpTestServer();

test('a restarted fake provider confirms a sale restored from the database', async () => {
  const admin = await server.createAdmin();
  const shop = await server.createShop({ balance_minor: 50_000 });
  const { id } = await shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct(PIN_PRODUCT)),
  );
  server.provider.reset();

  const [delivery] = await loadPastDeliveries(server.databaseUrl);
  server.provider.restoreDelivery(delivery);

  expect(
    await admin.api.discrepancies.checkSaleStatus({ params: { id } }),
  ).toMatchObject({ provider_status: 'delivered', discrepancy: null });
});
