import { beforeEach, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import { sendDueMail } from '../mail/outbox';
import { refreshProviderBalance } from './providerAccount';

const server = setUpTestServer();
let admin;
let createSale;

async function refreshBalance(balanceMinor) {
  server.provider.setMode('succeed');
  server.provider.setBalance(balanceMinor);
  server.clock.advance(MINUTE_MS);
  await refreshProviderBalance(server.context);
}

function createRefusedSale() {
  server.provider.setMode('account_empty');
  return createSale();
}

async function listAlertTypes() {
  const { api } = await server.createAdmin();
  return (await api.overview.getOverview()).alerts.map(alert => alert.type);
}

async function countQueuedMail() {
  const rows = await server.db
    .selectFrom('mail_outbox')
    .select('id')
    .where('user_id', '=', admin.userId)
    .execute();
  return rows.length;
}

beforeEach(async () => {
  server.clock.advance(2 * DAY_MS);
  await refreshBalance(1_000_000);
  await server.db.deleteFrom('mail_outbox').execute();
  admin = await server.createAdmin();
  const shop = await server.createShop({ balance_minor: 100_000 });
  const product = await server.createProduct();
  createSale = () => shop.api.sales.createSale(buildSaleRequest(product));
});

it('mails an admin in their language', async () => {
  await admin.api.account.updateAccount({ body: { locale: 'en' } });

  await createRefusedSale();
  await sendDueMail(server.context);

  expect(await server.smtp.waitForMail({ to: admin.email })).toMatchObject({
    subject: 'The provider account is empty',
  });
});

it('shows the stored balance in the overview', async () => {
  await refreshBalance(420_000);

  expect((await admin.api.overview.getOverview()).provider_account).toEqual({
    balance_minor: 420_000,
    checked_at: server.clock.now().toISOString(),
  });
});

it('raises one alert and queues one mail for many refused sales', async () => {
  await Promise.all(Array.from({ length: 6 }, createRefusedSale));
  server.clock.advance(2 * HOUR_MS);
  await createRefusedSale();

  expect(await listAlertTypes()).toEqual(['provider_empty']);
  expect(await countQueuedMail()).toBe(1);
});

it('raises the alert on a zero balance before any sale fails', async () => {
  await refreshBalance(0);

  expect(await listAlertTypes()).toEqual(['provider_empty']);
});

it('clears the alert only when the balance covers the refused order', async () => {
  await createRefusedSale();

  await refreshBalance(9_999);
  expect(await listAlertTypes()).toEqual(['provider_empty']);

  await refreshBalance(10_000);
  expect(await listAlertTypes()).toEqual([]);
});

it('mails at most once an hour when the alert keeps returning', async () => {
  await createRefusedSale();
  await refreshBalance(1_000_000);
  await createRefusedSale();
  expect(await countQueuedMail()).toBe(1);

  await refreshBalance(1_000_000);
  server.clock.advance(HOUR_MS);
  await createRefusedSale();
  expect(await countQueuedMail()).toBe(2);
});

it("warns when the balance is below yesterday's sales", async () => {
  await createSale();
  server.clock.advance(DAY_MS);

  await refreshBalance(9_999);

  expect(await listAlertTypes()).toEqual(['provider_low']);
});
