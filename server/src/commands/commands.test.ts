import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, runQuery } from '../../../dev/database';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { verifyTransactionPin } from '../accounts/transactionPin';
import { createDependencies } from '../dependencies';
import { sendDueMail } from '../mail/outbox';
import { createPoolConfig } from '../settings';
import { inviteAdmin, resetAdminPin } from './adminAccounts';
import { applyMigrations, checkLedger } from './maintenance';
import { setUpNetwork } from './setUpNetwork';

const NETWORK_ARGS = [
  '--currency=cop',
  '--decimals=0',
  '--time-zone=america/bogota',
  '--calling-code=+57',
];

const server = setUpTestServer();

function runCommand(command, args = [], settings = server.context.settings) {
  return command(
    { ...createDependencies(settings), clock: server.clock },
    args,
  );
}

async function createEmptyDatabase() {
  const databaseName = `ramal_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const database = createPoolConfig(databaseUrl, 2);
  return { databaseUrl, settings: { ...server.context.settings, database } };
}

describe('set-up-network', () => {
  it('stores normalized settings in an empty database', async () => {
    const { databaseUrl, settings } = await createEmptyDatabase();

    await runCommand(setUpNetwork, NETWORK_ARGS, settings);

    expect((await runQuery(databaseUrl, 'TABLE network')).rows).toMatchObject([
      {
        currency: 'COP',
        currency_decimals: 0,
        time_zone: 'America/Bogota',
        calling_code: '57',
      },
    ]);
  });

  it('refuses a database that already has a network', async () => {
    await expect(runCommand(setUpNetwork, NETWORK_ARGS)).rejects.toThrow(
      'already set up',
    );
  });

  it('names every invalid option', async () => {
    await expect(
      runCommand(setUpNetwork, [
        '--currency=pesos',
        '--decimals=3',
        '--time-zone=-05:00',
      ]),
    ).rejects.toThrow(
      /--currency.*--decimals.*--time-zone.*--calling-code: is required/s,
    );
  });
});

it('migrate applies each migration once when run in parallel', async () => {
  const { settings } = await createEmptyDatabase();

  const outputs = await Promise.all(
    [1, 2, 3].map(() => runCommand(applyMigrations, [], settings)),
  );

  expect(outputs.filter(output => output.startsWith('Applied'))).toHaveLength(
    1,
  );
});

it('invite-admin sends a new invitation when run again', async () => {
  for (let run = 0; run < 2; run++) {
    await runCommand(inviteAdmin, [
      '--email',
      'Ana@Example.com',
      '--name',
      'Ana Ruiz',
    ]);
    await sendDueMail(server.context);
  }

  const expectedMail = {
    to: 'ana@example.com',
    text: expect.stringMatching(/\b\d{8}\b/),
  };
  expect(server.smtp.mailbox).toMatchObject([expectedMail, expectedMail]);
});

describe('reset-admin-pin', () => {
  it('prints a PIN that works', async () => {
    const admin = await server.createAdmin();

    const output = await runCommand(resetAdminPin, ['--email', admin.email]);

    await expect(
      verifyTransactionPin(server.context, admin.userId, output.slice(-4)),
    ).resolves.toBeUndefined();
  });

  it('refuses a user who is not an admin', async () => {
    const { email } = await server.createDistributor();

    await expect(runCommand(resetAdminPin, ['--email', email])).rejects.toThrow(
      'No active admin',
    );
  });
});

it('check-ledger fails when a deposit differs from its entry', async () => {
  await server.createDistributor({ balance_minor: 1_000 });
  await server.db.updateTable('deposits').set({ amount_minor: 999 }).execute();

  await expect(runCommand(checkLedger)).rejects.toThrow('not balanced');

  await server.db
    .updateTable('deposits')
    .set({ amount_minor: 1_000 })
    .execute();
});
