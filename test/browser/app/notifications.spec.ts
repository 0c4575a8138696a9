import {
  createDistributorWithShop,
  requestBalance,
} from '../../support/networkFixtures';
import { createFundedPair } from '../../sync/fundedPair';
import {
  expect,
  expectAccessible,
  openTab,
  readDeviceOutput,
  setAppState,
  setNotificationPermission,
  signOut,
  test,
} from '../support';
import { waitForFirstSync } from './liveSteps';
import { createNamedProduct, expectResult, sellTopUp } from './sellingSteps';

let shop;
let transferBalance;
let openSyncedPhone;

test.beforeEach(async ({ server, openPhone }) => {
  ({ shop, transferBalance } = await createFundedPair(server));
  openSyncedPhone = async options => {
    const page = await openPhone(shop, options);
    await waitForFirstSync(page);
    return page;
  };
});

async function readTrayTitles(page) {
  const { notifications } = await readDeviceOutput(page);
  return notifications.map(notification => notification.title);
}

async function waitForTrayNotification(page, title) {
  await expect.poll(() => readTrayTitles(page)).toContain(title);
  const { notifications } = await readDeviceOutput(page);
  return notifications.find(notification => notification.title === title);
}

function isServiceRunning(page) {
  return page.evaluate(() => window.device.isForegroundServiceRunning);
}

async function acceptPrompt(page) {
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect.poll(() => isServiceRunning(page)).toBe(true);
}

test('a row opens its record and becomes read', async () => {
  await transferBalance(30_000);
  const page = await openSyncedPhone();
  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /You received \$30,000/ }).click();
  await expect(page.getByText('Balance after')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
});

test("Mark all read clears the count on the user's other phone", async () => {
  await transferBalance(30_000);
  await transferBalance(-1_000, 'Error de digitación');
  const [page, otherPage] = await Promise.all([
    openSyncedPhone(),
    openSyncedPhone(),
  ]);
  await page.getByRole('button', { name: 'Notifications, 2 new' }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(otherPage.getByTestId('notification-bell')).toHaveAccessibleName(
    'Notifications',
  );
});

test('pressing a system notification opens its record', async () => {
  const page = await openSyncedPhone();
  await transferBalance(30_000);
  const notification = await waitForTrayNotification(
    page,
    'You received $30,000',
  );
  await page.evaluate(
    item => window.device.pressNotification(item),
    notification,
  );
  await expect(page.getByText('Balance after')).toBeVisible();
});

test('a press that launches the app opens its record', async () => {
  const page = await openSyncedPhone();
  await transferBalance(30_000);
  const { data } = await waitForTrayNotification(page, 'You received $30,000');
  await page.evaluate(value => window.device.launchPress.setValue(value), data);
  await page.reload();
  await expect(page.getByText('Balance after')).toBeVisible();
});

test('a background refresh raises the notification', async () => {
  const page = await openSyncedPhone();
  await setAppState(page, 'background');
  await transferBalance(30_000);
  await page.evaluate(() => window.device.runBackgroundRefresh());
  expect(await readTrayTitles(page)).toEqual(['You received $30,000']);
});

test('Stay connected delivers in the background', async () => {
  const page = await openSyncedPhone({
    notificationPermission: 'undetermined',
  });
  await acceptPrompt(page);
  await setAppState(page, 'background');
  await transferBalance(30_000);
  await expect
    .poll(() => readTrayTitles(page))
    .toEqual(['You received $30,000']);
});

test('Stay connected can be switched off in the settings', async () => {
  const page = await openSyncedPhone({
    notificationPermission: 'undetermined',
  });
  await acceptPrompt(page);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Notifications On' }).click();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Stay connected' }).click();
  await expect.poll(() => isServiceRunning(page)).toBe(false);
});

test('signing out stops Stay connected', async () => {
  const page = await openSyncedPhone({
    notificationPermission: 'undetermined',
  });
  await acceptPrompt(page);
  await signOut(page);
  expect(await isServiceRunning(page)).toBe(false);
});

test('Not now is remembered, and Profile shows the hint', async () => {
  const page = await openSyncedPhone({
    notificationPermission: 'undetermined',
  });
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByTestId('notification-hint')).toContainText(
    'every 30 seconds',
  );
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the hint disappears once the system settings grant the permission', async () => {
  const page = await openSyncedPhone({ notificationPermission: 'denied' });
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await setAppState(page, 'background');
  await setNotificationPermission(page, 'granted');
  await setAppState(page, 'active');
  await expect(page.getByTestId('notification-hint')).toBeHidden();
});

test('with notifications denied, a live change is announced in the app', async () => {
  const page = await openSyncedPhone({ notificationPermission: 'denied' });
  await transferBalance(30_000);
  await expect(page.getByText('You received $30,000')).toBeVisible();
});

test.describe('a pending sale that settles', () => {
  let page;
  let settleSale;

  test.beforeEach(async ({ server }) => {
    const product = await createNamedProduct(server);
    await server.depositBalance(shop.businessId, 50_000);
    page = await openSyncedPhone();
    server.provider.setMode('pending');
    await sellTopUp(page, product);
    await expectResult(page, 'Processing');
    settleSale = () => {
      server.provider.setMode('succeed');
      server.clock.advance(5_000);
    };
  });

  test('is marked as read while its result is on screen', async () => {
    settleSale();
    await expect
      .poll(() => shop.api.notifications.listNotifications({ query: {} }))
      .toMatchObject({ items: [{ type: 'sale_succeeded', read: true }] });
    expect(await readTrayTitles(page)).toEqual([]);
  });

  test('is announced after the seller has left its result', async () => {
    await page.getByRole('button', { name: 'New sale' }).click();
    settleSale();
    await expect
      .poll(() => readTrayTitles(page))
      .toEqual(['Pending sale went through']);
  });
});

test("a request's notification opens the Requests tab", async ({
  server,
  openPhone,
}) => {
  const branch = await createDistributorWithShop(server);
  await requestBalance(branch.shop);
  const page = await openPhone(branch.distributor);
  await page.getByTestId('notification-bell').click();
  await page.getByRole('button', { name: /New balance request/ }).click();
  await expect(page.getByRole('button', { name: /^Approve/ })).toBeVisible();
});
