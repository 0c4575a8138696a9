import {
  createDistributorWithShop,
  requestBalance,
} from '../../support/networkFixtures';
import {
  expect,
  expectAccessible,
  openTab,
  setAirplaneMode,
  test,
} from '../support';
import { enterPin } from './accountSteps';
import { fillField, pressButton, getButton } from './controls';
import {
  dropResponses,
  expectVisibleText,
  pressSheetButton,
} from './networkSteps';

test('an approved request transfers its amount to the seller', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  const shopPage = await openPhone(shop);
  await pressButton(shopPage, 'Request balance');
  await fillField(shopPage, 'Amount', '20.000');
  await fillField(shopPage, 'Note', 'Slip 4471');
  await pressButton(shopPage, 'Send request');
  await openTab(shopPage, 'Requests');
  await expect(shopPage.getByTestId('request-card')).toContainText('Waiting');

  const distributorPage = await openPhone(distributor);
  await openTab(distributorPage, 'Requests, 1 new');
  await expect(distributorPage.getByTestId('request-card')).toContainText(
    'Slip 4471',
  );
  await expectAccessible(distributorPage);
  await pressButton(distributorPage, 'Approve');
  await enterPin(distributorPage, distributor.pin);

  await expectVisibleText(distributorPage, 'Nothing is waiting');
  await expect(shopPage.getByTestId('request-card')).toContainText('Approved');
  await expect(shopPage.getByTestId('home-balance')).toHaveText('$20,000');
  await expect(shopPage.getByTestId('recent-transactions')).toContainText(
    'Transfer received',
  );
});

test('a rejection shows the seller its reason', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  await requestBalance(shop);
  const distributorPage = await openPhone(distributor);
  await openTab(distributorPage, 'Requests');

  await pressButton(distributorPage, 'Reject');
  await fillField(distributorPage, 'Reason', 'No payment yet');
  await pressSheetButton(distributorPage, 'Reject this request?', 'Reject');
  await expectVisibleText(distributorPage, 'Request rejected');

  const shopPage = await openPhone(shop);
  await openTab(shopPage, 'Requests');
  await expect(shopPage.getByTestId('request-card')).toContainText(
    'Reason: No payment yet',
  );
});

test('a sub-distributor has one open request to its parent, and cancels it', async ({
  server,
  openPhone,
}) => {
  const subDistributor = await server.createShop({ is_distributor: true });
  await requestBalance(subDistributor);
  const page = await openPhone(subDistributor);
  await pressButton(page, 'Request balance');
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await pressButton(page, 'See request');
  await pressButton(page, 'Cancel request');
  await pressSheetButton(page, 'Cancel this request?', 'Cancel request');

  await expect(page.getByTestId('request-card')).toContainText('Cancelled');
});

test('an approval whose response is lost is resolved and reported', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  await requestBalance(shop);
  const page = await openPhone(distributor);
  await dropResponses(page, '**/approve');
  await openTab(page, 'Requests');

  await pressButton(page, 'Approve');
  await enterPin(page, distributor.pin);

  await expect(page.getByTestId('requests')).toContainText('It went through.');
  expect(await shop.getBalance()).toBe(20_000);
});

test("an approval's summary ignores a live update that precedes the response", async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  await requestBalance(shop);
  const page = await openPhone(distributor);
  await page.route('**/approve', route => route.fetch());
  await openTab(page, 'Requests');

  await pressButton(page, 'Approve');
  await enterPin(page, distributor.pin);

  await expect(page.getByTestId('home-balance')).toHaveText('$80,000');
  await expect(page.getByTestId('parent-balance')).toHaveText(
    '$100,000 → $80,000',
  );
});

test('offline, a request cannot be approved, and the card says why', async ({
  server,
  openPhone,
}) => {
  const { distributor, shop } = await createDistributorWithShop(server);
  await requestBalance(shop);
  const page = await openPhone(distributor);
  await openTab(page, 'Requests, 1 new');

  await setAirplaneMode(page, true);

  await expect(getButton(page, 'Approve')).toBeDisabled();
  await expect(page.getByTestId('request-card')).toContainText(
    'This needs a connection.',
  );
});
