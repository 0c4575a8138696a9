import { createUnknownEmail } from '../../support/attempts';
import { buildSaleRequest } from '../../support/fixtures';
import { readMailedCode } from '../../support/mail';
import {
  createDistributorWithShop,
  patchBusiness,
} from '../../support/networkFixtures';
import {
  expect,
  expectAccessible,
  openTab,
  readStoredText,
  setAirplaneMode,
  test,
} from '../support';
import { activateAccount, enterPin } from './accountSteps';
import { fillField, pressButton, getButton, getField } from './controls';
import {
  confirmMenuAction,
  expectVisibleText,
  fillBusinessForm,
  getBusinessRow,
  openBusiness,
  SHOP_NAME,
  submitTransfer,
} from './networkSteps';
import {
  createNamedProduct,
  expectResult,
  openSaleForm,
  sellTopUp,
} from './sellingSteps';

test('a shop is invited, activates, is funded, sells, is reclaimed from and is removed', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const distributor = await server.createDistributor({
    balance_minor: 100_000,
  });
  const { password, pin } = distributor;
  const product = await createNamedProduct(server);
  const email = createUnknownEmail();
  const distributorPage = await openPhone(distributor);
  const shopPage = await openPhone();

  await test.step('invite', async () => {
    await openTab(distributorPage, 'Businesses');
    await pressButton(distributorPage, 'Add business');
    await fillBusinessForm(distributorPage, email);
    await pressButton(distributorPage, 'Save and send invitation');
    await expectVisibleText(distributorPage, `Invitation sent to ${email}`);
  });
  await test.step('activate', async () => {
    const code = await readMailedCode(server, email);
    await activateAccount(shopPage, { email, code, password, pin });
    await expect(shopPage.getByTestId('home-balance')).toHaveText('$0');
  });
  await test.step('fund', async () => {
    await pressButton(distributorPage, 'Transfer balance');
    await submitTransfer(distributorPage, '30.000', pin);
    await pressButton(distributorPage, 'Done');
    await expect(shopPage.getByTestId('home-balance')).toHaveText('$30,000');
  });
  await test.step('sell', async () => {
    await sellTopUp(shopPage, product);
    await expectResult(shopPage, 'Top-up sent');
    await expect(distributorPage.getByTestId('business-balance')).toHaveText(
      '$20,500',
    );
  });
  await test.step('reclaim', async () => {
    await pressButton(distributorPage, 'Reclaim balance');
    await submitTransfer(distributorPage, '20500', pin);
    await expect(
      distributorPage
        .getByTestId('transfer-result')
        .getByTestId('parent-balance'),
    ).toHaveText('$90,500');
    await pressButton(distributorPage, 'Done');
  });
  await test.step('remove', async () => {
    await confirmMenuAction(distributorPage, 'Remove');
    await expectVisibleText(distributorPage, 'No businesses yet');
    await expectVisibleText(shopPage, 'Sign in to Ramal');
  });
});

test('a suspended seller sees a notice and cannot sell', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server, {
    shop: { balance_minor: 50_000 },
  });
  const product = await createNamedProduct(server);
  const distributorPage = await openPhone(distributor);
  await openBusiness(distributorPage);
  await confirmMenuAction(distributorPage, 'Suspend');
  await expectVisibleText(distributorPage, `${SHOP_NAME} is suspended`);

  const shopPage = await openPhone(shop);
  await openTab(shopPage, 'Sell');

  await expect(shopPage.getByRole('alert')).toContainText(
    'Your business is suspended',
  );
  await openSaleForm(shopPage, product);
  await expect(getButton(shopPage, 'Confirm')).toBeDisabled();
});

test('a distributor reactivates a suspended business', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  await patchBusiness(distributor, shop, { status: 'suspended' });
  const page = await openPhone(distributor);
  await openBusiness(page);

  await confirmMenuAction(page, 'Reactivate');

  await expect(
    page.getByTestId('business-detail').getByText('Active', { exact: true }),
  ).toBeVisible();
});

test('removing a funded business is refused, and leads to the reclaim', async ({
  server,
  openPhone,
}) => {
  const { distributor } = await createDistributorWithShop(server, {
    shop: { balance_minor: 1_000 },
  });
  const page = await openPhone(distributor);
  await openBusiness(page);

  await confirmMenuAction(page, 'Remove');

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('alert')).toContainText('Reclaim balance first');
  await sheet.getByRole('button', { name: 'Reclaim balance' }).click();
  await expect(
    page.getByRole('radio', { name: 'Whole balance: $1,000' }),
  ).toBeVisible();
});

test('the list is searched and filtered, with matching totals', async ({
  server,
  openPhone,
}) => {
  const { distributor } = await createDistributorWithShop(server, {
    shop: { balance_minor: 248_500 },
  });
  await server.createShop({
    parent_business_id: distributor.businessId,
    name: 'Papelería El Sol',
    balance_minor: 4_200,
  });
  const page = await openPhone(distributor);
  await openTab(page, 'Businesses');
  await expectVisibleText(page, '2 affiliated · $252,700 in balances');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Running low' }).click();
  await expectVisibleText(page, '1 found · $4,200 in balances');
  await page.getByRole('searchbox').fill('ESQUINA');
  await expectVisibleText(page, 'No business matches');
  await page.getByRole('radio', { name: 'All' }).click();
  await expectVisibleText(page, '1 found · $248,500 in balances');
});

