/** The output of `npm run build`, set up from an empty database as docs/operations.md describes. */
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { NetworkSettings } from '@ramal/core';
import { createCertificates } from '../../dev/certificates';
import { createDatabase, dropDatabase } from '../../dev/database';
import { createDevEnvironment } from '../../dev/environment';
import { startFakeSmtpServer } from '../../dev/mail';
import { startFakeProvider } from '../../dev/provider';
import { startServerProcess } from '../../dev/serverProcess';

const MAIN_FILE = fileURLToPath(
  new URL('../../server/dist/main.js', import.meta.url),
);
const CLI_FILE = fileURLToPath(
  new URL('../../server/dist/cli.js', import.meta.url),
);

export async function startBuiltServer(network: NetworkSettings) {
  const databaseName = `ramal_test_${randomUUID().slice(0, 8)}`;
  const certificates = await createCertificates();
  const provider = await startFakeProvider({ certificates });
  const smtp = await startFakeSmtpServer({ certificates });
  const environment = createDevEnvironment({
    databaseUrl: await createDatabase(databaseName),
    providerUrl: provider.url,
    smtpUrl: smtp.url,
    certificates,
  });

  /** Resolves with the command's standard output, and rejects on a non-zero exit code. */
  async function runCommand(...args: string[]) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [CLI_FILE, ...args],
      {
        env: environment,
      },
    );
    return stdout;
  }

  await runCommand(
    'set-up-network',
    `--currency=${network.currency}`,
    `--decimals=${network.currency_decimals}`,
    `--time-zone=${network.time_zone}`,
    `--calling-code=${network.calling_code}`,
  );
  const serverProcess = await startServerProcess({
    file: MAIN_FILE,
    environment,
  });

  return {
    url: serverProcess.url,
    certificates,
    provider,
    smtp,
    runCommand,
    async close() {
      await serverProcess.stop();
      await provider.close();
      await smtp.close();
      await dropDatabase(databaseName);
    },
  };
}
