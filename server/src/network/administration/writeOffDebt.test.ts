import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildSaleRequest } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

/** The shop owes 9,500. */
async function setUpDebt() {
  const admin = await server.createAdmin();
  const shop = await server.createShop({ credit_limit_minor: 10_000 });
  await shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );
  const writeOffDebt = (fields = {}, api = admin.api) =>
    api.businessAdministration.writeOffDebt({
      params: { id: shop.businessId },
      body: {
        client_request_id: randomUUID(),
        amount_minor: 9_500,
        note: 'Closed down',
        pin: admin.pin,
        ...fields,
      },
    });
  return { admin, shop, writeOffDebt };
}

it('clears the debt with an adjustment', async () => {
  const { shop, writeOffDebt } = await setUpDebt();

  const { id } = await writeOffDebt();

  const { items } = await shop.api.transactions.listTransactions({ query: {} });
  expect(items[0]).toMatchObject({
    kind: 'adjustment',
    txn_id: id,
    amount_minor: 9_500,
    balance_after_minor: 0,
    note: 'Closed down',
  });
});

it('writes off part of a debt', async () => {
  const { shop, writeOffDebt } = await setUpDebt();

  await writeOffDebt({ amount_minor: 4_000 });

  expect(await shop.getBalance()).toBe(-5_500);
});

it.each([
  [{ amount_minor: 9_501 }, 'exceeds_debt'],
  [{ pin: '0000' }, 'wrong_pin'],
])('refuses %j as %s', async (fields, code) => {
  const { shop, writeOffDebt } = await setUpDebt();

  await expect(writeOffDebt(fields)).rejects.toMatchObject({ code });
  expect(await shop.getBalance()).toBe(-9_500);
});

it('refuses while a pending sale may still be refunded', async () => {
  server.provider.setMode('pending');
  const { writeOffDebt } = await setUpDebt();

  await expect(writeOffDebt()).rejects.toMatchObject({
    code: 'has_unsettled_sales',
  });
});

it('posts and audits once for parallel copies of one request', async () => {
  const { admin, shop, writeOffDebt } = await setUpDebt();
  const fields = { client_request_id: randomUUID(), amount_minor: 1_000 };

  await Promise.all(Array.from({ length: 8 }, () => writeOffDebt(fields)));

  expect(await shop.getBalance()).toBe(-8_500);
  const { items } = await admin.api.auditLog.listAuditEntries({
    query: { business_id: shop.businessId },
  });
  expect(items).toMatchObject([
    { action: 'debt_written_off', details: { amount_minor: 1_000 } },
  ]);
});

it('refuses a request id that was used with another amount', async () => {
  const { writeOffDebt } = await setUpDebt();
  const client_request_id = randomUUID();
  await writeOffDebt({ client_request_id, amount_minor: 1_000 });

  await expect(
    writeOffDebt({ client_request_id, amount_minor: 2_000 }),
  ).rejects.toMatchObject({ code: 'request_conflict' });
});

it('never leaves a positive balance when requests race on two servers', async () => {
  const { admin, shop, writeOffDebt } = await setUpDebt();
  const otherApi = (await server.startInstance()).createClient(admin.token);

  await Promise.allSettled(
    [admin.api, otherApi, admin.api, otherApi].map(api =>
      writeOffDebt({ amount_minor: 4_000 }, api),
    ),
  );

  expect(await shop.getBalance()).toBe(-1_500);
});
