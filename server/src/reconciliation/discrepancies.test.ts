import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildSaleRequest, PIN_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, MINUTE_MS } from '../clock';
import { checkDueSales } from '../sales/statusChecks';

const INITIAL_BALANCE = 200_000;
const server = setUpTestServer();
let admin;
let shop;

beforeEach(async () => {
  admin = await server.createAdmin();
  shop = await server.createShop({ balance_minor: INITIAL_BALANCE });
});

/** By default 10,000 of airtime, charged at 9,500, with a commission of 100. */
async function createSale(productFields = {}, saleFields = {}) {
  const product = await server.createProduct({
    commission_bps: 100,
    ...productFields,
  });
  return shop.api.sales.createSale(buildSaleRequest(product, saleFields));
}

function checkStatus({ id }) {
  return admin.api.discrepancies.checkSaleStatus({ params: { id } });
}

function resolveDiscrepancy({ id }, resolution, fields = {}) {
  return admin.api.discrepancies.resolveDiscrepancy({
    params: { id },
    body: {
      client_request_id: randomUUID(),
      resolution,
      pin: admin.pin,
      ...fields,
    },
  });
}

async function timeOutPendingSales() {
  server.clock.advance(DAY_MS);
  await checkDueSales(server.context);
  // The previous admin's session has expired.
  admin = await server.createAdmin();
}

async function openReversal(productFields, saleFields) {
  const sale = await createSale(productFields, saleFields);
  server.provider.reverseOrder(sale.reference);
  return (await checkStatus(sale)).discrepancy;
}

async function openLateDelivery(mode, productFields, saleFields) {
  server.provider.setMode('pending');
  const sale = await createSale(productFields, saleFields);
  await timeOutPendingSales();
  server.provider.setMode(mode);
  return (await checkStatus(sale)).discrepancy;
}

function selectShopRows(table) {
  return server.db
    .selectFrom(table)
    .selectAll()
    .where('business_id', '=', shop.businessId)
    .execute();
}

function listShopNotifications() {
  return server.db
    .selectFrom('notifications')
    .select(['type', 'payload'])
    .where('user_id', '=', shop.userId)
    .execute();
}

describe('checking a status now', () => {
  test('settles a pending sale', async () => {
    server.provider.setMode('lost_reply');
    const sale = await createSale();

    expect(await checkStatus(sale)).toMatchObject({
      provider_status: 'delivered',
      sale: { status: 'succeeded' },
      discrepancy: null,
    });
  });

  test('returns no PIN code', async () => {
    const sale = await createSale(PIN_PRODUCT);

    const response = JSON.stringify(await checkStatus(sale));

    expect(response).not.toContain(server.provider.deliveries[0].pins[0].code);
  });

  test('an unreadable response opens no discrepancy, even after 24 hours', async () => {
    const sale = await createSale();
    await timeOutPendingSales();
    server.provider.setStatusOutage(true);

    expect(await checkStatus(sale)).toMatchObject({
      provider_status: 'unknown',
      sale: { status: 'succeeded' },
      discrepancy: null,
    });
  });

  test('not_found contradicts a succeeded sale only after 10 minutes', async () => {
    const sale = await createSale();
    server.provider.reset();
    expect((await checkStatus(sale)).discrepancy).toBeNull();

    server.clock.advance(10 * MINUTE_MS);

    expect((await checkStatus(sale)).discrepancy.kind).toBe(
      'missing_at_provider',
    );
  });

  test('a reversal opens one discrepancy and moves no balance', async () => {
    const sale = await createSale();
    server.provider.reverseOrder(sale.reference);

    await Promise.all([checkStatus(sale), checkStatus(sale)]);

    expect(await selectShopRows('discrepancies')).toMatchObject([
      { kind: 'reversed_after_success', amount_minor: 9_500 },
    ]);
    expect(await shop.getBalance()).toBe(INITIAL_BALANCE - 9_500);
  });
});

test("an order's own response after the refund opens a discrepancy and moves no balance", async () => {
  server.provider.setMode('stall');
  const saleResponse = createSale();
  await server.provider.waitForOrder();
  await timeOutPendingSales();

  server.provider.setMode('succeed');

  expect((await saleResponse).status).toBe('refunded');
  expect(await selectShopRows('discrepancies')).toMatchObject([
    { kind: 'delivered_after_refund', amount_minor: 9_500 },
  ]);
  expect(await shop.getBalance()).toBe(INITIAL_BALANCE);
});

describe('a charge', () => {
  test('posts an adjustment and notifies the shop', async () => {
    await resolveDiscrepancy(await openLateDelivery('succeed'), 'charge');

    const { items } = await shop.api.transactions.listTransactions({
      query: {},
    });
    expect(items[0]).toMatchObject({
      kind: 'adjustment',
      balance_after_minor: INITIAL_BALANCE - 9_500,
    });
    expect(await listShopNotifications()).toContainEqual({
      type: 'balance_adjusted',
      payload: { transaction_id: items[0].id, amount_minor: -9_500 },
    });
  });

  test('is refused for late PINs, whose codes the shop never received', async () => {
    const discrepancy = await openLateDelivery('partial', PIN_PRODUCT, {
      quantity: 5,
    });

    await expect(
      resolveDiscrepancy(discrepancy, 'charge'),
    ).rejects.toMatchObject({ code: 'resolution_not_applicable' });

    expect(await shop.getBalance()).toBe(INITIAL_BALANCE);
  });

  test('is refundable once the provider reverses the delivery', async () => {
    const { sale_id, reference } = await resolveDiscrepancy(
      await openLateDelivery('succeed'),
      'charge',
    );
    server.provider.reverseOrder(reference);

    const { discrepancy } = await checkStatus({ id: sale_id });
    await resolveDiscrepancy(discrepancy, 'refund');

    expect(await shop.getBalance()).toBe(INITIAL_BALANCE);
  });

  test('leaves a debt when the balance has been spent', async () => {
    const discrepancy = await openLateDelivery('succeed');
    await createSale({ discount_bps: 0 }, { amount_minor: INITIAL_BALANCE });

    await resolveDiscrepancy(discrepancy, 'charge');

    expect(await shop.getBalance()).toBe(-9_500);
  });
});

