import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUnknownEmail } from '../../../test/support/attempts';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS } from '../clock';
import { getSale } from '../sales/saleRows';
import { checkDueSales } from '../sales/statusChecks';
import { requestDeletion } from './deletion';
import { eraseDueAccounts } from './erasure';
import { hashEmail } from './signInAttempts';
import { findUserByEmail, getUser } from './users';

const server = setUpTestServer();

/** Every text field holds `marker`, so that one search of a dump finds any of them. */
function buildDetails(marker, phone = '3157770100') {
  return {
    name: `Tienda ${marker}`,
    tax_id: '811222333',
    contact_name: `Ana ${marker}`,
    city: `Villa ${marker}`,
    phone,
  };
}

async function findRowsContaining(...values) {
  const rows = (await dumpDatabase(server.db)).toLowerCase().split('\n');
  return rows.filter(row =>
    values.some(value => row.includes(value.toLowerCase())),
  );
}

async function runErasureAfter(elapsedMs = 14 * DAY_MS) {
  server.clock.advance(elapsedMs);
  await eraseDueAccounts(server.context);
}

/** Leaves `note` in a transfer, a reclaim, a request, a rejection and their notifications. */
async function exchangeNotes(distributor, shop, note) {
  for (const [from, to, amount_minor] of [
    [distributor, shop, 50_000],
    [shop, distributor, 1_000],
  ]) {
    await distributor.api.transfers.createTransfer({
      body: {
        client_request_id: randomUUID(),
        from_business_id: from.businessId,
        to_business_id: to.businessId,
        amount_minor,
        note,
        pin: distributor.pin,
      },
    });
  }
  const { id } = await shop.api.balanceRequests.createBalanceRequest({
    body: { amount_minor: 20_000, note },
  });
  await distributor.api.balanceRequests.rejectBalanceRequest({
    params: { id },
    body: { reason: note },
  });
}

async function createNetwork({ distributorDetails = {}, shopDetails = {} }) {
  const distributor = await server.createDistributor({
    ...distributorDetails,
    balance_minor: 200_000,
  });
  const shop = await server.createShop({
    ...shopDetails,
    parent_business_id: distributor.businessId,
  });
  return { distributor, shop };
}

function inviteShop(distributor, email) {
  return distributor.api.businesses.createBusiness({
    body: { ...buildDetails('Invitada'), email, credit_limit_minor: 0 },
  });
}

test("no table holds a seller's data afterwards", async () => {
  const shopDetails = {
    ...buildDetails('Zuluaga', '3159990011'),
    tax_id: '877665544',
  };
  const { distributor, shop } = await createNetwork({ shopDetails });
  const { email, password } = shop;
  const target = '3119876543';
  await exchangeNotes(distributor, shop, 'Nota de Zuluaga');
  await shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct(), { target }),
  );
  await server.api.auth.signIn({
    body: { email, password, device_name: 'Moto de Zuluaga' },
  });
  await shop.api.account.requestDeletion();
  await server.api.auth.requestSignInCode({ body: { email } });
  const personalData = [
    'Zuluaga',
    shopDetails.phone,
    shopDetails.tax_id,
    target,
    email,
    hashEmail(server.context, email),
  ];
  expect(await findRowsContaining(...personalData)).not.toEqual([]);

  await runErasureAfter();

  expect(await findRowsContaining(...personalData)).toEqual([]);
});

test('only the anonymous user row and the audit log refer to an erased user', async () => {
  const { distributor, shop } = await createNetwork({});
  await exchangeNotes(distributor, shop, 'Nota');
  await shop.api.notifications.markAllNotificationsRead();
  await shop.api.account.requestDeletion();
  await runErasureAfter();
  const tables = (await findRowsContaining(shop.userId)).map(
    row => row.split(':')[0],
  );
  expect(new Set(tables)).toEqual(new Set(['users', 'audit_log']));
});

test("an admin's details and credentials are erased", async () => {
  const admin = await server.createAdmin();
  await admin.api.account.requestDeletion();
  await runErasureAfter();
  const user = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', admin.userId)
    .executeTakeFirst();
  expect(user).toMatchObject({
    display_name: '',
    email: '',
    password_hash: null,
    pin_hash: null,
  });
});

