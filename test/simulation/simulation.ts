/** Starts everything that a run needs, on a database of its own. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Sale } from '@ramal/core';
import { createAdjustableClock } from '../../dev/adjustableClock';
import { createApiClient } from '../../dev/apiClient';
import { createCertificates } from '../../dev/certificates';
import { createDatabase, dropDatabase, runQuery } from '../../dev/database';
import { createDevEnvironment } from '../../dev/environment';
import { startFakeSmtpServer } from '../../dev/mail';
import { COLOMBIAN_NETWORK, initializeDatabase } from '../../dev/networks';
import { startFakeProvider, type FakeProvider } from '../../dev/provider';
import type { Random } from '../../dev/random';
import { bundleServer } from '../../dev/serverProcess';
import {
  closeContext,
  openContext,
  type ServerContext,
} from '../../server/src/context';
import { createDependencies } from '../../server/src/dependencies';
import { loadSettings } from '../../server/src/settings';
import { createFixtures } from '../support/fixtures';
import { Cluster } from './cluster';
import type { RequestHistory } from './moneyRequests';
import { createNetwork, type Network } from './network';
import type { Report } from './report';

/** Five minutes before midnight in Bogotá. */
export const START_TIME = '2027-03-11T04:55:00.000Z';
const PROBES_FILE = new URL('probes.sql', import.meta.url);

/** The timeouts are real time, so they are short enough for a stalled order to reach both. */
const SETTING_OVERRIDES = {
  DATABASE_POOL_SIZE: '6',
  SALE_RESPONSE_TIMEOUT_MS: '500',
  PROVIDER_TIMEOUT_MS: '3000',
};

export interface Simulation {
  /** The simulation's own access to the database, which no fault touches. */
  context: ServerContext;
  cluster: Cluster;
  provider: FakeProvider;
  network: Network;
  report: Report;
  requestHistories: RequestHistory[];
  /** Each sale as its seller first saw it. */
  sales: Sale[];
  /** The references of the orders that the provider has not settled. */
  heldOrders: Set<string>;
  reversedOrders: Set<string>;
}

/** An operation or a fault. */
export type Action = (simulation: Simulation, random: Random) => unknown;

/** Adds a function to `cleanups` for each resource that it opens. */
export async function startSimulation(
  report: Report,
  random: Random,
  cleanups: (() => Promise<void>)[],
): Promise<Simulation> {
  const databaseName = `ramal_simulation_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(databaseName);
  cleanups.push(() => dropDatabase(databaseName));
  await initializeDatabase(databaseUrl, COLOMBIAN_NETWORK);
  await runQuery(databaseUrl, await readFile(PROBES_FILE, 'utf8'));

  const clock = createAdjustableClock(START_TIME);
  const certificates = await createCertificates();
  const provider = await startFakeProvider({ certificates, now: clock.now });
  cleanups.push(provider.close);
  const smtp = await startFakeSmtpServer({ certificates });
  cleanups.push(smtp.close);
  const bundle = await bundleServer('dev/serverProcess/simulationMain.ts');
  cleanups.push(bundle.remove);

  const environment = createDevEnvironment({
    databaseUrl,
    providerUrl: provider.url,
    smtpUrl: smtp.url,
    certificates,
    overrides: SETTING_OVERRIDES,
  });
  const context = await openContext({
    ...createDependencies(loadSettings(environment)),
    clock,
  });
  cleanups.push(() => closeContext(context));

  const cluster = new Cluster({
    bundleFile: bundle.file,
    environment,
    ca: certificates.ca,
    clock,
    report,
  });
  cleanups.push(() => cluster.close());
  await cluster.startServers();

  const network = await cluster.callServer(random, server =>
    createNetwork(
      createFixtures(context, token => createApiClient(server, token)),
    ),
  );
  return {
    context,
    cluster,
    provider,
    network,
    report,
    requestHistories: [],
    sales: [],
    heldOrders: new Set(),
    reversedOrders: new Set(),
  };
}
