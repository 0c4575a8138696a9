import { ApiError } from '@ramal/core';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import { createKeyedHash } from '../security/keyedHash';

function listGauges({ db, pool }: ServerContext) {
  const rowCount = db.fn.countAll<number>().as('value');
  return [
    {
      name: 'ramal_unsettled_sales',
      help: 'Sales in the network that await an outcome',
      readSample: () =>
        db
          .selectFrom('sales')
          .select(rowCount)
          .where('settled_at', 'is', null)
          .executeTakeFirstOrThrow(),
    },
    {
      name: 'ramal_queued_mail',
      help: 'Messages in the network that the SMTP server has not accepted yet',
      readSample: () =>
        db.selectFrom('mail_outbox').select(rowCount).executeTakeFirstOrThrow(),
    },
    {
      name: 'ramal_database_waiting_queries',
      help: 'Queries on this server that wait for a connection',
      readSample: async () => ({ value: pool.waitingCount }),
    },
  ];
}

function createRegistry(context: ServerContext): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const { readSample, ...gauge } of listGauges(context)) {
    registry.registerMetric(
      new Gauge({
        ...gauge,
        registers: [],
        async collect() {
          // The process metrics stay available while the database is down.
          const sample = await readSample().catch(() => ({ value: NaN }));
          this.set(sample.value);
        },
      }),
    );
  }
  return registry;
}

/** Serves Prometheus metrics to callers that present METRICS_TOKEN. Without that setting there is no route. */
export function registerMetrics(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const { metricsToken, secretKey } = context.settings;
  if (!metricsToken) {
    return;
  }

  const registry = createRegistry(context);
  const requestDuration = new Histogram({
    name: 'ramal_http_request_duration_seconds',
    help: 'Request duration',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / SECOND_MS,
    );
    done();
  });

  // Comparing hashes keeps the comparison's timing independent of the token.
  const hashHeader = (header = '') =>
    createKeyedHash(secretKey, ['metrics', header]);
  const expectedHash = hashHeader(`Bearer ${metricsToken}`);
  // Never shed: an overloaded server is the one whose metrics matter.
  const routeOptions = {
    schema: { hide: true },
    config: { pressureHandler: () => undefined },
  };
  app.get('/metrics', routeOptions, async (request, reply) => {
    if (hashHeader(request.headers.authorization) !== expectedHash) {
      throw new ApiError('unauthorized', 'Bearer token is not METRICS_TOKEN');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