describe('a refund', () => {
  test('restores the balance and marks the sale', async () => {
    const discrepancy = await openReversal();

    await resolveDiscrepancy(discrepancy, 'refund');

    expect(
      await shop.api.transactions.getTransaction({
        params: { id: discrepancy.sale_id },
      }),
    ).toMatchObject({
      status: 'refunded',
      failure_reason: 'reversed',
      ledger_entries: [
        { kind: 'sale' },
        { kind: 'sale_refund', balance_after_minor: INITIAL_BALANCE },
      ],
    });
  });

  test('notifies the shop', async () => {
    const discrepancy = await openReversal();

    await resolveDiscrepancy(discrepancy, 'refund');

    expect(await listShopNotifications()).toContainEqual({
      type: 'sale_refunded',
      payload: expect.objectContaining({ refunded_minor: 9_500 }),
    });
  });

  test('takes the sale out of the daily totals and takes back its commission', async () => {
    await createSale();

    await resolveDiscrepancy(await openReversal(), 'refund');

    expect(await selectShopRows('daily_sales')).toMatchObject([
      {
        sale_count: 1,
        refunded_count: 1,
        face_value_minor: 10_000,
        charged_minor: 9_500,
      },
    ]);
    expect(await selectShopRows('commission_accruals')).toMatchObject([
      { amount_minor: 100 },
    ]);
  });

  test('of a part-delivered PIN sale returns only what was still charged', async () => {
    server.provider.setMode('partial');
    const discrepancy = await openReversal(PIN_PRODUCT, { quantity: 5 });

    await resolveDiscrepancy(discrepancy, 'refund');

    expect(discrepancy.amount_minor).toBe(3 * 29_100);
    expect(await shop.getBalance()).toBe(INITIAL_BALANCE);
  });

  test("reaches the shop's phone as a newer version of the sale", async () => {
    const discrepancy = await openReversal();
    const { cursor } = await shop.api.sync.getChanges({ query: {} });

    await resolveDiscrepancy(discrepancy, 'refund');

    const { events } = await shop.api.sync.getChanges({ query: cursor });
    expect(events).toContainEqual(
      expect.objectContaining({
        type: 'transaction_status',
        record: expect.objectContaining({ status: 'refunded', version: 3 }),
      }),
    );
  });

  test('takes no commission back from a removed distributor', async () => {
    const discrepancy = await openReversal();
    const [{ distributor_id }] = await selectShopRows('commission_accruals');
    await server.db
      .updateTable('businesses')
      .set({ status: 'removed' })
      .where('id', '=', distributor_id)
      .execute();

    await resolveDiscrepancy(discrepancy, 'refund');

    expect(await selectShopRows('commission_accruals')).toMatchObject([
      { amount_minor: 100 },
    ]);
  });

  test('is refused for a removed business', async () => {
    const discrepancy = await openReversal(
      { discount_bps: 0, commission_bps: 0 },
      { amount_minor: INITIAL_BALANCE },
    );
    await admin.api.businesses.removeBusiness({
      params: { id: shop.businessId },
    });

    await expect(
      resolveDiscrepancy(discrepancy, 'refund'),
    ).rejects.toMatchObject({ code: 'business_not_active' });
  });
});

describe('resolving', () => {
  test('a write-off moves no balance', async () => {
    await resolveDiscrepancy(await openReversal(), 'write_off');

    expect(await shop.getBalance()).toBe(INITIAL_BALANCE - 9_500);
  });

  test('a write-off is audited', async () => {
    await resolveDiscrepancy(await openReversal(), 'write_off');

    expect(await selectShopRows('audit_log')).toContainEqual(
      expect.objectContaining({
        action: 'discrepancy_resolved',
        actor_user_id: admin.userId,
        details: expect.objectContaining({ resolution: 'write_off' }),
      }),
    );
  });

  test('needs the PIN', async () => {
    await expect(
      resolveDiscrepancy(await openReversal(), 'refund', { pin: '0000' }),
    ).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  test('refuses to charge for a reversed sale', async () => {
    await expect(
      resolveDiscrepancy(await openReversal(), 'charge'),
    ).rejects.toMatchObject({ code: 'resolution_not_applicable' });
  });

  test('a replay returns the original', async () => {
    const discrepancy = await openReversal();
    const request = { client_request_id: randomUUID() };

    const original = await resolveDiscrepancy(discrepancy, 'refund', request);

    expect(await resolveDiscrepancy(discrepancy, 'refund', request)).toEqual(
      original,
    );
  });

  test('a reused request id with another resolution is a conflict', async () => {
    const discrepancy = await openReversal();
    const request = { client_request_id: randomUUID() };
    await resolveDiscrepancy(discrepancy, 'write_off', request);

    await expect(
      resolveDiscrepancy(discrepancy, 'refund', request),
    ).rejects.toMatchObject({ code: 'request_conflict' });
  });

  test('concurrent requests resolve it once', async () => {
    const discrepancy = await openReversal();

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () =>
        resolveDiscrepancy(discrepancy, 'refund'),
      ),
    );

    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(
      Array(3).fill('discrepancy_already_resolved'),
    );
    expect(await shop.getBalance()).toBe(INITIAL_BALANCE);
  });
});
