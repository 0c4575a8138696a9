import {
  ApiError,
  syncRoutes,
  errorBodySchema,
  type RouteDefinition,
  type RouteGroup,
} from '@ramal/core';
import { MAX_UPLOAD_BYTES } from '@ramal/core/admin';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { authenticateToken, type SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { EncodedJson, sendEncodedJson } from './encodedJson';
import type { FileDownload, Handlers } from './handlers';

declare module 'fastify' {
  interface FastifyRequest {
    user: SessionUser | null;
  }
}

function buildSchema(name: string, route: RouteDefinition): FastifySchema {
  const { params, query, body, response } = route;
  return {
    operationId: name,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && body !== 'file' && { body }),
    response: {
      ...(response !== 'file' && { 200: response }),
      '4xx': errorBodySchema,
    },
  };
}

async function authorizeRequest(
  context: ServerContext,
  { access, method, path }: RouteDefinition,
  request: FastifyRequest,
): Promise<SessionUser | null> {
  if (access === 'public') {
    return null;
  }
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Authorization has no Bearer token');
  }
  const user = await authenticateToken(context, token, {
    isSync: path === syncRoutes.getChanges.path,
  });
  if (!access.includes(user.role)) {
    throw new ApiError(
      'forbidden',
      `Role ${user.role} may not call ${method} ${path}`,
    );
  }
  return user;
}

/** Serves one resource of the contract, with its authorization, validation and documentation. */
export function registerRoutes<Routes extends RouteGroup>(
  app: FastifyInstance,
  context: ServerContext,
  routes: Routes,
  handlers: Handlers<Routes>,
): void {
  const { authRequestsPerMinute } = context.settings.rateLimits;

  for (const [name, route] of Object.entries(routes)) {
    const handle = handlers[name] as (input: unknown) => Promise<unknown>;
    app.route({
      method: route.method,
      url: route.path,
      schema: buildSchema(name, route),
      ...(route.body === 'file' && { bodyLimit: MAX_UPLOAD_BYTES }),
      ...(route.access === 'public' && {
        config: { rateLimit: { max: authRequestsPerMinute } },
      }),
      // Runs after the rate limit and before the body is read.
      async preParsing(request) {
        request.user = await authorizeRequest(context, route, request);
      },
      async preValidation(request) {
        request.body ??= route.body === 'file' ? Buffer.alloc(0) : {};
        if (route.body === 'file' && !Buffer.isBuffer(request.body)) {
          throw new ApiError(
            'invalid_request',
            'Content-Type must be application/octet-stream',
          );
        }
      },
      async handler(request, reply) {
        const { user, params, query, body } = request;
        // Tracked because a handler keeps running after its client disconnects.
        const result = await context.backgroundTasks.track(
          handle({ context, user, request, params, query, body }),
        );
        if (result instanceof EncodedJson) {
          return sendEncodedJson(reply, result);
        }
        if (route.response !== 'file') {
          return result;
        }
        const { fileName, contentType, content } = result as FileDownload;
        return reply
          .type(contentType)
          .header('content-disposition', `attachment; filename="${fileName}"`)
          .send(content);
      },
    });
  }
}
