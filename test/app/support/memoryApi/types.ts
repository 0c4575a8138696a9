import type { appContract, RouteDefinition } from '@ramal/core';
import type { z } from 'zod';
import type { MemoryState, MemoryUser } from './state';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : never;

type Handler<Route extends RouteDefinition> = (request: {
  state: MemoryState;
  user: Route['access'] extends 'public' ? undefined : MemoryUser;
  params: Parsed<Route['params']>;
  query: Parsed<Route['query']>;
  body: Parsed<Route['body']>;
}) => Parsed<Route['response']> | Promise<Parsed<Route['response']>>;

type Contract = typeof appContract;

/** Handlers for some routes of one resource, typed by the contract. */
export type MemoryHandlers<Resource extends keyof Contract> = {
  [
    Name in keyof Contract[Resource]
  ]?: Contract[Resource][Name] extends RouteDefinition
    ? Handler<Contract[Resource][Name]>
    : never;
};
