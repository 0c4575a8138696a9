import { randomUUID } from 'node:crypto';
import { buildSaleRequest } from '../../support/fixtures';
import { createWrongDigits } from '../../support/mail';
import {
  confirmWithPin,
  expect,
  expectAccessible,
  reviewDeposit,
  test,
} from '../support';

async function setUpDeposits({ server, openBackOffice }) {
  const admin = await server.createAdmin();
  const slip = `S-${randomUUID().slice(0, 8)}`;
  const distributorName = `Red Caribe ${slip}`;
  const distributor = await server.createDistributor({
    name: distributorName,
    balance_minor: 200_000,
  });
  const page = await openBackOffice(admin, {
    path: `deposits?q=${distributorName}`,
  });
  return {
    admin,
    distributor,
    page,
    dialog: page.getByRole('dialog'),
    deposit: { distributorName, slip, amount: '1.500.000' },
  };
}

test('a deposit is recorded by keyboard alone', async ({
  server,
  openBackOffice,
}) => {
  const { admin, distributor, page, dialog, deposit } = await setUpDeposits({
    server,
    openBackOffice,
  });
  const openButton = page
    .getByRole('main')
    .getByRole('button', { name: 'Record deposit' });

  await openButton.press('Enter');
  await expect(dialog.getByRole('combobox')).toBeFocused();
  const search = page.waitForResponse(`**/businesses?q=${deposit.slip}*`);
  await page.keyboard.type(deposit.slip);
  await search;
  await expect(page.getByRole('listbox').getByRole('option')).toHaveCount(1);
  for (const key of [
    'ArrowDown',
    'Enter',
    'Tab',
    ...'50000',
    'Tab',
    ...deposit.slip,
    'Enter',
  ]) {
    await page.keyboard.press(key);
  }
  await expect(dialog.getByLabel('digit 1')).toBeFocused();
  await page.keyboard.type(`${admin.pin}\n`);

  await expect(openButton).toBeFocused();
  expect(await distributor.getBalance()).toBe(250_000);
});

test('confirming again after a lost response records the deposit once', async ({
  server,
  openBackOffice,
}) => {
  const { admin, distributor, page, dialog, deposit } = await setUpDeposits({
    server,
    openBackOffice,
  });
  await reviewDeposit(page, deposit);
  await page.route(
    '**/admin/deposits',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await confirmWithPin(page, admin.pin);
  await expect(dialog).toContainText(
    'couldn’t confirm whether this went through',
  );
  await confirmWithPin(page, admin.pin);

  await expect(page.getByText('Deposit recorded')).toBeVisible();
  expect(await distributor.getBalance()).toBe(1_700_000);
});

test('three wrong PINs lock the confirmation', async ({
  server,
  openBackOffice,
}) => {
  const { admin, distributor, page, dialog, deposit } = await setUpDeposits({
    server,
    openBackOffice,
  });
  await reviewDeposit(page, deposit);

  for (const message of ['2 tries left', '1 try left', 'Try again in 14:']) {
    await confirmWithPin(page, createWrongDigits(admin.pin));
    await expect(dialog).toContainText(message);
  }

  await expect(dialog.getByLabel('digit 1')).toBeDisabled();
  expect(await distributor.getBalance()).toBe(200_000);
});

test('closing asks before discarding what was typed', async ({
  server,
  openBackOffice,
}) => {
  const { page, dialog, deposit } = await setUpDeposits({
    server,
    openBackOffice,
  });
  await reviewDeposit(page, deposit);

  await dialog.getByRole('button', { name: 'Back' }).click();
  await page.keyboard.press('Escape');
  await dialog.getByRole('button', { name: 'Keep editing' }).click();

  await expect(dialog.getByRole('combobox')).toHaveValue(
    deposit.distributorName,
  );
  await expect(dialog.getByLabel('Amount')).toHaveValue('$1,500,000');
});

test('a reversal warns of the debt that it leaves', async ({
  server,
  openBackOffice,
}) => {
  const { admin, distributor, page, dialog } = await setUpDeposits({
    server,
    openBackOffice,
  });
  await distributor.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );

  await page.getByRole('button', { name: 'Reverse' }).click();
  await dialog.getByLabel('Reason').fill('Wrong distributor');
  await dialog.getByRole('button', { name: 'Review' }).click();
  await expect(dialog).toContainText('will owe $9,500');
  await expectAccessible(page);
  await confirmWithPin(page, admin.pin);

  await expect(
    page.getByRole('row', { name: 'Wrong distributor' }),
  ).toContainText('Reversed');
  expect(await distributor.getBalance()).toBe(-9_500);
});

test('the list pages forward and back', async ({ server, openBackOffice }) => {
  const { businessId } = await server.createDistributor();
  for (let amountMinor = 1; amountMinor <= 26; amountMinor++) {
    await server.depositBalance(businessId, amountMinor);
  }
  const page = await openBackOffice(await server.createAdmin(), {
    path: `deposits?business_id=${businessId}`,
  });
  const rows = page.locator('tbody tr');

  await page.getByRole('button', { name: 'Next' }).click();
  await expect(rows).toHaveCount(1);

  await page.getByRole('button', { name: 'Previous' }).click();
  await expect(rows).toHaveCount(25);
});
