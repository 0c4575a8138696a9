import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import tls from 'node:tls';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createCertificates } from '../../../dev/certificates';
import { getTransportOptions, registerTransportGuard } from './transport';

const { ca, cert, key } = await createCertificates();
const DIRECT_TLS = { tls: { cert, key }, trustedProxies: [] };
const LOOPBACK_PROXY = { tls: null, trustedProxies: ['127.0.0.0/8'] };
const OTHER_PROXY = { tls: null, trustedProxies: ['192.0.2.1'] };

async function startApp(settings) {
  const app = Fastify({
    ...getTransportOptions(settings),
    forceCloseConnections: true,
  });
  registerTransportGuard(app, settings);
  await app.register(websocket);
  app.get('/', request => ({ ip: request.ip }));
  app.get('/live', { websocket: true }, socket => socket.close());
  await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return { app, port: app.server.address().port };
}

async function negotiateTls(port, version) {
  const socket = tls.connect({
    host: '127.0.0.1',
    port,
    ca,
    minVersion: version,
    maxVersion: version,
    ciphers: 'DEFAULT@SECLEVEL=0',
  });
  await once(socket, 'secureConnect');
  const protocol = socket.getProtocol();
  socket.destroy();
  return protocol;
}

describe('with its own certificate', () => {
  it.each(['TLSv1.2', 'TLSv1.3'])('accepts %s', async version => {
    const { port } = await startApp(DIRECT_TLS);
    expect(await negotiateTls(port, version)).toBe(version);
  });

  it("refuses TLS 1.1 even when Node's default allows it", async () => {
    const defaultMinVersion = tls.DEFAULT_MIN_VERSION;
    tls.DEFAULT_MIN_VERSION = 'TLSv1';
    onTestFinished(() => {
      tls.DEFAULT_MIN_VERSION = defaultMinVersion;
    });
    const { port } = await startApp(DIRECT_TLS);
    await expect(negotiateTls(port, 'TLSv1.1')).rejects.toMatchObject({
      code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION',
    });
  });

  it('does not respond to plain HTTP', async () => {
    const { port } = await startApp(DIRECT_TLS);
    await expect(fetch(`http://127.0.0.1:${port}`)).rejects.toThrow(
      'fetch failed',
    );
  });

  it('ignores X-Forwarded-For', async () => {
    const { app } = await startApp(DIRECT_TLS);
    const response = await app.inject({
      url: '/',
      headers: { 'x-forwarded-for': '198.51.100.7' },
    });
    expect(response.json()).toEqual({ ip: '127.0.0.1' });
  });
});

describe('behind a TLS proxy', () => {
  it("accepts the named proxy and reads the client's address from it", async () => {
    const { port } = await startApp(LOOPBACK_PROXY);
    const response = await fetch(`http://127.0.0.1:${port}`, {
      headers: {
        'x-forwarded-proto': 'https',
        'x-forwarded-for': '198.51.100.7',
      },
    });
    expect(await response.json()).toEqual({ ip: '198.51.100.7' });
  });

  it.each([
    [
      'an unnamed peer that claims https',
      OTHER_PROXY,
      { 'x-forwarded-proto': 'https' },
    ],
    [
      'the proxy reporting http',
      LOOPBACK_PROXY,
      { 'x-forwarded-proto': 'http' },
    ],
    [
      "the proxy appending http to a client's claim",
      LOOPBACK_PROXY,
      { 'x-forwarded-proto': 'https, http' },
    ],
    ['the proxy reporting no protocol', LOOPBACK_PROXY, {}],
  ])('refuses %s', async (_title, settings, headers) => {
    const { port } = await startApp(settings);
    const response = await fetch(`http://127.0.0.1:${port}`, { headers });
    expect(response.status).toBe(403);
    expect(await response.json()).toMatchObject({ code: 'https_required' });
  });

  it.each(['https', 'wss'])(
    'accepts a WebSocket upgrade reported as %s',
    async protocol => {
      const { port } = await startApp(LOOPBACK_PROXY);
      const socket = new WebSocket(`ws://127.0.0.1:${port}/live`, {
        headers: { 'x-forwarded-proto': protocol },
      });
      const [response] = await once(socket, 'upgrade');
      expect(response.statusCode).toBe(101);
    },
  );

  it("refuses an unnamed peer's WebSocket upgrade and closes its socket", async () => {
    const { port } = await startApp(OTHER_PROXY);
    const socket = connect(port, '127.0.0.1');
    socket.write(
      [
        'GET /live HTTP/1.1',
        'Host: localhost',
        'Connection: Upgrade',
        'Upgrade: websocket',
        'X-Forwarded-Proto: https',
        '\r\n',
      ].join('\r\n'),
    );
    expect(await text(socket)).toMatch(/^HTTP\/1.1 403.*https_required/s);
  });
});
