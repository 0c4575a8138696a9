import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MEXICAN_NETWORK } from '../../../dev/networks';
import {
  buildSaleRequest,
  FIXED_VALUE,
  PIN_PRODUCT,
  TV_PRODUCT,
} from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { verifyTransactionPin } from '../accounts/transactionPin';
import { MINUTE_MS } from '../clock';

const server = setUpTestServer();

async function setUpShop(productFields = {}, shopFields = {}) {
  const shop = await server.createShop({
    balance_minor: 50_000,
    ...shopFields,
  });
  const product = await server.createProduct(productFields);
  const sellProduct = (fields = {}) =>
    shop.api.sales.createSale(buildSaleRequest(product, fields));
  return { shop, product, sellProduct };
}

describe('a successful sale', () => {
  it.each([
    { discount_bps: 500, expectedBalance: 40_500 },
    { discount_bps: 0, expectedBalance: 40_000 },
  ])(
    'of 10,000 at $discount_bps bps leaves $expectedBalance',
    async ({ discount_bps, expectedBalance }) => {
      const { shop, sellProduct } = await setUpShop({ discount_bps });

      const sale = await sellProduct();

      expect(sale.status).toBe('succeeded');
      expect(await shop.getBalance()).toBe(expectedBalance);
    },
  );

  it('is delivered under its reference', async () => {
    const { sellProduct } = await setUpShop();

    const { reference } = await sellProduct();

    expect(server.provider.deliveries).toMatchObject([
      { reference, target: '3105550142', amount_minor: 10_000 },
    ]);
  });

  it('charges a fixed unit cost for each unit', async () => {
    const { sellProduct } = await setUpShop({
      ...PIN_PRODUCT,
      face_value_minor: 10_000,
      discount_bps: null,
      unit_cost_minor: 9_350,
    });

    const sale = await sellProduct({ quantity: 3 });

    expect(sale.charged_minor).toBe(28_050);
  });

  it('may use the whole credit limit', async () => {
    const { shop, sellProduct } = await setUpShop(
      {},
      { balance_minor: 5_000, credit_limit_minor: 4_500 },
    );

    await sellProduct();

    expect(await shop.getBalance()).toBe(-4_500);
  });

  it.each([
    '310 123 4567',
    '(310) 123-4567',
    '+57 310 123 4567',
    '\u202a+57 310 123 4567\u202c',
  ])('normalizes the phone number %j', async target => {
    const { sellProduct } = await setUpShop();

    expect(await sellProduct({ target })).toMatchObject({
      target: '3101234567',
    });
  });

  it('keeps the leading zeros of an account number', async () => {
    const { sellProduct } = await setUpShop(TV_PRODUCT);

    await sellProduct({ target: '0012 3456 4471' });

    expect(server.provider.deliveries[0].target).toBe('001234564471');
  });

  it('commits the debit before the provider responds', async () => {
    const { shop, sellProduct } = await setUpShop();
    server.provider.setMode('stall');

    const response = sellProduct();
    await server.provider.waitForOrder();

    expect(await shop.getBalance()).toBe(40_500);
    server.provider.setMode('succeed');
    await response;
  });

  it('holds no wallet lock while the provider works', async () => {
    const { sellProduct } = await setUpShop();
    server.provider.setModeChooser(order => ({
      mode: order.amount_minor === 10_000 ? 'stall' : 'succeed',
    }));
    const stalledResponse = sellProduct();
    await server.provider.waitForOrder();

    const secondSale = await sellProduct({ amount_minor: 2_000 });

    expect(secondSale.status).toBe('succeeded');
    server.provider.setMode('succeed');
    await stalledResponse;
  });

  it('counts on the network day, not the UTC day', async () => {
    server.clock.set('2027-09-08T02:23:00Z');
    const { shop, sellProduct } = await setUpShop();

    await sellProduct();

    const { today } = await shop.api.wallet.getWallet();
    expect(today).toEqual({
      day: '2027-09-07',
      sale_count: 1,
      face_value_minor: 10_000,
    });
  });
});

