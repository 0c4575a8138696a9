/** In-memory routes for screen tests. The contract parses every request and response, as on the server. */

import {
  ApiError,
  appContract,
  type Business,
  type Product,
  type RouteDefinition,
} from '@ramal/core';
import type { InternalAxiosRequestConfig } from 'axios';
import { accountHandlers } from './accountHandlers';
import { networkHandlers } from './networkHandlers';
import { saleHandlers } from './saleHandlers';
import {
  addOwner,
  addProduct,
  createMemoryState,
  type MemoryState,
} from './state';
import { syncHandlers } from './syncHandlers';

export type { MemoryUser } from './state';

type UntypedHandlers = Record<
  string,
  ((request: unknown) => unknown) | undefined
>;

const HANDLERS = {
  ...accountHandlers,
  ...networkHandlers,
  ...saleHandlers,
  ...syncHandlers,
} as UntypedHandlers;

const ROUTES = Object.values(appContract).flatMap(group =>
  Object.entries<RouteDefinition>(group),
);

function matchRoute({ method = '', url = '' }: InternalAxiosRequestConfig) {
  for (const [name, route] of ROUTES) {
    const match = url.match(
      `^${route.path.replace(':id', '([0-9a-f-]{36})')}$`,
    );
    const handler = HANDLERS[name];
    if (match && handler && route.method === method.toUpperCase()) {
      return { route, handler, params: { id: match[1] } };
    }
  }
  throw new ApiError('not_found', `No in-memory route for ${method} ${url}`);
}

function authorizeRequest(
  state: MemoryState,
  { access }: RouteDefinition,
  authorization: unknown,
) {
  if (access === 'public') {
    return undefined;
  }
  const user = state.users.find(
    ({ token }) => authorization === `Bearer ${token}`,
  );
  if (!user) {
    throw new ApiError('unauthorized', 'The token is unknown');
  }
  if (!access.includes(user.account.role)) {
    throw new ApiError(
      'forbidden',
      `The route is closed to role ${user.account.role}`,
    );
  }
  return user;
}

function parsePart(schema: RouteDefinition['body'], value: unknown): unknown {
  return schema === 'file' ? value : schema?.parse(value);
}

async function handleRequest(
  state: MemoryState,
  config: InternalAxiosRequestConfig,
) {
  if (config.url === '/health') {
    return { data: { status: 'ok' } };
  }
  try {
    const { route, handler, params } = matchRoute(config);
    const response = await handler({
      state,
      user: authorizeRequest(state, route, config.headers.Authorization),
      params,
      query: parsePart(
        route.query,
        JSON.parse(JSON.stringify(config.params ?? {})),
      ),
      body: parsePart(route.body, JSON.parse(config.data ?? '{}')),
    });
    return { data: parsePart(route.response, response) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: error.status, data: error.toBody() };
    }
    throw error;
  }
}

export function createMemoryApi() {
  const state = createMemoryState();
  return {
    state,
    provider: state.provider,
    /** For `createFakeAdapter`. */
    handleRequest: (config: InternalAxiosRequestConfig) =>
      handleRequest(state, config),
    createOwner: (fields: Partial<Business> = {}) => addOwner(state, fields),
    createProduct: (fields: Partial<Product> = {}) => addProduct(state, fields),
  };
}

export type MemoryApi = ReturnType<typeof createMemoryApi>;
