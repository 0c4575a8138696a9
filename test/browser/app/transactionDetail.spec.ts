import { HOUR_MS } from '../../../server/src/clock';
import { createHistoryScenario } from '../../support/historyScenario';
import {
  expect,
  expectAccessible,
  openTab,
  readStoredText,
  test,
} from '../support';
import { openHistory } from './historySteps';

async function openDetail(page, name) {
  await page.getByRole('button', { name }).click();
  return page.getByTestId('transaction-detail').filter({ visible: true });
}

const getButton = (page, name) => page.getByRole('button', { name });

async function openShopHistory(page) {
  await openTab(page, 'Businesses');
  await getButton(page, /Tienda La Esquina/).click();
  await getButton(page, 'See all').click();
}

test("shows a sale's fields and timeline", async ({ server, openPhone }) => {
  const { shop, createSale } = await createHistoryScenario(server);
  const sale = await createSale();
  const page = await openPhone(shop);
  await openHistory(page);

  const detail = await openDetail(page, /^Claro airtime/);

  await expect(detail).toContainText(sale.reference);
  await expect(detail.getByTestId(/^field-/)).toHaveText([
    'Claro',
    'Recarga',
    '310 555 0142',
    '1',
    '$9,500',
    '$500',
    '$490,500',
    sale.provider_ref,
    'Marta Ríos',
  ]);
  await expect(detail.getByTestId('timeline-event')).toHaveText([
    /Balance charged/,
    /Confirmed by the operator/,
  ]);
  await expectAccessible(page);
});

test('reveals a PIN code days after the sale without caching it', async ({
  server,
  openPhone,
}) => {
  const { shop, createSale } = await createHistoryScenario(server);
  const { id } = await createSale({
    product: 'pins',
    quantity: 5,
    mode: 'partial',
  });
  const { pins } = await shop.api.sales.revealPinCodes({ params: { id } });
  server.clock.advance(48 * HOUR_MS);
  const page = await openPhone(shop);
  const detail = await openDetail(page, /^Netflix PIN/);
  await expect(detail.getByTestId('field-quantity')).toHaveText('3 of 5');
  await expect(detail).not.toContainText(pins[2].code);

  await getButton(page, 'Reveal code 3').click();

  await expect(detail).toContainText(pins[2].code);
  await expect.poll(() => readStoredText(page)).toContain(id);
  expect(await readStoredText(page)).not.toContain(pins[2].code);
});

test('turns a pending sale into its outcome for the shop and its distributor', async ({
  server,
  openPhone,
}) => {
  const { shop, distributor, createSale, settleSale } =
    await createHistoryScenario(server);
  const sale = await createSale({ mode: 'pending' });
  const distributorPage = await openPhone(distributor);
  await openShopHistory(distributorPage);
  const pages = [await openPhone(shop), distributorPage];
  for (const page of pages) {
    await openDetail(page, /^Claro airtime/);
    await expect(page.getByTestId('transaction-status')).toHaveText('Pending');
  }

  await settleSale(sale, 'succeed');

  for (const page of pages) {
    await expect(page.getByTestId('transaction-status')).toHaveText(
      'Succeeded',
    );
  }
});

test("shows a distributor its shop's sale without the codes", async ({
  server,
  openPhone,
}) => {
  const { distributor, createSale } = await createHistoryScenario(server);
  await createSale({ product: 'pins' });
  const page = await openPhone(distributor);
  await openShopHistory(page);
  await expect(page.getByTestId('summary-strip')).toContainText('Sold$30,000');

  const detail = await openDetail(page, /^Netflix PIN/);

  await expect(detail.getByTestId('field-soldBy')).toHaveText('Marta Ríos');
  await expect(getButton(page, /Reveal code|Sell again/)).toHaveCount(0);
});
