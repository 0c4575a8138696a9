/** Real sync engines on two real servers, under concurrent writers, rollbacks and cut connections. */
import { ApiError, isRefusal } from '@ramal/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { notifyBusiness } from '../../server/src/ledger/events';
import { postLedgerEntry } from '../../server/src/ledger/postLedgerEntry';
import { runWalletTransaction } from '../../server/src/ledger/walletTransaction';
import { LISTENER_APPLICATION_NAME } from '../../server/src/sync/changeListener';
import { getRequestListQuery } from '../../src/services/queries/balanceRequests';
import { getLiveConnection } from '../../src/services/sync/liveConnection';
import { buildSaleRequest } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { createFundedPair } from './fundedPair';
import { createNodePhone, readCachedState } from './nodePhone';

const PAIR_COUNT = 3;
const WRITER_COUNT = 8;
const OPERATION_COUNT = 400;

const server = setUpTestServer();

async function fillCache(phone) {
  const { session, backgroundRefresh } = await phone.startProcess();
  await backgroundRefresh.runTask();
  await session.queryClient.infiniteQuery(
    getRequestListQuery(session.services, 'sent'),
  );
  await session.saveCache();
}

async function startClient(user, urls) {
  let connectionCount = 0;
  const phone = createNodePhone(
    user.token,
    server.certificates.ca,
    () => urls[connectionCount++ % urls.length],
  );
  const client = { user, phone, session: null, restartProcess };
  let latestRestart = Promise.resolve();

  function restartProcess() {
    latestRestart = latestRestart.then(async () => {
      const { session, runtime } = await phone.startProcess();
      getLiveConnection(session, runtime).acquire('screens');
      client.session = session;
    });
    return latestRestart;
  }

  await fillCache(phone);
  await restartProcess();
  return client;
}

function rollBackDeposit(businessId) {
  return runWalletTransaction(
    server.context,
    [businessId],
    async transaction => {
      await postLedgerEntry(transaction, {
        businessId,
        txnId: crypto.randomUUID(),
        kind: 'deposit',
        amountMinor: 777,
      });
      await notifyBusiness(transaction, businessId, {
        type: 'business_suspended',
        payload: {},
      });
      throw new ApiError('invalid_request', 'Rolled back by the test');
    },
  );
}

/** `variant` is a random integer that selects among an operation's forms. */
const OPERATIONS = {
  sell: ({ shopApi, product }) =>
    shopApi.sales.createSale(
      buildSaleRequest(product, { amount_minor: 1_000 }),
    ),
  transfer: ({ transferBalance }) => transferBalance(3_000),
  reclaim: ({ transferBalance }) => transferBalance(-1_000),
  async requestAndReject({ shopApi, distributor }) {
    const { id } = await shopApi.balanceRequests.createBalanceRequest({
      body: { amount_minor: 5_000 },
    });
    await distributor.api.balanceRequests.rejectBalanceRequest({
      params: { id },
      body: {},
    });
  },
  setStatus: ({ distributor, shop, variant }) =>
    distributor.api.businesses.updateBusiness({
      params: { id: shop.businessId },
      body: { status: variant % 4 === 0 ? 'suspended' : 'active' },
    }),
  setAvailability: ({ product, variant }) =>
    server.updateProduct(product.id, {
      availability_override: variant % 3 !== 0,
    }),
  setProviderMode: ({ variant }) =>
    server.provider.setMode(variant % 3 === 0 ? 'fail' : 'succeed'),
  markAllRead: ({ shopApi }) =>
    shopApi.notifications.markAllNotificationsRead(),
  rollBack: ({ shop }) => rollBackDeposit(shop.businessId),
  cutSocket: ({ client }) => client.phone.sockets.at(-1)?.terminate(),
  restartProcess: ({ client }) => client.restartProcess(),
  cutListeners: ({ variant }) =>
    variant % 16 === 0 &&
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database()
        AND application_name = ${LISTENER_APPLICATION_NAME}`.execute(server.db),
};

async function runIgnoringRefusal(operation, input) {
  try {
    await operation(input);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
  }
}

async function readServerState({ api }) {
  const query = { limit: 200 };
  const notifications = await api.notifications.listNotifications({ query });
  const sentRequests = await api.balanceRequests.listBalanceRequests({
    query: { ...query, direction: 'outgoing' },
  });
  return {
    cursor: (await api.sync.getChanges({ query: {} })).cursor,
    status: (await api.account.getAccount()).business.status,
    wallet: await api.wallet.getWallet(),
    products: (await api.catalog.getCatalog()).products,
    transactions: (await api.transactions.listTransactions({ query })).items,
    sentRequests: sentRequests.items,
    notifications: notifications.items,
    unreadCount: notifications.items.filter(item => !item.read).length,
  };
}

it.each([1, 2])(
  "leaves every client with the server's state (seed %i)",
  { timeout: 120_000 },
  async seed => {
    const secondServer = await server.startInstance();
    onTestFinished(secondServer.close);
    const servers = [server, secondServer];
    const pairs = await Promise.all(
      Array.from({ length: PAIR_COUNT }, async (_item, index) => ({
        ...(await createFundedPair(server, { balance_minor: 20_000 })),
        product: await server.createProduct({
          operator_name: `Operator ${seed}-${index}`,
        }),
      })),
    );
    const clients = await Promise.all(
      pairs
        .flatMap(pair => [pair.shop, pair.distributor])
        .map(user => startClient(user, [server.url, secondServer.url])),
    );
    const steps = fc.sample(
      fc.record({
        operation: fc.constantFrom(...Object.values(OPERATIONS)),
        pair: fc.constantFrom(...pairs),
        client: fc.constantFrom(...clients),
        instance: fc.constantFrom(...servers),
        variant: fc.nat(),
      }),
      { seed, numRuns: OPERATION_COUNT, unbiased: true },
    );

    async function runWriter() {
      while (steps.length > 0) {
        const { operation, pair, instance, ...input } = steps.shift();
        server.clock.advance(1);
        const shopApi = instance.createClient(pair.shop.token);
        await runIgnoringRefusal(operation, { ...pair, ...input, shopApi });
      }
    }
    await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));

    for (const client of clients) {
      await expect
        .poll(() => readCachedState(client.session), { timeout: 45_000 })
        .toEqual(await readServerState(client.user));
    }
  },
);