describe('a refused sale', () => {
  it.each([
    ['insufficient_balance', {}, { amount_minor: 60_000 }],
    ['unavailable', { provider_available: false }, {}],
    ['unavailable', { retired_at: new Date() }, {}],
    ['not_found', {}, { product_id: randomUUID() }],
    ['invalid_number', {}, { target: '3001234567' }],
    ['invalid_number', {}, { target: '31012345678' }],
    ['invalid_number', TV_PRODUCT, { target: '12345' }],
    ['invalid_amount', {}, { amount_minor: 999 }],
    ['invalid_amount', {}, { amount_minor: -5_000 }],
    [
      'invalid_amount',
      { ...FIXED_VALUE, face_value_minor: 5_000 },
      { amount_minor: 1 },
    ],
    ['invalid_request', {}, { amount_minor: 1_000.5 }],
    ['invalid_quantity', PIN_PRODUCT, { quantity: 6 }],
    ['invalid_quantity', {}, { quantity: 2 }],
    ['price_changed', {}, { expected_charged_minor: 9_400 }],
  ])(
    'responds with %s and moves no money (case %#)',
    async (code, productFields, fields) => {
      const { shop, sellProduct } = await setUpShop(productFields);

      await expect(sellProduct(fields)).rejects.toMatchObject({ code });

      expect(await shop.getBalance()).toBe(50_000);
      expect(server.provider.orders).toEqual([]);
    },
  );

  it('reports the current charge with price_changed', async () => {
    const { product, sellProduct } = await setUpShop();
    await sellProduct({ expected_charged_minor: 9_500 });
    await server.updateProduct(product.id, { discount_bps: 300 });

    await expect(
      sellProduct({ expected_charged_minor: 9_500 }),
    ).rejects.toMatchObject({
      details: { charged_minor: 9_700 },
    });
  });

  it('responds with suspended for a suspended business', async () => {
    const { shop, sellProduct } = await setUpShop();
    await server.db
      .updateTable('businesses')
      .set({ status: 'suspended', suspended_by: 'distributor' })
      .where('id', '=', shop.businessId)
      .execute();

    await expect(sellProduct()).rejects.toMatchObject({ code: 'suspended' });
  });

  it('responds with pin_locked until the PIN lock ends', async () => {
    const { shop, sellProduct } = await setUpShop();
    await Promise.allSettled(
      ['0001', '0002', '0003'].map(pin =>
        verifyTransactionPin(server.context, shop.userId, pin),
      ),
    );

    await expect(sellProduct()).rejects.toMatchObject({ code: 'pin_locked' });
    server.clock.advance(15 * MINUTE_MS);
    await expect(sellProduct()).resolves.toMatchObject({ status: 'succeeded' });
  });
});

describe('a failed sale', () => {
  it.each([
    ['fail', 'operator_unavailable'],
    ['invalid_number', 'invalid_number'],
    ['out_of_stock', 'out_of_stock'],
    ['account_empty', 'operator_unavailable'],
  ])('in provider mode %s is refunded with reason %s', async (mode, reason) => {
    const { shop, sellProduct } = await setUpShop();
    server.provider.setMode(mode);

    const sale = await sellProduct();

    expect(sale).toMatchObject({ status: 'refunded', failure_reason: reason });
    expect(await shop.getBalance()).toBe(50_000);
  });

  it('leaves a debit and a refund in the ledger', async () => {
    const { sellProduct } = await setUpShop();
    server.provider.setMode('fail');

    const sale = await sellProduct();

    const entries = await server.db
      .selectFrom('ledger_entries')
      .select(['kind', 'amount_minor'])
      .where('txn_id', '=', sale.id)
      .orderBy('wallet_version')
      .execute();
    expect(entries).toEqual([
      { kind: 'sale', amount_minor: -9_500 },
      { kind: 'sale_refund', amount_minor: 9_500 },
    ]);
  });

  it("is left out of today's totals", async () => {
    const { shop, sellProduct } = await setUpShop();
    server.provider.setMode('fail');

    await sellProduct();

    const { today } = await shop.api.wallet.getWallet();
    expect(today).toMatchObject({ sale_count: 0, face_value_minor: 0 });
  });
});

describe('a network with two decimals', () => {
  const mexicanServer = setUpTestServer({ network: MEXICAN_NETWORK });

  it('floors the discount to a centavo', async () => {
    const shop = await mexicanServer.createShop({ balance_minor: 10_000 });
    const product = await mexicanServer.createProduct({
      discount_bps: 650,
      prefixes: ['55'],
    });

    await shop.api.sales.createSale(
      buildSaleRequest(product, {
        target: '+52 55 1234 5678',
        amount_minor: 2_050,
      }),
    );

    expect(await shop.api.wallet.getWallet()).toMatchObject({
      currency: 'MXN',
      balance_minor: 10_000 - (2_050 - 133),
    });
  });
});
