import { randomUUID } from 'node:crypto';
import type { NetworkSettings } from '@ramal/core';
import { Agent } from 'undici';
import { createAdjustableClock } from '../../dev/adjustableClock';
import { createApiClient } from '../../dev/apiClient';
import { createCertificates } from '../../dev/certificates';
import { createDatabase, dropDatabase } from '../../dev/database';
import { createDevEnvironment } from '../../dev/environment';
import { startFakeSmtpServer } from '../../dev/mail';
import { COLOMBIAN_NETWORK, initializeDatabase } from '../../dev/networks';
import { startFakeProvider } from '../../dev/provider';
import { createDependencies } from '../../server/src/dependencies';
import { JOBS } from '../../server/src/jobs/jobs';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/server';
import { loadSettings } from '../../server/src/settings';
import { createFixtures } from './fixtures';

/** Noon in Bogotá, so that no test crosses a network day by accident. */
const START_TIME = '2027-03-10T17:00:00.000Z';

export interface TestServerOptions {
  network?: NetworkSettings;
  /** Settings, as environment variables. */
  overrides?: Record<string, string>;
  /** Runs the clock and the periodic jobs. Otherwise a test moves the one and calls the others. */
  isRealTime?: boolean;
}

/** The real server over TLS, with a database, a fake provider and a fake SMTP server of its own. */
export async function startTestServer({
  network = COLOMBIAN_NETWORK,
  overrides,
  isRealTime = false,
}: TestServerOptions = {}) {
  const databaseName = `ramal_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(databaseName);
  await initializeDatabase(databaseUrl, network);

  const clock = createAdjustableClock(START_TIME, { isRunning: isRealTime });
  const certificates = await createCertificates();
  const provider = await startFakeProvider({ certificates, now: clock.now });
  const smtp = await startFakeSmtpServer({ certificates });
  const dispatcher = new Agent({ connect: { ca: certificates.ca } });
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const closeCallbacks: (() => Promise<void>)[] = [];

  /** Starts one more server on the same database, clock and fakes. */
  async function startInstance(instanceOverrides?: Record<string, string>) {
    const settings = loadSettings(
      createDevEnvironment({
        databaseUrl,
        providerUrl: provider.url,
        smtpUrl: smtp.url,
        certificates,
        overrides: {
          DATABASE_POOL_SIZE: '6',
          ...overrides,
          ...instanceOverrides,
        },
      }),
    );
    const server = await startServer(
      { ...createDependencies(settings), clock, logger },
      isRealTime ? JOBS : [],
    );
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= server.close());
    closeCallbacks.push(close);
    const url = `https://localhost:${server.port}`;
    return {
      url,
      context: server.context,
      syncHub: server.syncHub,
      createClient: (token?: string) =>
        createApiClient({ url, dispatcher }, token),
      close,
    };
  }

  const instance = await startInstance();

  return {
    ...instance,
    ...createFixtures(instance.context, instance.createClient),
    /** A client that is not signed in. */
    api: instance.createClient(),
    db: instance.context.db,
    databaseUrl,
    certificates,
    dispatcher,
    clock,
    provider,
    smtp,
    logLines,
    startInstance,
    async close() {
      await dispatcher.destroy();
      await provider.close();
      await Promise.all(closeCallbacks.map(close => close()));
      await smtp.close();
      await dropDatabase(databaseName);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