test("a distributor's data leaves its shops' notifications and notes", async () => {
  const { distributor, shop } = await createNetwork({
    distributorDetails: buildDetails('Quintero'),
  });
  await exchangeNotes(distributor, shop, 'Nota de Quintero');
  await distributor.api.account.requestDeletion();
  await runErasureAfter();
  expect(await findRowsContaining('Quintero')).toEqual([]);
});

test('a queued invitation that names an erased distributor is deleted', async () => {
  const distributor = await server.createDistributor();
  const email = createUnknownEmail();
  await inviteShop(distributor, email);
  const invitee = await findUserByEmail(server.db, email);
  await distributor.api.account.requestDeletion();
  await runErasureAfter();
  expect(
    await server.db
      .selectFrom('mail_outbox')
      .select('id')
      .where('user_id', '=', invitee.id)
      .execute(),
  ).toEqual([]);
});

test('the balance stays with the business, under an opaque name', async () => {
  const { distributor, shop } = await createNetwork({
    shopDetails: { balance_minor: 42_000 },
  });
  await shop.api.account.requestDeletion();
  await runErasureAfter();
  expect(
    await distributor.api.businesses.getBusiness({
      params: { id: shop.businessId },
    }),
  ).toMatchObject({
    name: expect.stringMatching(/^#[\dA-F]{6}$/),
    balance_minor: 42_000,
  });
});

test('a business with another user loses only the text that names the person', async () => {
  const { distributor, shop } = await createNetwork({
    shopDetails: { name: 'Granero Ospina', contact_name: 'Luz Betancur' },
  });
  await exchangeNotes(distributor, shop, 'Recibe Luz Betancur');
  await exchangeNotes(distributor, shop, 'Pedido del viernes');
  await server.createUser({
    role: 'seller',
    business_id: shop.businessId,
    display_name: 'Pedro Mora',
  });
  await shop.api.account.requestDeletion();
  await runErasureAfter();
  expect(await findRowsContaining('Betancur')).toEqual([]);
  expect(await findRowsContaining('Granero Ospina')).not.toEqual([]);
  expect(await findRowsContaining('Pedido del viernes')).not.toEqual([]);
});

test('a user is erased although their business was removed in the meantime', async () => {
  const { distributor, shop } = await createNetwork({
    shopDetails: buildDetails('Marulanda'),
  });
  await shop.api.account.requestDeletion();
  await distributor.api.businesses.removeBusiness({
    params: { id: shop.businessId },
  });
  await runErasureAfter();
  expect(await findRowsContaining('Marulanda', shop.email)).toEqual([]);
});

test('an earlier, removed account with the same e-mail is erased too', async () => {
  const { distributor, shop } = await createNetwork({
    shopDetails: buildDetails('Echeverri'),
  });
  await distributor.api.businesses.removeBusiness({
    params: { id: shop.businessId },
  });
  await inviteShop(distributor, shop.email);
  await requestDeletion(
    server.context,
    (await findUserByEmail(server.db, shop.email)).id,
  );
  await runErasureAfter();
  expect(await findRowsContaining('Echeverri', shop.email)).toEqual([]);
});

test('nothing is erased before 14 days', async () => {
  const shop = await server.createShop();
  await shop.api.account.requestDeletion();
  await runErasureAfter(14 * DAY_MS - 1);
  expect((await getUser(server.db, shop.userId)).email).toBe(shop.email);
});

test('a sale that is unsettled at the erasure still settles', async () => {
  const shop = await server.createShop({ balance_minor: 50_000 });
  server.provider.setMode('pending');
  const sale = await shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );
  await shop.api.account.requestDeletion();
  await runErasureAfter();
  server.provider.setMode('succeed');
  await checkDueSales(server.context);
  expect(await getSale(server.db, sale.id)).toMatchObject({
    status: 'succeeded',
    target: null,
  });
});

test('two servers erase an account once', async () => {
  const secondServer = await server.startInstance();
  const shop = await server.createShop();
  await shop.api.account.requestDeletion();
  await Promise.all([
    runErasureAfter(),
    eraseDueAccounts(secondServer.context),
  ]);
  const rows = await findRowsContaining(shop.userId);
  expect(rows.filter(row => row.includes('account_erased'))).toHaveLength(1);
});
