import type { z } from 'zod';
import type { RequestPart, RouteDefinition, RouteGroup } from './route';

export interface HttpRequest {
  method: RouteDefinition['method'];
  path: string;
  query: unknown;
  body: unknown;
  isPublic: boolean;
  isUpload: boolean;
  isDownload: boolean;
}

/** Sends a request and resolves with the response body, or rejects with an ApiError. */
export type SendRequest = (request: HttpRequest) => Promise<unknown>;

/** `File` is the client's binary type, such as Blob or Buffer. */
type RouteInput<Route extends RouteDefinition, File> = {
  [Part in RequestPart & keyof Route]: Route[Part] extends z.ZodType
    ? z.input<Route[Part]>
    : File;
};

type RouteOutput<
  Route extends RouteDefinition,
  File,
> = Route['response'] extends z.ZodType ? z.output<Route['response']> : File;

type Service<Routes extends RouteGroup, File> = {
  [Name in keyof Routes]: (
    ...input: RequestPart & keyof Routes[Name] extends never
      ? []
      : [RouteInput<Routes[Name], File>]
  ) => Promise<RouteOutput<Routes[Name], File>>;
};

export type Services<Contract extends Record<string, RouteGroup>, File> = {
  [Resource in keyof Contract]: Service<Contract[Resource], File>;
};

interface UntypedInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildRequest(
  route: RouteDefinition,
  { params = {}, query, body }: UntypedInput = {},
): HttpRequest {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(String(params[name])),
    ),
    query,
    body,
    isPublic: route.access === 'public',
    isUpload: route.body === 'file',
    isDownload: route.response === 'file',
  };
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value)]),
  );
}

/** Builds one typed service per resource: `services.sales.createSale({ body })`. */
export function createServices<
  Contract extends Record<string, RouteGroup>,
  File,
>(contract: Contract, sendRequest: SendRequest): Services<Contract, File> {
  const services: unknown = mapValues(contract, routes =>
    mapValues(
      routes,
      route => (input?: UntypedInput) =>
        sendRequest(buildRequest(route, input)),
    ),
  );
  return services as Services<Contract, File>;
}
