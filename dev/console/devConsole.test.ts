import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, afterEach, expect, it } from 'vitest';
import {
  buildOrder,
  createTestAdapter,
} from '../../test/transport/providerFixtures';
import { createCertificates } from '../certificates';
import { startFakeProvider } from '../provider';
import { startDevConsole } from './devConsole';

const certificates = await createCertificates();
const provider = await startFakeProvider({ certificates });
const mailbox = [];
const devConsole = await startDevConsole({ provider, mailbox });

afterEach(() => provider.reset());
afterAll(() => Promise.all([devConsole.close(), provider.close()]));

async function getJson(path) {
  const response = await fetch(devConsole.url + path);
  return response.json();
}

function putJson(path, body) {
  return fetch(devConsole.url + path, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

it('serves the page', async () => {
  const response = await fetch(devConsole.url);
  expect(await response.text()).toContain('<title>Ramal dev console</title>');
});

it("sets the provider's mode and delay", async () => {
  await putJson('/provider', { mode: 'lost_reply', delay_ms: 250 });
  expect(provider.getMode()).toEqual({ mode: 'lost_reply', delayMs: 250 });
});

it('refuses an unknown mode and lists the valid ones', async () => {
  const response = await putJson('/provider', { mode: 'success' });
  expect(response.status).toBe(400);
  expect((await response.json()).message).toContain('succeed');
});

it("switches a product's availability", async () => {
  const product = { product_code: 'CLARO', available: false };
  await putJson('/availability', product);
  expect(provider.listProducts()).toEqual([product]);
});

it('lists deliveries without their PIN codes', async () => {
  const order = buildOrder({ target: null });
  await createTestAdapter({
    url: provider.url,
    ca: certificates.ca,
  }).placeOrder(order);
  const deliveries = await getJson('/deliveries');
  expect(deliveries).toMatchObject([
    { reference: order.reference, target: null, amount_minor: 10_000 },
  ]);
  expect(JSON.stringify(deliveries)).not.toContain(
    provider.deliveries[0].pins[0].code,
  );
});

it('lists mail oldest first', async () => {
  const first = { to: 'ana@example.test', subject: 'First', text: '1' };
  const second = { ...first, subject: 'Second' };
  mailbox.push(first, second);
  expect(await getJson('/mail')).toEqual([first, second]);
});

it('refuses a request for another host name', async () => {
  const request = get(`${devConsole.url}/mail`, {
    headers: { host: 'other.test' },
  });
  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(403);
});

it('serves the statement with a line for each delivery', async () => {
  const order = buildOrder();
  await createTestAdapter({
    url: provider.url,
    ca: certificates.ca,
  }).placeOrder(order);
  const response = await fetch(`${devConsole.url}/statement.csv`);
  expect((await response.text()).trim().split('\r\n')).toEqual([
    'reference,date,amount,status',
    `${order.reference},${provider.deliveries[0].delivered_at.toISOString()},${order.amountMinor},delivered`,
  ]);
});

it('lists a restored delivery in the statement but not in the deliveries', async () => {
  provider.restoreDelivery({
    reference: '7K4M-92QD',
    provider_ref: 'P1',
    amount_minor: 5_000,
    delivered_quantity: 1,
    delivered_at: new Date(),
  });
  const response = await fetch(`${devConsole.url}/statement.csv`);
  expect(await response.text()).toContain('7K4M-92QD');
  expect(await getJson('/deliveries')).toEqual([]);
});
