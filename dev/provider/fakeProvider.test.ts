import { expect, it, onTestFinished } from 'vitest';
import {
  buildOrder,
  createTestAdapter,
} from '../../test/transport/providerFixtures';
import { createCertificates } from '../certificates';
import { startFakeProvider } from './fakeProvider';

const certificates = await createCertificates();

async function startWithAdapter(options = {}) {
  const fake = await startFakeProvider({ certificates, ...options });
  const adapter = createTestAdapter({ url: fake.url, ca: certificates.ca });
  onTestFinished(() => fake.close());
  return { fake, adapter };
}

it('logs a double send as two deliveries', async () => {
  const { fake, adapter } = await startWithAdapter();
  const order = buildOrder();
  await adapter.placeOrder(order);
  await adapter.placeOrder(order);
  expect(fake.deliveries.map(({ reference }) => reference)).toEqual([
    order.reference,
    order.reference,
  ]);
});

it.each([
  ['succeed', 'delivered'],
  ['fail', 'failed'],
  ['stall', 'pending'],
])(
  'on a change to mode %s reports a pending order as %s',
  async (mode, status) => {
    const { fake, adapter } = await startWithAdapter();
    const order = buildOrder();
    fake.setMode('pending');
    await adapter.placeOrder(order);
    fake.setMode(mode);
    expect(await adapter.getOrderStatus(order.reference)).toMatchObject({
      status,
    });
  },
);

it('reports a delayed order as pending', async () => {
  const { fake, adapter } = await startWithAdapter();
  fake.setMode('succeed', 60_000);
  void adapter.placeOrder(buildOrder());
  const { reference } = await fake.waitForOrder();
  expect(await adapter.getOrderStatus(reference)).toEqual({
    status: 'pending',
  });
});

it("takes each order's mode from the chooser", async () => {
  const { adapter } = await startWithAdapter({
    chooseMode: order => ({
      mode: order.amount_minor > 5000 ? 'fail' : 'succeed',
    }),
  });
  expect(
    await adapter.placeOrder(buildOrder({ amountMinor: 6000 })),
  ).toMatchObject({ status: 'failed' });
  expect(
    await adapter.placeOrder(buildOrder({ amountMinor: 4000 })),
  ).toMatchObject({ status: 'delivered' });
});

it('checks expiry against the given clock', async () => {
  const order = buildOrder();
  const { adapter } = await startWithAdapter({ now: () => order.expiresAt });
  expect(await adapter.placeOrder(order)).toEqual({
    status: 'failed',
    reason: 'expired',
  });
});

it('refuses an unavailable product', async () => {
  const { fake, adapter } = await startWithAdapter();
  fake.setAvailability('CLARO', false);
  expect(await adapter.placeOrder(buildOrder())).toEqual({
    status: 'failed',
    reason: 'operator_unavailable',
  });
});

it('refuses a wrong API key', async () => {
  const { adapter } = await startWithAdapter({ apiKey: 'another-key' });
  await expect(adapter.getAccountBalance()).rejects.toThrow('HTTP 401');
});
