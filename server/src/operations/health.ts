import { ApiError } from '@ramal/core';
import type { FastifyInstance } from 'fastify';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';

const READINESS_TIMEOUT_MS = 3 * SECOND_MS;

export function registerHealthRoutes(
  app: FastifyInstance,
  { pool }: ServerContext,
): void {
  // Every phone polls this route, so it is not logged, rate-limited or shed.
  app.get(
    '/health',
    {
      logLevel: 'warn',
      config: { rateLimit: false, pressureHandler: () => undefined },
    },
    () => ({ status: 'ok' }),
  );

  app.get('/ready', { logLevel: 'warn' }, async request => {
    try {
      await pTimeout(pool.query('SELECT 1'), {
        milliseconds: READINESS_TIMEOUT_MS,
      });
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      throw new ApiError('overloaded', 'The database does not respond');
    }
    return { status: 'ok' };
  });
}
