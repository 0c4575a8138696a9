import { createHistoryScenario } from '../../support/historyScenario';
import { expect, expectAccessible, test } from '../support';
import { getScreen } from './controls';
import { advanceToNextNoon } from './historySteps';

test("shows the balance, today's succeeded sales and the latest activity", async ({
  server,
  openPhone,
}) => {
  const { shop, createSale } = await createHistoryScenario(server);
  await createSale({ amount_minor: 2_000 });
  advanceToNextNoon(server);
  await createSale();
  await createSale({ product: 'tv', mode: 'pending' });

  const page = await openPhone(shop);

  await expect(page.getByTestId('home-balance')).toHaveText('$459,800');
  await expect(page.getByText('1 sale · $10,000')).toBeVisible();
  await expect(getScreen(page).getByTestId('transaction-row')).toHaveText([
    /DirecTV prepaid.*Pending/,
    /Claro airtime.*12:00\sPM/,
    /Claro airtime.*Yesterday/,
    /Transfer received.*Yesterday/,
  ]);
  await expectAccessible(page);
});
