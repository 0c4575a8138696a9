import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { checkLedgerIntegrity } from '../../server/src/ledger/integrity';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

const ERROR_LEVEL = 50;

/**
 * One test server for the enclosing Vitest file or suite; the returned object is filled
 * before the first test. After each test it resets the fakes and checks the ledger.
 */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });

  afterEach(async ({ task }) => {
    server.provider.reset();
    server.smtp.reset();
    const logLines = server.logLines.splice(0);
    if (task.result?.state === 'fail') {
      console.error(
        ...logLines.filter(line => JSON.parse(line).level >= ERROR_LEVEL),
      );
    }
    expect(await checkLedgerIntegrity(server.db)).toMatchObject({
      is_balanced: true,
    });
  });

  afterAll(() => server.close());

  return server;
}
