import { addDays, getNetworkDay } from '@ramal/core';
import { COLOMBIAN_NETWORK } from '../../../dev/networks';
import { DAY_MS } from '../../../server/src/clock';
import { buildSaleRequest } from '../../support/fixtures';
import {
  confirmWithPin,
  expect,
  expectAccessible,
  test as sharedServerTest,
} from '../support';
import { compareStatement } from './uploadSteps';

const test = sharedServerTest.extend({
  // A worker fixture of its own gives this file a server whose clock it can move.
  isolatedServer: [
    ({ server }, provide) => provide(server),
    { scope: 'worker' },
  ],
  /** A new network day, so that a statement includes no other test's sales. */
  async day({ isolatedServer: { clock } }, provide) {
    clock.advance(DAY_MS);
    await provide(getNetworkDay(clock.now(), COLOMBIAN_NETWORK.time_zone));
  },
});

async function createSale(server, shop) {
  return shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );
}

function buildStatement(day, ...lines) {
  const rows = lines.map(([reference, amount]) =>
    [reference, day, amount].join(';'),
  );
  return ['Referencia;Fecha;Valor', ...rows].join('\n');
}

test('shows different amounts and orders missing on either side', async ({
  server,
  day,
  openBackOffice,
}) => {
  const shop = await server.createShop({ balance_minor: 50_000 });
  const differentSale = await createSale(server, shop);
  const missingSale = await createSale(server, shop);
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'reconciliation',
  });

  await compareStatement(
    page,
    buildStatement(
      day,
      [differentSale.reference, '8.000'],
      ['UNKNOWN-ORDER', '5.000'],
    ),
    day,
  );
  await expect(page.getByRole('row', { name: 'UNKNOWN-ORDER' })).toContainText(
    'Missing in Ramal',
  );
  await expectAccessible(page);
  await page
    .getByRole('button', { name: 'Save and open 2 discrepancies' })
    .click();

  await expect(
    page.getByRole('row', { name: differentSale.reference }),
  ).toContainText(/Different amount.*Open.*\$10,000.*\$8,000/);
  await expect(
    page.getByRole('row', { name: missingSale.reference }),
  ).toContainText('Missing at the provider');
  await expectAccessible(page);
});

test('charges a sale that was delivered after its refund', async ({
  server,
  day,
  openBackOffice,
}) => {
  const shop = await server.createShop({ balance_minor: 50_000 });
  server.provider.setMode('fail');
  const sale = await createSale(server, shop);
  const admin = await server.createAdmin();
  const page = await openBackOffice(admin, { path: 'reconciliation' });
  await compareStatement(
    page,
    buildStatement(day, [sale.reference, '10000']),
    day,
  );
  await page
    .getByRole('button', { name: 'Save and open 1 discrepancy' })
    .click();
  await page.getByRole('link', { name: 'See open discrepancies' }).click();
  const row = page.getByRole('row', { name: sale.reference });

  await row.getByRole('button', { name: 'Resolve' }).click();
  await expect(
    page.getByRole('radio', { name: 'Charge $9,500' }),
  ).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmWithPin(page, admin.pin);

  await expect(page.getByText('Discrepancy resolved')).toBeVisible();
  await page.getByText('Resolved', { exact: true }).click();
  await expect(row).toContainText('Charged');
  await expectAccessible(page);
  expect(await shop.getBalance()).toBe(40_500);
});

test('changing the period discards the comparison', async ({
  server,
  day,
  openBackOffice,
}) => {
  const page = await openBackOffice(await server.createAdmin(), {
    path: 'reconciliation',
  });
  await compareStatement(
    page,
    buildStatement(day, ['UNKNOWN-ORDER', '5000']),
    day,
  );
  await expect(page.getByRole('button', { name: 'Save result' })).toBeVisible();

  await page.getByLabel('Last day').fill(addDays(day, -1));

  await expect(page.getByRole('button', { name: 'Save result' })).toBeHidden();
  await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(
    /on or after the first day/,
  );
});
