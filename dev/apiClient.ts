/** A typed Node client of the whole API, for tests, the simulation and benchmarks. */
import {
  appContract,
  createServices,
  parseApiError,
  type HttpRequest,
  type Services,
} from '@ramal/core';
import { adminContract } from '@ramal/core/admin';
import { request, type Dispatcher } from 'undici';

export const fullContract = { ...appContract, ...adminContract };

export type ApiClient = Services<typeof fullContract, Buffer>;

export interface ApiConnection {
  url: string;
  /** An agent that trusts the server's certificate authority. */
  dispatcher: Dispatcher;
}

async function sendRequest(
  { url, dispatcher }: ApiConnection,
  token: string | undefined,
  { method, path, query, body, isUpload, isDownload }: HttpRequest,
): Promise<unknown> {
  const queryEntries = Object.entries(query ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  const response = await request(url + path, {
    dispatcher,
    method,
    query: Object.fromEntries(queryEntries),
    headers: {
      authorization: token && `Bearer ${token}`,
      'content-type': `application/${isUpload ? 'octet-stream' : 'json'}`,
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  if (response.statusCode >= 400) {
    const text = await response.body.text();
    throw (
      parseApiError(JSON.parse(text)) ??
      new Error(
        `${method} ${path} returned HTTP ${response.statusCode}: ${text}`,
      )
    );
  }
  return isDownload
    ? Buffer.from(await response.body.arrayBuffer())
    : response.body.json();
}

/** Each call resolves with the response body or rejects with an ApiError. */
export function createApiClient(
  connection: ApiConnection,
  token?: string,
): ApiClient {
  return createServices(fullContract, httpRequest =>
    sendRequest(connection, token, httpRequest),
  );
}
