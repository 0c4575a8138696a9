import type { Page } from '@playwright/test';
import {
  createDistributorWithShop,
  listNotificationContents,
  WRONG_PIN,
} from '../../support/networkFixtures';
import {
  expect,
  expectAccessible,
  readStoredText,
  setAirplaneMode,
  test as base,
} from '../support';
import { enterPin } from './accountSteps';
import { fillField, pressButton, getButton, getField } from './controls';
import {
  dropResponses,
  expectVisibleText,
  openBusiness,
  submitTransfer,
} from './networkSteps';

type Branch = Awaited<ReturnType<typeof createDistributorWithShop>>;

async function openTransferForm(page: Page) {
  await openBusiness(page);
  await pressButton(page, 'Transfer balance');
}

/** A distributor holding 100,000, on the form that transfers to its empty shop. */
const test = base.extend<{ branch: Branch & { page: Page } }>({
  async branch({ server, openPhone }, provide) {
    const branch = await createDistributorWithShop(server);
    const page = await openPhone(branch.distributor);
    await openTransferForm(page);
    await provide({ ...branch, page });
  },
});

test('a transfer with the correct PIN moves the balance and notifies the shop', async ({
  server,
  branch: { distributor, shop, page },
}) => {
  await fillField(page, 'Amount', '30000');
  await pressButton(page, 'Continue');
  const sheet = page.getByRole('dialog', { name: 'Transfer $30,000' });
  await expect(sheet.getByTestId('parent-balance')).toHaveText(
    '$100,000 → $70,000',
  );
  await expect(sheet.getByTestId('child-balance')).toHaveText('$0 → $30,000');
  await expectAccessible(page);

  await enterPin(page, distributor.pin);
  await pressButton(page, 'Done');

  await expect(page.getByTestId('business-balance')).toHaveText('$30,000');
  await expect(page.getByTestId('home-balance')).toHaveText('$70,000');
  expect(await listNotificationContents(server, shop.userId)).toMatchObject([
    { type: 'transfer_received' },
  ]);
});

test('an amount above the balance is refused before the PIN', async ({
  branch: { page },
}) => {
  await fillField(page, 'Amount', '100001');
  await pressButton(page, 'Continue');

  await expectVisibleText(page, 'Insufficient balance: $100,000 available.');
});

test('wrong PINs count down to a lock that survives a restart', async ({
  branch: { page },
}) => {
  await submitTransfer(page, '30000', WRONG_PIN);
  await expectVisibleText(page, 'Wrong PIN. 2 tries left.');
  await enterPin(page, WRONG_PIN);
  await expectVisibleText(page, 'Wrong PIN. 1 try left.');
  await enterPin(page, WRONG_PIN);
  await expect(page.getByRole('dialog')).toContainText(
    /Try again in 1[45]:\d\d/,
  );
  await expect
    .poll(() => readStoredText(page))
    .toContain('"pin_locked_until":"');

  await page.reload();
  await openTransferForm(page);

  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('offline, the form is disabled with the reason and keeps its input', async ({
  branch: { page },
}) => {
  await fillField(page, 'Amount', '30000');
  await fillField(page, 'Note', 'Cash collected');
  await expect
    .poll(() => readStoredText(page))
    .toContain('"businesses","list"');
  await setAirplaneMode(page, true);

  await page.reload();
  await openTransferForm(page);

  await expect(getField(page, 'Amount')).toHaveValue('$30,000');
  await expect(getField(page, 'Note')).toHaveValue('Cash collected');
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await expectVisibleText(page, 'This needs a connection.');
});

test('a lost response locks the form, also after a restart, until the transfer is resolved', async ({
  branch: { distributor, shop, page },
}) => {
  await dropResponses(page, '**/api/transfers');
  await page.route('**/api/transfers/resolve', route => route.abort());
  await submitTransfer(page, '30000', distributor.pin);
  await expectVisibleText(page, 'Don’t repeat it.');

  await page.reload();
  await openTransferForm(page);
  await expect(getField(page, 'Amount')).not.toBeEditable();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await page.unroute('**/api/transfers/resolve');

  await expect(page.getByTestId('transfer-result')).toBeVisible({
    timeout: 20_000,
  });
  expect(await shop.getBalance()).toBe(30_000);
});

test('a transfer that never reached the server is voided and can be sent again', async ({
  branch: { distributor, shop, page },
}) => {
  await page.route('**/api/transfers', route => route.abort(), { times: 1 });
  await submitTransfer(page, '30000', distributor.pin);
  await expectVisibleText(page, 'no balance moved');
  expect(await shop.getBalance()).toBe(0);

  await pressButton(page, 'Continue');
  await enterPin(page, distributor.pin);

  await expectVisibleText(page, 'Balance transferred');
  expect(await shop.getBalance()).toBe(30_000);
});
