import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '../clock';

/** Longer than a sale's response may take. */
const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Bounds `app.close()`. It closes the connections that are idle at that moment, and would
 * otherwise wait for each busy one's keep-alive timeout, or indefinitely for a stalled client.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  app.addHook('preClose', done => {
    app.server.keepAliveTimeout = 1;
    setTimeout(
      () => app.server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    ).unref();
    done();
  });
}
