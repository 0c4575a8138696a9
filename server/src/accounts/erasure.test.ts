import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUnknownEmail } from '../../../test/support/attempts';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  buildTransferRequest,
  createDistributorWithShop,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS } from '../clock';
import { getBusiness } from '../network/businessQueries';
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

async function eraseUser({ api }) {
  await api.account.requestDeletion();
  await runErasureAfter();
}

/** Leaves `note` in a transfer, a reclaim, a request, a rejection and their notifications. */
async function exchangeNotes(distributor, shop, note) {
  for (const [from, to, amountMinor] of [
    [distributor, shop, 50_000],
    [shop, distributor, 1_000],
  ]) {
    await distributor.api.transfers.createTransfer(
      buildTransferRequest(from, to, amountMinor, { note }),
    );
  }
  const { id } = await shop.api.balanceRequests.createBalanceRequest({
    body: { amount_minor: 20_000, note },
  });
  await distributor.api.balanceRequests.rejectBalanceRequest({
    params: { id },
    body: { reason: note },
  });
}

function createNetwork({ distributorDetails = {}, shopDetails = {} }) {
  return createDistributorWithShop(server, {
    distributor: { ...distributorDetails, balance_minor: 200_000 },
    shop: shopDetails,
  });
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
  await eraseUser(shop);
  const tables = (await findRowsContaining(shop.userId)).map(
    row => row.split(':')[0],
  );
  expect(new Set(tables)).toEqual(new Set(['users', 'audit_log']));
});

test("an admin's details and credentials are erased", async () => {
  const admin = await server.createAdmin();
  await eraseUser(admin);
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
  await eraseUser(distributor);
  expect(await findRowsContaining('Quintero')).toEqual([]);
});

test('a queued invitation that names an erased distributor is deleted', async () => {
  const distributor = await server.createDistributor();
  const email = createUnknownEmail();
  await inviteShop(distributor, email);
  const invitee = await findUserByEmail(server.db, email);
  await eraseUser(distributor);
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
  await eraseUser(shop);
  expect(
    await distributor.api.businesses.getBusiness({
      params: { id: shop.businessId },
    }),
  ).toMatchObject({
    name: expect.stringMatching(/^#[\dA-F]{6}$/),
    balance_minor: 42_000,
  });
});

describe("an admin's note is erased", () => {
  const note = 'Acordado con Restrepo';
  let admin;
  let confirmation;

  beforeEach(async () => {
    admin = await server.createAdmin();
    confirmation = { client_request_id: randomUUID(), pin: admin.pin, note };
  });

  async function expectNoteErasedWith(user) {
    expect(await findRowsContaining(note)).not.toEqual([]);
    await eraseUser(user);
    expect(await findRowsContaining(note)).toEqual([]);
  }

  test('from a deposit reversal', async () => {
    const distributor = await server.createDistributor();
    const { id } = await admin.api.funding.createDeposit({
      body: {
        client_request_id: randomUUID(),
        business_id: distributor.businessId,
        amount_minor: 500_000,
        reference: randomUUID(),
        pin: admin.pin,
      },
    });
    await admin.api.deposits.reverseDeposit({
      params: { id },
      body: confirmation,
    });
    await expectNoteErasedWith(distributor);
  });

  test('from a debt write-off', async () => {
    const shop = await server.createShop({ credit_limit_minor: 10_000 });
    await shop.api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );
    await admin.api.businessAdministration.writeOffDebt({
      params: { id: shop.businessId },
      body: { ...confirmation, amount_minor: 9_500 },
    });
    await expectNoteErasedWith(shop);
  });

  test('from a resolved discrepancy', async () => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    const sale = await shop.api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );
    server.provider.reverseOrder(sale.reference);
    const { discrepancy } = await admin.api.discrepancies.checkSaleStatus({
      params: { id: sale.id },
    });
    await admin.api.discrepancies.resolveDiscrepancy({
      params: { id: discrepancy.id },
      body: { ...confirmation, resolution: 'write_off' },
    });
    await expectNoteErasedWith(shop);
  });
});

describe('a business with another user', () => {
  let distributor;
  let shop;

  beforeEach(async () => {
    ({ distributor, shop } = await createNetwork({
      shopDetails: {
        name: 'Granero Ospina',
        contact_name: 'Inés Mora',
        phone: '3184440022',
      },
    }));
    await server.createUser({
      role: 'seller',
      business_id: shop.businessId,
      display_name: 'Pedro Gil',
    });
  });

  test("keeps its name and loses the person's contact", async () => {
    await eraseUser(shop);
    expect(await getBusiness(server.db, shop.businessId)).toMatchObject({
      name: 'Granero Ospina',
      contact_name: '',
      phone: '',
    });
  });

  test.each([
    'Recibe Inés Mora.',
    'recibe INES MORA',
    'Llamar al (318) 444-0022',
  ])('loses the note "%s"', async note => {
    await exchangeNotes(distributor, shop, note);
    await eraseUser(shop);
    expect(await findRowsContaining(note)).toEqual([]);
  });

  test.each(['Pedido del viernes', 'Recibe Inés Morales'])(
    'keeps the note "%s"',
    async note => {
      await exchangeNotes(distributor, shop, note);
      await eraseUser(shop);
      expect(await findRowsContaining(note)).not.toEqual([]);
    },
  );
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
  await eraseUser(shop);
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
