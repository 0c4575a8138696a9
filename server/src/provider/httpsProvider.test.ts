import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createCertificates } from '../../../dev/certificates';
import { startFakeProvider } from '../../../dev/provider';
import { buildOrder } from '../../../test/transport/providerFixtures';
import { createHttpsProvider } from './httpsProvider';

let fake;
let provider;

beforeAll(async () => {
  const certificates = await createCertificates();
  fake = await startFakeProvider({
    certificates,
    productCodes: ['CLARO', 'TIGO'],
  });
  provider = createHttpsProvider({
    url: fake.url,
    apiKey: fake.apiKey,
    ca: certificates.ca,
    timeoutMs: 20_000,
  });
});
afterEach(() => fake.reset());
afterAll(async () => {
  await provider.close();
  await fake.close();
});

describe('placeOrder', () => {
  it('sends every field of the order', async () => {
    const order = buildOrder();
    await provider.placeOrder(order);
    expect(fake.orders).toEqual([
      {
        reference: order.reference,
        product_code: 'CLARO',
        target: '3101234567',
        amount_minor: 10_000,
        quantity: 1,
        currency: 'COP',
        expires_at: order.expiresAt.toISOString(),
      },
    ]);
  });

  it("returns a delivery with the provider's reference", async () => {
    expect(await provider.placeOrder(buildOrder())).toEqual({
      status: 'delivered',
      providerRef: fake.deliveries[0].provider_ref,
      deliveredQuantity: 1,
      pins: [],
    });
  });

  it('returns the 3 PINs delivered for an order of 5', async () => {
    fake.setMode('partial');
    const outcome = await provider.placeOrder(
      buildOrder({ target: null, quantity: 5 }),
    );
    expect(outcome).toMatchObject({
      deliveredQuantity: 3,
      pins: fake.deliveries[0].pins,
    });
    expect(outcome.pins).toHaveLength(3);
  });

  it.each([
    ['fail', 'operator_unavailable'],
    ['invalid_number', 'invalid_number'],
    ['out_of_stock', 'out_of_stock'],
    ['account_empty', 'account_empty'],
  ])('fails in mode %s with reason %s', async (mode, reason) => {
    fake.setMode(mode);
    expect(await provider.placeOrder(buildOrder())).toEqual({
      status: 'failed',
      reason,
    });
    expect(fake.deliveries).toEqual([]);
  });

  it('fails an expired order', async () => {
    const order = buildOrder({ expiresAt: new Date(Date.now() - 1) });
    expect(await provider.placeOrder(order)).toEqual({
      status: 'failed',
      reason: 'expired',
    });
  });

  it.each(['lost_reply', 'garbage', 'server_error', 'connection_reset'])(
    'is unknown in mode %s and does not resend',
    async mode => {
      fake.setMode(mode);
      expect(await provider.placeOrder(buildOrder())).toMatchObject({
        status: 'unknown',
      });
      expect(fake.orders).toHaveLength(1);
    },
  );

  it('is unknown when the reference is already used', async () => {
    const order = buildOrder();
    await provider.placeOrder(order);
    expect(await provider.placeOrder(order)).toEqual({
      status: 'unknown',
      cause: 'reference already used',
    });
  });

  it('keeps 100 slow orders open at once', async () => {
    fake.setMode('stall');
    const outcomes = Array.from({ length: 100 }, () =>
      provider.placeOrder(buildOrder()),
    );
    await Promise.all(outcomes.map(() => fake.waitForOrder()));
    fake.setMode('succeed');
    const statuses = (await Promise.all(outcomes)).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(['delivered']));
  });
});

describe('getOrderStatus', () => {
  it.each([
    ['lost_reply', 'delivered'],
    ['fail', 'failed'],
    ['pending', 'pending'],
    ['connection_reset', 'not_found'],
  ])('reports an order placed in mode %s as %s', async (mode, status) => {
    const order = buildOrder();
    fake.setMode(mode);
    await provider.placeOrder(order);
    expect(await provider.getOrderStatus(order.reference)).toMatchObject({
      status,
    });
  });

  it('returns the same PINs as the order did', async () => {
    const order = buildOrder({ target: null, quantity: 2 });
    const outcome = await provider.placeOrder(order);
    expect(await provider.getOrderStatus(order.reference)).toEqual(outcome);
  });

  it('reports a reversal', async () => {
    const order = buildOrder();
    await provider.placeOrder(order);
    fake.reverseOrder(order.reference);
    expect(await provider.getOrderStatus(order.reference)).toEqual({
      status: 'reversed',
    });
  });

  it('escapes the reference in the path', async () => {
    expect(await provider.getOrderStatus('a/b?c %')).toEqual({
      status: 'not_found',
    });
  });
});

describe('products and account', () => {
  it('lists availability', async () => {
    fake.setAvailability('TIGO', false);
    expect(await provider.listAvailability()).toEqual([
      { providerCode: 'CLARO', available: true },
      { providerCode: 'TIGO', available: false },
    ]);
  });

  it('returns the account balance', async () => {
    fake.setBalance(50_000);
    await provider.placeOrder(buildOrder());
    expect(await provider.getAccountBalance()).toBe(40_000);
  });

  it.each(['listAvailability', 'getAccountBalance'])(
    '%s rejects during an outage',
    async method => {
      fake.setStatusOutage(true);
      await expect(provider[method]()).rejects.toThrow('HTTP 503');
    },
  );
});
