import { createSecureContext } from 'node:tls';
import { Pool } from 'undici';
import type { z } from 'zod';
import type { ProviderSettings } from '../settings';
import { sendRequestOnce, type RequestFailure } from './sendRequestOnce';

// A slow order occupies one connection. Requests beyond the limit are queued.
const MAX_CONNECTIONS = 4096;
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
// In a burst of 2,000 orders, the last TLS handshake can wait over 10 seconds for CPU.
const CONNECT_TIMEOUT_MS = 20_000;
// A GET is safe to repeat, so it is abandoned sooner than an order.
const MAX_GET_TIMEOUT_MS = 15_000;

const textDecoder = new TextDecoder();

export type JsonResult<Body> =
  { status: 'responded'; body: Body } | RequestFailure;

/** A failure's `cause` never quotes the body, which can hold PIN codes. */
function parseBody<Body>(
  bytes: Buffer,
  schema: z.ZodType<Body>,
): JsonResult<Body> {
  let json: unknown;
  try {
    json = JSON.parse(textDecoder.decode(bytes));
  } catch {
    return { status: 'unknown', cause: 'response body is not JSON' };
  }
  const parsed = schema.safeParse(json);
  if (!parsed.success) {
    const field = parsed.error.issues[0]?.path.join('.') || 'body';
    return { status: 'unknown', cause: `response has an invalid ${field}` };
  }
  return { status: 'responded', body: parsed.data };
}

/** Authenticated JSON requests to the provider over a keep-alive TLS pool. */
export function createProviderClient(settings: ProviderSettings) {
  const url = new URL(settings.url);
  if (url.protocol !== 'https:') {
    throw new Error(`The provider url must use https:, not ${url.protocol}`);
  }
  const basePath = url.pathname.replace(/\/$/, '');
  const getHeaders = {
    accept: 'application/json',
    authorization: `Bearer ${settings.apiKey}`,
  };
  const postHeaders = { ...getHeaders, 'content-type': 'application/json' };
  const getTimeoutMs = Math.min(settings.timeoutMs, MAX_GET_TIMEOUT_MS);
  const pool = new Pool(url.origin, {
    connections: MAX_CONNECTIONS,
    maxResponseSize: MAX_RESPONSE_BYTES,
    connect: {
      timeout: CONNECT_TIMEOUT_MS,
      rejectUnauthorized: true,
      // Shared, because building a context for each connection slows a burst of orders.
      secureContext: createSecureContext({
        ca: settings.ca,
        minVersion: 'TLSv1.2',
      }),
    },
  });

  return {
    /** POSTs `payload` if given, otherwise GETs. Only HTTP 200 counts as `responded`. */
    async requestJson<Body>(
      path: string,
      responseSchema: z.ZodType<Body>,
      payload?: object,
    ): Promise<JsonResult<Body>> {
      const result = await sendRequestOnce(
        pool,
        {
          path: basePath + path,
          method: payload ? 'POST' : 'GET',
          headers: payload ? postHeaders : getHeaders,
          body: payload ? JSON.stringify(payload) : null,
        },
        payload ? settings.timeoutMs : getTimeoutMs,
      );
      if (result.status !== 'responded') {
        return result;
      }
      if (result.statusCode !== 200) {
        return { status: 'unknown', cause: `HTTP ${result.statusCode}` };
      }
      return parseBody(result.body, responseSchema);
    },

    async close(): Promise<void> {
      if (!pool.destroyed) {
        await pool.close();
      }
    },
  };
}
