/** `npm run dev`: the real server on the sample network, with the fakes and the browser previews. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Agent, request, RetryAgent } from 'undici';
import { describeError } from '../server/src/describeError';
import { loadSettings } from '../server/src/settings';
import { ensureDevCertificates } from './certificates';
import { startDevConsole } from './console';
import { getDevDatabaseUrl } from './database';
import { ensureDatabase } from './ensureDatabase';
import { createDevEnvironment } from './environment';
import logins from './logins.json' with { type: 'json' };
import { listenOnLoopback } from './loopback';
import { startFakeSmtpServer } from './mail';
import { COLOMBIAN_NETWORK, initializeDatabase } from './networks';
import { loadPastDeliveries } from './pastDeliveries';
import { startFakeProvider } from './provider';
import { SAMPLE_PRODUCTS } from './seed/sampleCatalog';
import { seedDatabase } from './seed/seedDatabase';
import { startAppPreview } from './vite/appPreview';
import { startBackOfficePreview } from './vite/backOfficePreview';

const PORTS = { api: 8443, app: 5173, backOffice: 5174, devConsole: 5175 };
const API_URL = `https://localhost:${PORTS.api}`;
/** Ctrl-C also reaches the API. The delay lets it stop before a second signal forces it to. */
const EXIT_DELAY_MS = 500;
const TSX_CLI = fileURLToPath(import.meta.resolve('tsx/cli'));
const SERVER_ENTRY = resolve(import.meta.dirname, '../server/src/main.ts');

async function assertPortIsFree(port: number): Promise<void> {
  const probe = createServer();
  await listenOnLoopback(probe, port).catch(() => {
    throw new Error(`Port ${port} is in use. Is npm run dev already running?`);
  });
  await once(probe.close(), 'close');
}

/** Runs the server in a child process that restarts when its source changes. */
async function startApi(
  environment: Record<string, string>,
  ca: string,
): Promise<void> {
  const watcher = spawn(
    process.execPath,
    [TSX_CLI, 'watch', '--clear-screen=false', SERVER_ENTRY],
    {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => watcher.kill());

  const dispatcher = new RetryAgent(new Agent({ connect: { ca } }), {
    maxRetries: 240,
    minTimeout: 250,
    timeoutFactor: 1,
  });
  const response = await request(`${API_URL}/health`, { dispatcher });
  await response.body.dump();
}

async function startDevelopment(): Promise<void> {
  await Promise.all(Object.values(PORTS).map(assertPortIsFree));
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabase(databaseUrl);

  const certificates = await ensureDevCertificates(
    resolve(import.meta.dirname, '.local'),
  );
  const { ca } = certificates;
  const productCodes = SAMPLE_PRODUCTS.map(product => product.provider_code);
  const provider = await startFakeProvider({ certificates, productCodes });
  const smtp = await startFakeSmtpServer({ certificates });
  const environment = createDevEnvironment({
    databaseUrl,
    certificates,
    providerUrl: provider.url,
    smtpUrl: smtp.url,
    port: PORTS.api,
  });

  const { isNew } = await initializeDatabase(databaseUrl, COLOMBIAN_NETWORK);
  if (isNew) {
    console.log('Creating the sample network with 30 days of history...');
    await seedDatabase(loadSettings(environment), ca);
  }
  for (const delivery of await loadPastDeliveries(databaseUrl)) {
    provider.restoreDelivery(delivery);
  }

  await startApi(environment, ca);
  const [app, backOffice, devConsole] = await Promise.all([
    startAppPreview({ apiUrl: API_URL, ca, port: PORTS.app }),
    startBackOfficePreview({ apiUrl: API_URL, ca, port: PORTS.backOffice }),
    startDevConsole({
      provider,
      mailbox: smtp.mailbox,
      port: PORTS.devConsole,
    }),
  ]);

  console.log(`
Ramal is running. Press Ctrl-C to stop.

  Phone app    ${app.url}
  Back office  ${backOffice.url}
  Dev console  ${devConsole.url}  (provider switch and mailbox)
  API          ${API_URL}

Test logins:`);
  for (const { role, email, password, pin } of logins) {
    console.log(
      `  ${role.padEnd(12)} ${email.padEnd(22)} ${password.padEnd(20)} PIN ${pin}`,
    );
  }
}

// Exiting closes the servers in this process and runs the listener that stops the API.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => setTimeout(() => process.exit(), EXIT_DELAY_MS));
}

try {
  await startDevelopment();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
