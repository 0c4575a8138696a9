/** The routes that are not part of the JSON contract, by method and path pattern. */
import { once } from 'node:events';
import {
  ApiError,
  hasErrorCode,
  parseApiError,
  SYNC_CLOSE_CODES,
} from '@ramal/core';
import { request } from 'undici';
import { openSyncSocket } from '../support/syncSocket';
import {
  NO_USER,
  OWN_RECORDS,
  PUBLIC,
  type AccessRow,
  type Caller,
  type Scenario,
} from './accessTable';

function prepareRequest(
  path: string,
  method: 'GET' | 'POST' = 'GET',
  form?: string,
) {
  return async ({ token }: Caller, { server }: Scenario) => {
    const response = await request(server.url + path, {
      dispatcher: server.dispatcher,
      method,
      headers: {
        authorization: token ? `Bearer ${token}` : undefined,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: form,
    });
    const text = await response.body.text();
    if (response.statusCode >= 400) {
      throw parseApiError(JSON.parse(text));
    }
    return text;
  };
}

/** The back office's files exist only after a build, so a missing one also counts as allowed. */
function prepareFileRequest(path: string): AccessRow['sendRequest'] {
  return (caller, scenario) =>
    prepareRequest(path)(caller, scenario).catch(error => {
      if (hasErrorCode(error, 'not_found')) {
        return '';
      }
      throw error;
    });
}

async function readSyncEvents({ token }: Caller, { server, admin }: Scenario) {
  const { socket, batches, closeCode, waitForBatch } =
    await openSyncSocket(server);
  socket.send(JSON.stringify({ token, cursor: { sequence: 0 } }));
  const result = await Promise.race([closeCode, once(socket, 'message')]);
  if (result === SYNC_CLOSE_CODES.unauthorized) {
    throw new ApiError('unauthorized', `Socket closed with code ${result}`);
  }
  // An admin has no business, and so no events to wait for.
  return token === admin.token
    ? batches
    : waitForBatch(batch => batch.events.length > 0);
}

const PUBLIC_PATHS = [
  '/',
  '/delete-account',
  '/delete-account/inter-400.woff2',
  '/delete-account/inter-600.woff2',
  '/delete-account/inter-700.woff2',
  '/health',
  '/office',
  '/openapi.json',
  '/ready',
];

export const ROWS_OUTSIDE_CONTRACT: Record<string, AccessRow> = {
  ...Object.fromEntries(
    PUBLIC_PATHS.map(path => [
      `GET ${path}`,
      { expected: PUBLIC, sendRequest: prepareRequest(path) },
    ]),
  ),
  'GET /metrics': {
    expected: NO_USER,
    sendRequest: prepareRequest('/metrics'),
  },
  'GET /sync/socket': {
    expected: { ...OWN_RECORDS, parent: 'sees_owner' },
    sendRequest: readSyncEvents,
  },
  'POST /delete-account': {
    expected: PUBLIC,
    sendRequest: prepareRequest(
      '/delete-account',
      'POST',
      'email=unknown%40example.com',
    ),
  },
  'GET /office/*': {
    expected: PUBLIC,
    sendRequest: prepareFileRequest('/office/'),
  },
  'GET /office/assets/*': {
    expected: PUBLIC,
    sendRequest: prepareFileRequest('/office/assets/index.js'),
  },
};