test('the chart shows the day of the tapped bar', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server, {
    shop: { balance_minor: 50_000 },
  });
  await shop.api.sales.createSale(
    buildSaleRequest(await createNamedProduct(server)),
  );
  const page = await openPhone(distributor);
  await openBusiness(page);
  await expect(page.getByTestId('chart-day-total')).toHaveText('$10,000');
  await expectAccessible(page);

  await page.getByRole('slider').click({ position: { x: 4, y: 50 } });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByTestId('chart-day-total')).toHaveText('$0');
});

test('typing continues in the e-mail field after the phone’s last digit', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createDistributor());
  await openTab(page, 'Businesses');
  await pressButton(page, 'Add business');
  await getField(page, 'Phone').focus();

  await page.keyboard.type('3001234567rosa@example.com');

  await expect(getField(page, 'Login e-mail')).toHaveValue('rosa@example.com');
});

test('a taken e-mail is refused under its field', async ({
  server,
  openPhone,
}) => {
  const distributor = await server.createDistributor();
  const page = await openPhone(distributor);
  await openTab(page, 'Businesses');
  await pressButton(page, 'Add business');
  await fillBusinessForm(page, distributor.email);

  await pressButton(page, 'Save and send invitation');

  await expectVisibleText(page, 'Another account already uses this e-mail.');
  await expect(getField(page, 'Login e-mail')).toBeFocused();
  await expectAccessible(page);
});

test('raising a credit limit takes the PIN and stays within the allowance', async ({
  server,
  openPhone,
}) => {
  const { distributor } = await createDistributorWithShop(server, {
    distributor: { credit_allowance_minor: 50_000 },
  });
  const page = await openPhone(distributor);
  await openBusiness(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');

  await fillField(page, 'Credit limit', '50001');
  await pressButton(page, 'Save');
  await enterPin(page, distributor.pin);
  await expectVisibleText(
    page,
    'This goes over the distributor’s credit allowance.',
  );
  await fillField(page, 'Credit limit', '50000');
  await pressButton(page, 'Save');
  await enterPin(page, distributor.pin);

  await expectVisibleText(page, 'Credit limit $50,000');
});

test('the saved list opens after an offline restart', async ({
  server,
  openPhone,
}) => {
  const { distributor } = await createDistributorWithShop(server);
  const page = await openPhone(distributor);
  await openTab(page, 'Businesses');
  await expect
    .poll(() => readStoredText(page))
    .toContain('"businesses","list"');
  await setAirplaneMode(page, true);

  await page.reload();
  await openTab(page, 'Businesses');
  await expect(getBusinessRow(page, SHOP_NAME)).toBeVisible();
});

test('offline, a typed form survives a restart and cannot be saved', async ({
  server,
  openPhone,
}) => {
  const { distributor } = await createDistributorWithShop(server);
  const page = await openPhone(distributor);
  await openTab(page, 'Businesses');
  await expect
    .poll(() => readStoredText(page))
    .toContain('"businesses","list"');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Add business');
  await fillField(page, 'Business name', 'Kiosco del Parque');

  await page.reload();
  await openTab(page, 'Businesses');
  await pressButton(page, 'Add business');

  await expect(getField(page, 'Business name')).toHaveValue(
    'Kiosco del Parque',
  );
  await expect(getButton(page, 'Save and send invitation')).toBeDisabled();
});

test("a distributor's Home summarizes its shops", async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server, {
    distributor: { credit_allowance_minor: 80_000 },
    shop: { balance_minor: 13_700, credit_limit_minor: 20_000 },
  });
  await shop.api.sales.createSale(
    buildSaleRequest(await createNamedProduct(server, { commission_bps: 150 })),
  );

  const page = await openPhone(distributor);

  const totals = page.getByTestId('network-totals');
  await expect(totals).toContainText('1 sale · $10,000');
  await expect(totals).toContainText('$150');
  await expect(totals).toContainText('$20,000 of $80,000');
  await expect(page.getByTestId('running-low')).toContainText('$4,200');
});

test('an admin sees the network total and transfers from a parent to its shop', async ({
  server,
  openPhone,
}) => {
  const name = `Tienda ${crypto.randomUUID().slice(0, 8)}`;
  const { distributor } = await createDistributorWithShop(server, {
    shop: { name },
  });
  const admin = await server.createAdmin();
  const { balance_minor } = await admin.api.businesses.getNetworkSummary();
  const page = await openPhone(admin);
  await expect(page.getByTestId('home-balance')).toHaveText(
    `$${balance_minor.toLocaleString('en-US')}`,
  );

  await openTab(page, 'Businesses');
  await page.getByRole('searchbox').fill(name);
  await getBusinessRow(page, name).click();
  await pressButton(page, 'Transfer balance');
  await submitTransfer(page, '30000', admin.pin);

  await expectVisibleText(page, 'Balance transferred');
  expect(await distributor.getBalance()).toBe(70_000);
});
