import { MEXICAN_NETWORK } from '../../../dev/networks';
import { startTestServer } from '../../support/testServer';
import { expect, test as base } from '../support';
import {
  confirmSale,
  createNamedProduct,
  fillTopUp,
  openSaleForm,
} from './sellingSteps';

const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        network: MEXICAN_NETWORK,
        isRealTime: true,
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test('a network with two decimals sells an amount with centavos', async ({
  server,
  openPhone,
}) => {
  const product = await createNamedProduct(server, {
    operator_name: 'Telcel',
    prefixes: ['55'],
    min_minor: 10_00,
    max_minor: 500_00,
  });
  const page = await openPhone(
    await server.createShop({ balance_minor: 1_000_00 }),
  );
  await openSaleForm(page, product);
  await fillTopUp(page, { phone: '+52 55 1234 5678', amount: '50.50' });
  await expect(page.getByTestId('sale-charge')).toHaveText('$47.98');
  await confirmSale(page);

  await expect(page.getByTestId('result-balance')).toHaveText('$952.02');
  expect(server.provider.deliveries).toMatchObject([
    { target: '5512345678', amount_minor: 50_50 },
  ]);
});
