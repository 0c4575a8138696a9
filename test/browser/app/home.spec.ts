import { buildSaleRequest } from '../../support/fixtures';
import { createHistoryScenario } from '../../support/historyScenario';
import { expect, expectAccessible, test } from '../support';
import { advanceToNextNoon } from './historySteps';

test("shows the balance, today's succeeded sales and the latest activity", async ({ server, openPhone }) => {
  const { shop, createSale } = await createHistoryScenario(server);
  await createSale({ amount_minor: 2_000 });
  advanceToNextNoon(server);
  await createSale();
  await createSale({ product: 'tv', mode: 'pending' });

  const page = await openPhone(shop);

  await expect(page.getByTestId('home-balance')).toHaveText('$459,800');
  await expect(page.getByText('1 sale · $10,000')).toBeVisible();
  await expect(page.getByTestId('transaction-row')).toHaveText([
    /DirecTV prepaid.*Pending/,
    /Claro airtime.*12:00\sPM/,
    /Claro airtime.*Yesterday/,
    /Transfer received.*Yesterday/,
  ]);
  await expectAccessible(page);
});

test('shows what a shop in debt can still sell on credit', async ({ server, openPhone }) => {
  const shop = await server.createShop({ credit_limit_minor: 50_000 });
  await shop.api.sales.createSale(buildSaleRequest(await server.createProduct()));

  const page = await openPhone(shop);

  await expect(page.getByTestId('home-balance')).toHaveText('−$9,500');
  await expect(page.getByText('$40,500 available with your credit')).toBeVisible();
});

test('leads a new shop from its empty History to a first sale', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createShop());

  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Make a sale' }).click();

  await expect(page.getByRole('heading', { name: 'Sell', exact: true })).toBeVisible();
});
