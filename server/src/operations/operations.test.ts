import { request } from 'undici';
import { describe, expect, it, vi } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const METRICS_TOKEN = 'metrics-token-for-tests';
const server = setUpTestServer({ overrides: { METRICS_TOKEN } });

async function sendGet(path, { token, url = server.url } = {}) {
  const { statusCode, headers, body } = await request(url + path, {
    dispatcher: server.dispatcher,
    headers: { authorization: token && `Bearer ${token}` },
  });
  return { status: statusCode, headers, text: await body.text() };
}

describe('metrics', () => {
  it('report unsettled sales and request durations', async () => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    server.provider.setMode('pending');
    await shop.api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );

    const { text } = await sendGet('/metrics', { token: METRICS_TOKEN });

    expect(text).toContain('ramal_unsettled_sales 1');
    expect(text).toContain(
      '_count{method="POST",route="/sales",status="200"} 1',
    );
  });

  it("are refused to an admin's session", async () => {
    const { token } = await server.createAdmin();

    expect(await sendGet('/metrics', { token })).toMatchObject({ status: 401 });
  });

  it('are not served without METRICS_TOKEN', async () => {
    const { url } = await server.startInstance({ METRICS_TOKEN: '' });

    expect(await sendGet('/metrics', { url })).toMatchObject({ status: 404 });
  });
});

describe('readiness', () => {
  it('passes while the database responds', async () => {
    expect(await sendGet('/ready')).toMatchObject({ status: 200 });
  });

  it('fails when a query fails', async () => {
    const { url, context } = await server.startInstance();
    const query = vi
      .spyOn(context.pool, 'query')
      .mockRejectedValue(new Error('ECONNREFUSED'));

    expect(await sendGet('/ready', { url })).toMatchObject({ status: 503 });
    query.mockRestore();
  });
});

it('logs each request under the id that its response carries', async () => {
  const { headers } = await sendGet('/wallet');

  await expect
    .poll(() => server.logLines.map(line => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({
        reqId: headers['x-request-id'],
        route: '/wallet',
      }),
    );
});

it('sheds requests other than /health and /metrics while the event loop lags', async () => {
  const { url } = await server.startInstance({ MAX_EVENT_LOOP_DELAY_MS: '1' });
  const sharedCell = new Int32Array(new SharedArrayBuffer(4));
  const blocker = setInterval(() => Atomics.wait(sharedCell, 0, 0, 30), 1);

  try {
    await expect
      .poll(() => sendGet('/wallet', { url }), { timeout: 10_000 })
      .toMatchObject({
        status: 503,
        text: expect.stringContaining('overloaded'),
      });
    expect(await sendGet('/health', { url })).toMatchObject({ status: 200 });
    expect(
      await sendGet('/metrics', { url, token: METRICS_TOKEN }),
    ).toMatchObject({ status: 200 });
  } finally {
    clearInterval(blocker);
  }
});
