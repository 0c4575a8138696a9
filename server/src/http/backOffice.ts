/** Serves the build of the back office under a strict content security policy. */
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import fastifyStatic from '@fastify/static';
import { ApiError } from '@ramal/core';
import type { FastifyInstance } from 'fastify';

// These two match `base` and `cspNonce` in back-office/vite.config.ts.
const BASE_PATH = '/office/';
const NONCE_PLACEHOLDER = '__CSP_NONCE__';

/** Mantine writes its theme into style elements, which the nonce admits. It admits no script. */
function createPolicy(styleNonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${styleNonce}'`,
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

async function readIndexPage(buildDirectory: URL): Promise<string> {
  try {
    return await readFile(new URL('index.html', buildDirectory), 'utf8');
  } catch {
    throw new ApiError(
      'not_found',
      'The back office is not built. Run "npm run build".',
    );
  }
}

export async function registerBackOffice(
  app: FastifyInstance,
  buildDirectory: URL,
): Promise<void> {
  const routeOptions = { schema: { hide: true } };

  await app.register(fastifyStatic, {
    root: new URL('assets/', buildDirectory),
    prefix: `${BASE_PATH}assets/`,
    // Each file's name holds a hash of its content.
    immutable: true,
    maxAge: '1y',
    suppressWarning: true,
  });

  for (const path of ['/', '/office']) {
    app.get(path, routeOptions, (_request, reply) => reply.redirect(BASE_PATH));
  }

  // The browser's router resolves every other path under the base.
  app.get(`${BASE_PATH}*`, routeOptions, async (_request, reply) => {
    const page = await readIndexPage(buildDirectory);
    const styleNonce = randomBytes(16).toString('hex');
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', createPolicy(styleNonce))
      .send(page.replaceAll(NONCE_PLACEHOLDER, styleNonce));
  });
}
