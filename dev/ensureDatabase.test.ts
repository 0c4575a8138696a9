import { randomUUID } from 'node:crypto';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase, getDatabaseUrl, runQuery } from './database';
import { ensureDatabase } from './ensureDatabase';
import { listenOnLoopback } from './loopback';

it('creates a missing database', async () => {
  const databaseName = `ramal_test_${randomUUID().slice(0, 8)}`;
  onTestFinished(() => dropDatabase(databaseName));

  await ensureDatabase(getDatabaseUrl(databaseName));

  const { rows } = await runQuery(
    getDatabaseUrl(databaseName),
    'SELECT current_database()',
  );
  expect(rows).toEqual([{ current_database: databaseName }]);
});

it('names the address that it tried, without the password', async () => {
  const closingServer = createServer(socket => socket.destroy());
  const port = await listenOnLoopback(closingServer);
  onTestFinished(() => closingServer.close());

  await expect(
    ensureDatabase(`postgres://ana:secret@127.0.0.1:${port}/ramal`),
  ).rejects.toThrow(
    `Cannot use PostgreSQL at postgres://ana:***@127.0.0.1:${port}/ramal`,
  );
});

it('explains an address without a scheme', async () => {
  await expect(ensureDatabase('localhost:5432/ramal')).rejects.toThrow(
    'must have the form postgres://',
  );
});
