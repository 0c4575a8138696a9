import { once } from 'node:events';
import { createServer } from 'node:https';
import { createServer as createTcpServer } from 'node:net';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createCertificates } from '../../dev/certificates';
import { listenDuringTest } from './listenDuringTest';
import { buildOrder, createTestAdapter } from './providerFixtures';

const TIMEOUT_MS = 3000;
const certificates = await createCertificates();

async function createAdapterForServer(server, settings = {}) {
  const port = await listenDuringTest(server);
  return createTestAdapter({
    url: `https://127.0.0.1:${port}/v1/`,
    ca: certificates.ca,
    ...settings,
  });
}

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
}

afterEach(() => vi.useRealTimers());

it('refuses a provider URL that is not HTTPS', () => {
  expect(() => createTestAdapter({ url: 'http://localhost' })).toThrow(
    'must use https:',
  );
});

it("keeps the URL's base path", async () => {
  const paths = [];
  const server = createServer(certificates, (request, response) => {
    paths.push(request.url);
    response.end();
  });
  await (await createAdapterForServer(server)).placeOrder(buildOrder());
  expect(paths).toEqual(['/v1/orders']);
});

it('reuses connections for consecutive orders', async () => {
  const sockets = new Set();
  const server = createServer(certificates, (request, response) => {
    sockets.add(request.socket);
    response.end();
  });
  const provider = await createAdapterForServer(server);
  for (let index = 0; index < 10; index++) {
    await provider.placeOrder(buildOrder());
  }
  // undici frees a connection one tick after its response, so two can alternate.
  expect(sockets.size).toBeLessThanOrEqual(2);
});

describe('an order is not_sent', () => {
  it('when the connection is refused', async () => {
    const server = createServer(certificates);
    const provider = await createAdapterForServer(server);
    server.close();
    expect(await provider.placeOrder(buildOrder())).toEqual({
      status: 'not_sent',
      cause: 'ECONNREFUSED',
    });
  });

  it('when the certificate is untrusted', async () => {
    const provider = await createAdapterForServer(createServer(certificates), {
      ca: undefined,
    });
    expect(await provider.placeOrder(buildOrder())).toEqual({
      status: 'not_sent',
      cause: 'SELF_SIGNED_CERT_IN_CHAIN',
    });
  });

  it('when the certificate names another host', async () => {
    const otherCertificates = await createCertificates({
      hosts: ['other.test'],
    });
    const provider = await createAdapterForServer(
      createServer(otherCertificates),
      { ca: otherCertificates.ca },
    );
    expect(await provider.placeOrder(buildOrder())).toEqual({
      status: 'not_sent',
      cause: 'ERR_TLS_CERT_ALTNAME_INVALID',
    });
  });

  it('when the adapter is closed', async () => {
    const provider = await createAdapterForServer(createServer(certificates));
    await provider.close();
    expect(await provider.placeOrder(buildOrder())).toMatchObject({
      status: 'not_sent',
    });
  });

  it('and stays unsent when the handshake completes after the timeout', async () => {
    const handleRequest = vi.fn((_request, response) => response.end());
    const httpsServer = createServer(certificates, handleRequest);
    const tcpServer = createTcpServer({ pauseOnConnect: true });
    const provider = await createAdapterForServer(tcpServer, {
      timeoutMs: TIMEOUT_MS,
    });
    useFakeTimeouts();

    const outcome = provider.placeOrder(buildOrder());
    const [socket] = await once(tcpServer, 'connection');
    vi.advanceTimersByTime(TIMEOUT_MS);
    expect(await outcome).toMatchObject({ status: 'not_sent' });

    httpsServer.emit('connection', socket);
    await provider.close();
    expect(handleRequest).not.toHaveBeenCalled();
  });
});

describe('an order is unknown', () => {
  it.each([
    ['no response', () => {}],
    ['an unfinished body', (_request, response) => response.write('{')],
  ])('when it times out with %s', async (_title, handleRequest) => {
    const server = createServer(certificates, handleRequest);
    const provider = await createAdapterForServer(server, {
      timeoutMs: TIMEOUT_MS,
    });
    useFakeTimeouts();

    const outcome = provider.placeOrder(buildOrder());
    await once(server, 'request');
    vi.advanceTimersByTime(TIMEOUT_MS);
    expect(await outcome).toEqual({
      status: 'unknown',
      cause: `no response within ${TIMEOUT_MS} ms`,
    });
  });

  it('when its status request cannot be sent', async () => {
    const provider = await createAdapterForServer(createServer(certificates), {
      ca: undefined,
    });
    expect(await provider.getOrderStatus('reference')).toMatchObject({
      status: 'unknown',
    });
  });
});
