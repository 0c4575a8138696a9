import { request } from 'undici';
import { describe, expect, it } from 'vitest';
import { fullContract } from '../../../dev/apiClient';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function sendRawRequest(path, options = {}, url = server.url) {
  const response = await request(url + path, {
    dispatcher: server.dispatcher,
    headers: { 'content-type': 'application/json' },
    ...options,
  });
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await response.body.json(),
  };
}

describe.each(['/health', '/wallet', '/no-such-route'])(
  'the response to %s',
  path => {
    it('carries HSTS', async () => {
      const { headers } = await sendRawRequest(path);

      expect(headers['strict-transport-security']).toContain(
        'max-age=31536000',
      );
    });

    it('is not cacheable', async () => {
      const { headers } = await sendRawRequest(path);

      expect(headers['cache-control']).toBe('no-store');
    });
  },
);

it.each([
  ['malformed JSON', '{"email":', 400, 'invalid_request'],
  ['no body', undefined, 400, 'invalid_request'],
  [
    'deeply nested JSON',
    '['.repeat(30_000) + ']'.repeat(30_000),
    400,
    'invalid_request',
  ],
  [
    'a body over 64 KiB',
    JSON.stringify({ email: 'a'.repeat(70_000) }),
    413,
    'payload_too_large',
  ],
])('refuses %s', async (_name, body, status, code) => {
  const response = await sendRawRequest('/auth/sign-in', {
    method: 'POST',
    body,
  });

  expect(response).toMatchObject({
    status,
    body: { code, message: expect.any(String) },
  });
});

it('names the invalid field', async () => {
  await expect(
    server.api.auth.signIn({
      body: { email: 'not-an-address', password: 'x' },
    }),
  ).rejects.toMatchObject({ details: { field: 'email' } });
});

it('responds with 429 with the retry time past the rate limit', async () => {
  const instance = await server.startInstance({ RATE_LIMIT_PER_MINUTE: '1' });
  await sendRawRequest('/wallet', {}, instance.url);

  const response = await sendRawRequest('/wallet', {}, instance.url);

  expect(response).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', retry_after_seconds: expect.any(Number) },
  });
  await instance.close();
});

it('documents every route of the contract', async () => {
  const { body } = await sendRawRequest('/openapi.json');

  const documentedNames = Object.values(body.paths)
    .flatMap(Object.values)
    .map(operation => operation.operationId);
  const expectedNames = Object.values(fullContract).flatMap(Object.keys);
  expect(documentedNames).toEqual(expect.arrayContaining(expectedNames));
});
