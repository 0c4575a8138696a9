import { randomUUID } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@ramal/core';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type onResponseHookHandler,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { registerDeletionPage } from '../accounts/deletionPage/routes';
import { MINUTE_MS, SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import { registerConnectionDraining } from '../operations/connectionDraining';
import { registerHealthRoutes } from '../operations/health';
import { registerLoadShedding } from '../operations/loadShedding';
import { registerMetrics } from '../operations/metrics';
import { BACK_OFFICE_BUILD_DIRECTORY } from '../paths';
import type { SyncHub } from '../sync/syncHub';
import { registerSyncSocket } from '../sync/syncSocket';
import { registerApiRoutes } from './apiRoutes';
import { registerBackOffice } from './backOffice';
import { registerBodyParsers } from './bodyParsers';
import { sendError } from './errorHandler';
import { registerOpenApi } from './openApi';
import { getTransportOptions, registerTransportGuard } from './transport';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
/** Pages replace it with their own policy. */
const API_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
};

/** Logs the route pattern instead of the URL, whose query may hold a customer's number. */
const logResponse: onResponseHookHandler = (request, reply, done) => {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
    userId: request.user?.id,
  });
  done();
};

export async function buildApp(
  context: ServerContext,
  syncHub: SyncHub,
): Promise<FastifyInstance> {
  const { settings, clock } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: FastifyInstance = Fastify({
    ...getTransportOptions(settings),
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  app.decorateRequest('user', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(request => {
    throw new ApiError('not_found', `No ${request.method} route at this path`);
  });
  registerBodyParsers(app);

  registerTransportGuard(app, settings);
  // Built once. @fastify/helmet builds this middleware again for each request.
  const setSecurityHeaders = helmet({ contentSecurityPolicy: API_POLICY });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(rateLimit, {
    max: settings.rateLimits.requestsPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('rate_limited', `Over ${max} requests per minute`, {
        retry_after_seconds: Math.ceil(ttl / SECOND_MS),
      }),
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    // Without no-store, a phone's HTTP cache keeps responses on disk after sign-out.
    reply.header('cache-control', 'no-store');
    // Clients correct their own clocks from this header.
    reply.header('date', clock.now().toUTCString());
    done();
  });
  app.addHook('onResponse', logResponse);
  await registerLoadShedding(app, settings);
  registerConnectionDraining(app);

  await registerSyncSocket(app, context, syncHub);
  await registerOpenApi(app);
  registerHealthRoutes(app, context);
  registerMetrics(app, context);
  registerApiRoutes(app, context);
  registerDeletionPage(app, context);
  await registerBackOffice(app, BACK_OFFICE_BUILD_DIRECTORY);
  return app;
}
