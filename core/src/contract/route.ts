import type { z } from 'zod';

export const ROLES = ['admin', 'distributor', 'seller'] as const;
export type Role = (typeof ROLES)[number];

/** Roles whose users belong to a business and therefore have a wallet. */
export const BUSINESS_ROLES = ['distributor', 'seller'] as const;

/** Roles whose users manage other businesses. */
export const MANAGER_ROLES = ['admin', 'distributor'] as const;

/** The media type of a downloaded spreadsheet. */
export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Path with `:name` placeholders for the keys of `params`. */
  path: string;
  summary: string;
  access: 'public' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  /** A JSON schema, or 'file' for a raw `application/octet-stream` upload. */
  body?: z.ZodType | 'file';
  /** A JSON schema, or 'file' for a download. */
  response: z.ZodType | 'file';
}

export type RouteGroup = Record<string, RouteDefinition>;

export type RequestPart = 'params' | 'query' | 'body';

/** Declares the routes of one resource, preserving their literal types. */
export function defineRoutes<const Routes extends RouteGroup>(
  routes: Routes,
): Routes {
  return routes;
}
