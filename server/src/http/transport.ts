import type { ServerOptions } from 'node:https';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

type TransportSettings = Pick<Settings, 'tls' | 'trustedProxies'>;

interface TransportOptions {
  https: ServerOptions | null;
  trustProxy: string[] | false;
}

/** The Fastify options for TLS and for trusting X-Forwarded-* headers. */
export function getTransportOptions({
  tls,
  trustedProxies,
}: TransportSettings): TransportOptions {
  return {
    https: tls && { ...tls, minVersion: 'TLSv1.2' },
    trustProxy: trustedProxies.length > 0 ? trustedProxies : false,
  };
}

/**
 * Refuses plain HTTP requests and WebSocket upgrades, unless a trusted proxy
 * reports that its client used HTTPS. `app` must use `getTransportOptions`.
 */
export function registerTransportGuard(
  app: FastifyInstance,
  settings: TransportSettings,
): void {
  if (settings.tls) {
    // A TLS listener drops plain HTTP during the handshake.
    return;
  }
  app.addHook('onRequest', (request, reply, done) => {
    // Fastify reads X-Forwarded-Proto only from a peer listed in `trustProxy`.
    // Some proxies report a WebSocket upgrade over TLS as wss.
    if (['https', 'wss'].includes(request.protocol)) {
      done();
      return;
    }
    if (request.headers.upgrade) {
      // Node detaches an upgrade's socket from the HTTP server, so no timeout would close it.
      reply.raw.once('finish', () => request.socket.destroy());
    }
    void reply.code(403).send({
      code: 'https_required',
      message: 'This server accepts HTTPS requests only.',
    });
  });
}
