import { createServer } from 'node:https';
import { describe, expect, it } from 'vitest';
import { createCertificates } from '../../dev/certificates';
import { listenDuringTest } from './listenDuringTest';
import { buildOrder, createTestAdapter } from './providerFixtures';

const certificates = await createCertificates();
const order = buildOrder({ target: null, quantity: 2 });
const { reference } = order;
const failed = { reference, status: 'failed', reason: 'out_of_stock' };
const delivered = {
  reference,
  status: 'delivered',
  provider_ref: 'P1',
  delivered_quantity: 1,
  pins: [{ code: 'SECRET-CODE' }],
};

async function createAdapterForResponse(statusCode, body) {
  const server = createServer(certificates, (_request, response) => {
    response.writeHead(statusCode, { location: '/orders' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  const port = await listenDuringTest(server);
  return createTestAdapter({
    url: `https://localhost:${port}`,
    ca: certificates.ca,
  });
}

describe('a response outside the protocol', () => {
  it.each([
    ['a bare 404', 404, ''],
    ['a 400 page', 400, '<h1>Bad request</h1>'],
    ['a 401', 401, { error: 'unauthorized' }],
    ['a redirect', 307, ''],
    ['a failure sent with a 500', 500, failed],
    ['an empty body', 200, ''],
    ['JSON null', 200, 'null'],
    ['a failure for another reference', 200, { ...failed, reference: 'other' }],
    ['not_found without a reference', 200, { status: 'not_found' }],
    ['an unlisted failure reason', 200, { ...failed, reason: 'timeout' }],
    [
      'a delivery of zero units',
      200,
      { ...delivered, delivered_quantity: 0, pins: [] },
    ],
    [
      'fewer PINs than delivered_quantity',
      200,
      { ...delivered, delivered_quantity: 2 },
    ],
    ['a NUL in provider_ref', 200, { ...delivered, provider_ref: 'P\0' }],
    ['a body over 2 MiB', 200, { ...failed, padding: 'x'.repeat(2 ** 21) }],
  ])('is unknown: %s', async (_title, statusCode, body) => {
    const provider = await createAdapterForResponse(statusCode, body);
    expect(await provider.placeOrder(order)).toMatchObject({
      status: 'unknown',
    });
    expect(await provider.getOrderStatus(reference)).toMatchObject({
      status: 'unknown',
    });
  });

  it.each([
    ['not_found', { reference, status: 'not_found' }],
    ['reversed', { reference, status: 'reversed' }],
    [
      'more units than ordered',
      { ...delivered, delivered_quantity: 3, pins: [] },
    ],
  ])('is unknown for a new order: %s', async (_title, body) => {
    const provider = await createAdapterForResponse(200, body);
    expect(await provider.placeOrder(order)).toMatchObject({
      status: 'unknown',
    });
  });

  it('is never quoted in the cause', async () => {
    const provider = await createAdapterForResponse(200, 'SECRET-CODE');
    expect(await provider.placeOrder(order)).toEqual({
      status: 'unknown',
      cause: 'response body is not JSON',
    });
  });
});

describe('a harmless variation of a delivery', () => {
  it.each([
    ['extra fields', { ...delivered, fee: 12 }],
    [
      'null or empty optional fields',
      {
        ...delivered,
        pins: [{ code: 'SECRET-CODE', serial: null, expires_on: '' }],
      },
    ],
    ['a byte order mark', `\uFEFF${JSON.stringify(delivered)}`],
  ])('is accepted: %s', async (_title, body) => {
    const provider = await createAdapterForResponse(200, body);
    expect(await provider.placeOrder(order)).toEqual({
      status: 'delivered',
      providerRef: 'P1',
      deliveredQuantity: 1,
      pins: [{ code: 'SECRET-CODE' }],
    });
  });
});
