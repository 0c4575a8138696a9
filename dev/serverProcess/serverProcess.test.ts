import { request } from 'undici';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { buildSaleRequest } from '../../test/support/fixtures';
import { setUpTestServer } from '../../test/support/setUpTestServer';
import { createApiClient } from '../apiClient';
import { createDevEnvironment } from '../environment';
import { bundleServer, startServerProcess } from '.';

const server = setUpTestServer();
let bundle;

beforeAll(async () => {
  bundle = await bundleServer('server/src/main.ts');
});

afterAll(() => bundle.remove());

async function startProcess(overrides = {}) {
  const serverProcess = await startServerProcess({
    file: bundle.file,
    environment: createDevEnvironment({
      databaseUrl: server.databaseUrl,
      providerUrl: server.provider.url,
      smtpUrl: server.smtp.url,
      certificates: server.certificates,
      overrides,
    }),
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

async function getHealth(url: string) {
  const { body } = await request(`${url}/health`, {
    dispatcher: server.dispatcher,
  });
  return body.json();
}

test("serves the deletion page's font from its package", async () => {
  const { url } = await startProcess();

  const { body } = await request(`${url}/delete-account/inter-400.woff2`, {
    dispatcher: server.dispatcher,
  });

  expect((await body.text()).slice(0, 4)).toBe('wOF2');
});

describe('SIGTERM during a sale', () => {
  /** Resolves once the provider holds the order. */
  async function startStalledSale({ url }) {
    const { token } = await server.createShop({ balance_minor: 50_000 });
    const api = createApiClient({ url, dispatcher: server.dispatcher }, token);
    server.provider.setMode('stall');
    const response = api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );
    await server.provider.waitForOrder();
    return { response };
  }

  /** Lets the provider deliver only after the process has stopped accepting requests. */
  async function stopBeforeDelivery(serverProcess) {
    const exit = serverProcess.stop();
    await expect
      .poll(() => getHealth(serverProcess.url).catch(error => error.code), {
        timeout: 10_000,
      })
      .toBe('ECONNREFUSED');
    server.provider.setMode('succeed');
    return exit;
  }

  test('responds to the waiting seller before exiting', async () => {
    const serverProcess = await startProcess();
    const { response } = await startStalledSale(serverProcess);

    expect(await stopBeforeDelivery(serverProcess)).toEqual({
      code: 0,
      signal: null,
    });

    expect(await response).toMatchObject({ status: 'succeeded' });
  });

  test('settles a sale that was reported as pending before exiting', async () => {
    const serverProcess = await startProcess({ SALE_RESPONSE_TIMEOUT_MS: '1' });
    const { response } = await startStalledSale(serverProcess);
    const { id } = await response;

    await stopBeforeDelivery(serverProcess);

    const statusQuery = server.db
      .selectFrom('sales')
      .select('status')
      .where('id', '=', id);
    expect(await statusQuery.execute()).toEqual([{ status: 'succeeded' }]);
  });
});
