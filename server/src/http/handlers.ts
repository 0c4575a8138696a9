import type { Readable } from 'node:stream';
import type { RequestPart, RouteDefinition, RouteGroup } from '@ramal/core';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { EncodedJson } from './encodedJson';

export interface FileDownload {
  fileName: string;
  contentType: string;
  content: Readable | Buffer;
}

type RouteUser<Route extends RouteDefinition> =
  Route['access'] extends readonly (infer AllowedRole)[]
    ? SessionUser & { role: AllowedRole }
    : null;

/** The validated parts that the route declares. An uploaded file is a Buffer. */
type HandlerInput<Route extends RouteDefinition> = {
  context: ServerContext;
  user: RouteUser<Route>;
  request: FastifyRequest;
} & {
  [Part in RequestPart & keyof Route]: Route[Part] extends z.ZodType
    ? z.output<Route[Part]>
    : Buffer;
};

type HandlerOutput<Route extends RouteDefinition> =
  Route['response'] extends z.ZodType
    ? z.output<Route['response']> | EncodedJson
    : FileDownload;

/** One handler for each route of a resource in the contract. */
export type Handlers<Routes extends RouteGroup> = {
  [Name in keyof Routes]: (
    input: HandlerInput<Routes[Name]>,
  ) => Promise<HandlerOutput<Routes[Name]>>;
};
