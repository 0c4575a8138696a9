import { request } from 'undici';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../test/support/setUpTestServer';
import { createDevEnvironment } from '../environment';
import { bundleServer, startServerProcess } from '.';

const server = setUpTestServer();
let bundle;

beforeAll(async () => {
  bundle = await bundleServer('server/src/main.ts');
});

afterAll(() => bundle.remove());

async function startProcess() {
  const serverProcess = await startServerProcess({
    file: bundle.file,
    environment: createDevEnvironment({
      databaseUrl: server.databaseUrl,
      providerUrl: server.provider.url,
      smtpUrl: server.smtp.url,
      certificates: server.certificates,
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

test('serves the API at the returned address', async () => {
  const { url } = await startProcess();

  expect(await getHealth(url)).toEqual({ status: 'ok' });
});

test("serves the deletion page's font from its package", async () => {
  const { url } = await startProcess();

  const { body } = await request(`${url}/delete-account/inter-400.woff2`, {
    dispatcher: server.dispatcher,
  });

  expect((await body.text()).slice(0, 4)).toBe('wOF2');
});

test('exits with code 0 on SIGTERM despite an idle connection', async () => {
  const serverProcess = await startProcess();
  await getHealth(serverProcess.url);

  expect(await serverProcess.stop()).toEqual({ code: 0, signal: null });
});
