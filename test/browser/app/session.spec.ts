import {
  expect,
  readStoredText,
  setAirplaneMode,
  signOut,
  submitSignIn,
  test,
} from '../support';
import { getScreen } from './controls';

const BALANCE_MINOR = 248_500;

async function waitForStoredWallet(page) {
  await expect.poll(() => readStoredText(page)).toContain('["wallet"]');
}

async function restartOffline(page) {
  await waitForStoredWallet(page);
  await setAirplaneMode(page, true);
  await page.reload();
}

let shop;

test.beforeEach(async ({ server }) => {
  shop = await server.createShop({ balance_minor: BALANCE_MINOR });
});

test('an offline cold start shows the saved balance and its sync time', async ({
  openPhone,
}) => {
  const page = await openPhone(shop);
  await restartOffline(page);
  await expect(page.getByTestId('home-balance')).toHaveText('$248,500');
  await expect(getScreen(page).getByTestId('offline-banner')).toBeVisible();
  await expect(
    getScreen(page).getByText(/Last synced today, \d+:\d\d/),
  ).toBeVisible();
});

test('a cold start does not wait for a stalled server', async ({
  openPhone,
}) => {
  const page = await openPhone(shop);
  await waitForStoredWallet(page);
  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(page.getByTestId('home-balance')).toHaveText('$248,500');
});

test('the app recovers when an unreachable server returns', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(shop);
  await waitForStoredWallet(page);
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/api/**', socket => socket.close());
  await page.reload();
  await expect(getScreen(page).getByTestId('offline-banner')).toBeVisible();

  await server.depositBalance(shop.businessId, 1_500);
  await page.unroute('**/api/**');
  await expect(page.getByTestId('home-balance')).toHaveText('$250,000');
  await expect(getScreen(page).getByTestId('offline-banner')).toBeHidden();
});

test("the account's language overrides the phone's", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createShop({ locale: 'es' }), {
    locale: 'en-US',
  });
  await expect(
    page.getByRole('heading', { name: 'Hola, Marta' }),
  ).toBeVisible();
});

test('signing out revokes the token', async ({ openPhone }) => {
  await signOut(await openPhone(shop));
  await expect
    .poll(() => shop.api.account.getAccount().catch(error => error.code))
    .toBe('unauthorized');
});

test('signing out offline wipes the phone', async ({ openPhone }) => {
  const page = await openPhone(shop);
  await restartOffline(page);
  await signOut(page);
  await expect.poll(() => readStoredText(page)).toBe('');
  expect(await readStoredText(page, 'secureStore')).toBe('');
});

test('a revoked session returns to Sign-in with an explanation', async ({
  openPhone,
}) => {
  const page = await openPhone(shop);
  await restartOffline(page);
  await shop.api.auth.signOut();
  await setAirplaneMode(page, false);
  await expect(
    page.getByText('Your session expired or was closed'),
  ).toBeVisible();
  await expect.poll(() => readStoredText(page)).toBe('');
});

test('a response in flight at sign-out does not reach the next user', async ({
  server,
  openPhone,
}) => {
  const nextShop = await server.createShop({
    name: 'Papelería El Sol',
    contact_name: 'Jorge Peña',
    balance_minor: 4_200,
  });
  const batch = await shop.api.sync.getChanges({ query: {} });
  const page = await openPhone(shop);
  await waitForStoredWallet(page);
  const heldRoutes = [];
  await page.route(/\/api\/sync/, route => heldRoutes.push(route), {
    times: 1,
  });
  await page.reload();
  await expect.poll(() => heldRoutes.length).toBe(1);

  await signOut(page);
  await submitSignIn(page, nextShop);
  await heldRoutes[0].fulfill({ json: batch });
  await restartOffline(page);

  await expect(page.getByTestId('home-balance')).toHaveText('$4,200');
  expect(await readStoredText(page)).not.toContain(shop.businessId);
});
