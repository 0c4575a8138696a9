import { once } from 'node:events';
import { createServer } from 'node:https';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { listenDuringTest } from '../../test/transport/listenDuringTest';
import { createCertificates } from '../certificates';
import { createServerOptions, serveBuild } from './webServer';

const certificates = await createCertificates();

/** Starts a proxy in front of a TLS server that echoes the request path. */
async function startProxy(ca: string): Promise<string> {
  const api = createServer(certificates, (request, response) =>
    response.end(request.url),
  );
  new WebSocketServer({ server: api }).on('connection', (socket, request) =>
    socket.close(1000, request.url),
  );
  const apiUrl = `https://localhost:${await listenDuringTest(api)}`;
  const proxy = await serveBuild({
    configFile: false,
    logLevel: 'silent',
    server: createServerOptions({ apiUrl, ca, port: 0 }),
  });
  onTestFinished(proxy.close);
  return proxy.url;
}

test('forwards HTTP requests without the /api prefix', async () => {
  const response = await fetch(
    `${await startProxy(certificates.ca)}/api/health`,
  );
  expect(await response.text()).toBe('/health');
});

test('forwards WebSocket connections', async () => {
  const proxyUrl = await startProxy(certificates.ca);
  const socket = new WebSocket(`${proxyUrl.replace('http', 'ws')}/api/live`);
  const [, reason] = await once(socket, 'close');
  expect(String(reason)).toBe('/live');
});

test('refuses a certificate from another authority', async () => {
  const { ca } = await createCertificates();
  const response = await fetch(`${await startProxy(ca)}/api/health`);
  expect(response.status).toBe(502);
});
